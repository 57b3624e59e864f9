import type { MailProblemKind } from '@crew/core/mail/problems';

export interface MailTables {
  /** How the latest mail to a member failed. */
  mailProblems: {
    memberId: string;
    orgId: string;
    kind: MailProblemKind;
    code: string | null;
    failedAt: string;
  };
}
