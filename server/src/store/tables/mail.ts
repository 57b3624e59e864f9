import type { MailProblemKind } from '@crew/core/mail/problems';
import type { NotificationKind } from '@crew/core/talkback/notifications';

export interface MailTables {
  /** How the latest mail to a member failed. */
  mailProblems: {
    memberId: string;
    orgId: string;
    kind: MailProblemKind;
    code: string | null;
    failedAt: string;
  };
  /** One sending of a notification that climbs from a device to mail. Messages and mentions have none. */
  sendings: {
    id: string;
    notificationId: string;
    threadId: string;
    kind: NotificationKind;
    /** JSON, as devices are given it. */
    notification: string;
    sentAt: string;
  };
  /** How far a sending has got with one member. */
  deliveries: {
    sendingId: string;
    memberId: string;
    notificationId: string;
    /** After this, a device that missed it no longer raises it. */
    mattersUntil: string;
    receivedAt: string | null;
    mailedAt: string | null;
    /** When they first confirmed through its mail. */
    linkUsedAt: string | null;
  };
}
