import type { MessageKind } from '@crew/core/talkback/schemas';
import type { Generated } from 'kysely';
import type { Flag } from './flag';

export type ThreadKind = 'day' | 'tour' | 'group';

export interface TalkbackTables {
  threads: {
    id: string;
    kind: ThreadKind;
    /** The subject of a day's thread. The thread is deleted with it. */
    showId: string | null;
    /** The same for a tour's. */
    tourId: string | null;
    /** These three are a group's. */
    title: string | null;
    startedBy: string | null;
    /** For the one thread between two people, their ids in order. */
    pair: string | null;
    orgId: string;
    revision: Generated<number>;
    lastPosition: Generated<number>;
    /** When the latest message arrived, or a group was started. Else empty. */
    activeAt: Generated<string>;
  };
  /** A deleted message keeps its row, without its text, so that devices hear of it and a retry finds it. */
  messages: {
    /** The order of arrival across all threads. */
    sequence: Generated<number>;
    id: string;
    threadId: string;
    position: number;
    revision: number;
    clientId: string | null;
    senderId: string | null;
    senderName: string | null;
    kind: MessageKind;
    body: string;
    /** The words that search matches, each after a space. */
    words: string;
    fileId: string | null;
    replyToId: string | null;
    /** These three are JSON. */
    file: string | null;
    quote: string | null;
    mentions: string | null;
    pinnedBy: string | null;
    pinnedAt: string | null;
    /** An announcement's `to`, `answers` and `answerCounts`, as JSON. */
    addressees: string | null;
    answers: string | null;
    answerCounts: string | null;
    confirmedCount: number | null;
    assignedCount: number | null;
    nudgedAt: string | null;
    /** For an automatic post, the member who made every change in it. */
    causedBy: string | null;
    createdAt: string;
    writtenAt: string;
    deleted: Flag;
  };
  /** A row appears when the member first sees the announcement. */
  confirmations: {
    messageId: string;
    memberId: string;
    threadId: string;
    readAt: string;
    confirmedAt: string | null;
    answer: string | null;
    answeredAt: string | null;
  };
  groupMembers: {
    threadId: string;
    memberId: string;
    /** Where the thread stood when they were added. They read only what came after. */
    afterPosition: Generated<number>;
    afterRevision: Generated<number>;
  };
  threadMembers: {
    threadId: string;
    memberId: string;
    readPosition: Generated<number>;
    muted: Generated<Flag>;
  };
  queuedMail: {
    id: string;
    notificationId: string;
    /** Null for mail that version 0.1 queued. */
    sendingId: string | null;
    /** The mail is sent only if its member may still open this thread. */
    threadId: string;
    memberId: string;
    subject: string;
    text: string;
    queuedAt: string;
    dueAt: string;
  };
}
