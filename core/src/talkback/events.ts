import type { Notification } from './notifications';
import type { Message, MessageInput, Receipt, ThreadChanges } from './schemas';

/** Named for what happened. All carry `ThreadChanges`. */
export const THREAD_EVENTS = ['message', 'pin', 'confirmation', 'system-post'] as const;
export type ThreadEvent = (typeof THREAD_EVENTS)[number];

export type OutgoingMessage = MessageInput & { threadId: string };

/** What a device sends, and what each is acknowledged with. */
interface TalkbackRequests {
  /** Join while the thread is on screen: a socket in the room gets its events, and no notification of plain messages. */
  join: { payload: { threadId: string }; result: { revision: number } };
  leave: { payload: { threadId: string }; result: object };
  message: { payload: OutgoingMessage; result: { message: Message } };
  'quick-reply': { payload: Omit<OutgoingMessage, 'kind'>; result: { message: Message } };
  confirm: { payload: { messageId: string; clientId: string }; result: { message: Message } };
  /** Announcements that were on screen. Other ids are ignored. */
  read: { payload: { messageIds: string[] }; result: object };
  /** Moves the read position, which unread counts start from. It never moves back. */
  seen: { payload: { threadId: string; position: number }; result: object };
}

/** Sends one event. Rejects with a `Refusal` for an error acknowledgement, or any other error for none. */
export type Ask = <Name extends keyof TalkbackRequests>(
  name: Name,
  payload: TalkbackRequests[Name]['payload'],
) => Promise<TalkbackRequests[Name]['result']>;

/** What the server sends. */
export interface TalkbackEvents extends Record<ThreadEvent, ThreadChanges> {
  receipt: Receipt;
  notification: Notification;
  /** These messages were deleted, so their notifications come down and their text is dropped. */
  withdrawn: { threadId: string; ids: string[] };
  /** The thread's unread count or mute changed without a notification. */
  unread: { threadId: string };
}
