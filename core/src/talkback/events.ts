import type { MessageInput } from './schemas';

/** Named for what happened. All carry `ThreadChanges`. */
export const THREAD_EVENTS = ['message', 'pin', 'confirmation', 'system-post'] as const;
export type ThreadEvent = (typeof THREAD_EVENTS)[number];

/** Every event that changes a device's copy of a thread. */
export const THREAD_COPY_EVENTS = [...THREAD_EVENTS, 'receipt'] as const;
export type ThreadCopyEvent = (typeof THREAD_COPY_EVENTS)[number];

export type OutgoingMessage = MessageInput & { threadId: string };
