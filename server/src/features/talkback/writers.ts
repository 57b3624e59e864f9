import type { Message } from '@crew/core/talkback/schemas';
import type { Context } from '../../context';
import { sharedCommit } from '../../store/shared-commit';
import type { WriteOptions } from '../../store/store';
import { markReceived, type Received } from '../notifications/deliveries';
import { markAll, type Mark } from './announcements/receipts';
import { sendAll, type Send } from './sending/send';

interface Writers {
  send: (send: Send) => Promise<Message>;
  mark: (mark: Mark) => Promise<Message>;
  receive: (received: Received) => Promise<void>;
}

/** Sending, confirming and reading write messages, receipts and positions, and nothing else of a thread. */
export const TALK: WriteOptions = { keepsRights: true };

const byServer = new WeakMap<Context, Writers>();

/** A server's routes and socket events write through the same queues, and so share commits. */
export function writersOf(context: Context): Writers {
  const writers = byServer.get(context) ?? {
    send: sharedCommit(context.store, (tx, sends: Send[]) => sendAll(tx, context, sends), TALK),
    mark: sharedCommit(context.store, markAll, TALK),
    receive: sharedCommit(context.store, markReceived, TALK),
  };
  byServer.set(context, writers);
  return writers;
}
