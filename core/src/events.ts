// Every socket event, both ways. The app imports only its types.
import { z } from 'zod';
import type { Changed, Missed } from './changes';
import { receivedInput } from './reach/schemas';
import type { ThreadEvent } from './talkback/events';
import type { Notification } from './talkback/notifications';
import {
  confirmInput,
  messageInput,
  messageSchema,
  readInput,
  seenInput,
  threadRef,
  type Receipt,
  type ThreadChanges,
} from './talkback/schemas';

const nothing = z.object({});
const withMessage = z.object({ message: messageSchema });
const [, , quickReplyInput] = messageInput.options;

/** What a device sends, and what each is acknowledged with. */
export const deviceEvents = {
  /** Join while the thread is on screen: a socket in the room gets its events, and no notification of plain messages. */
  join: { payload: threadRef, result: z.object({ revision: z.number() }) },
  leave: { payload: threadRef, result: nothing },
  message: { payload: threadRef.and(messageInput), result: withMessage },
  'quick-reply': {
    payload: threadRef.extend(quickReplyInput.shape).omit({ kind: true }),
    result: withMessage,
  },
  confirm: { payload: confirmInput, result: withMessage },
  /** Announcements that were on screen. Other ids are ignored. */
  read: { payload: readInput, result: nothing },
  /** Moves the read position, which unread counts start from. It never moves back. */
  seen: { payload: seenInput, result: nothing },
  /** Notifications that the device now has, by `sendingId` or `id`. Other ids are ignored. */
  received: { payload: receivedInput, result: nothing },
};

export type DeviceEvent = keyof typeof deviceEvents;
export type PayloadOf<Name extends DeviceEvent> = z.output<(typeof deviceEvents)[Name]['payload']>;
export type ResultOf<Name extends DeviceEvent> = z.output<(typeof deviceEvents)[Name]['result']>;

export type Acknowledgement<Result> = Result | { error: { status: number; message: string } };

/** Sends one event. Rejects with a `Refusal` for an error acknowledgement, or any other error for none. */
export type Ask = <Name extends DeviceEvent>(name: Name, payload: PayloadOf<Name>) => Promise<ResultOf<Name>>;

/** What the server sends. */
export interface ServerEvents extends Record<ThreadEvent, ThreadChanges> {
  changed: Changed;
  /** Sent once, to a socket whose handshake had `since`. */
  missed: Missed;
  /** This socket has been sent every `changed` event up to this cursor. */
  cursor: string;
  receipt: Receipt;
  notification: Notification;
  /** These messages were deleted, so their notifications come down and their text is dropped. */
  withdrawn: { threadId: string; ids: string[] };
  /** The thread's unread count or mute changed without a notification. */
  unread: { threadId: string };
}

export type ServerEvent = keyof ServerEvents;
