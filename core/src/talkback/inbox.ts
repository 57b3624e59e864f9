import { z } from 'zod';
import { id, line } from '../fields';
import { pageQuery } from '../paging';
import { dayLabelSchema, showStatus } from '../shows/schemas';
import { messageSchema } from './schemas';
import { threadLabelSchema, threadSummarySchema } from './threads';

/** Badges cover this many threads with something unread, the most recently active first. */
export const UNREAD_THREADS_LIMIT = 100;
/** An unconfirmed announcement leaves the inbox this long after its show or tour. */
export const OWED_DAYS = 7;
const SEARCH_LIMIT = 200;

/** One member's view of a thread, the same on all their devices. */
export const threadStatusSchema = z.object({
  threadId: z.string(),
  /** Null unless it is a day's thread. */
  showId: z.string().nullable(),
  /** Other people's messages and system posts after `readPosition`. */
  unreadCount: z.number(),
  readPosition: z.number(),
  muted: z.boolean(),
});
export type ThreadStatus = z.infer<typeof threadStatusSchema>;

/** A tour's or a group's thread also says what it is. */
export const threadDetailSchema = threadStatusSchema.extend({ thread: threadSummarySchema.optional() });
export type ThreadDetail = z.infer<typeof threadDetailSchema>;

const showLabelSchema = dayLabelSchema.extend({
  id: z.string(),
  date: z.string(),
  timezone: z.string(),
  status: showStatus,
});

/** Where a row belongs: to a day, or else to `thread`. */
const whereaboutsSchema = z.object({
  show: showLabelSchema.nullable(),
  thread: threadLabelSchema.optional(),
});
export type Whereabouts = z.infer<typeof whereaboutsSchema>;

export const inboxQuery = pageQuery.extend({ limit: pageQuery.shape.limit.unwrap().default(30) });

export const inboxThreadSchema = threadStatusSchema.extend({
  ...whereaboutsSchema.shape,
  lastMessage: messageSchema.nullable(),
});
export type InboxThread = z.infer<typeof inboxThreadSchema>;

/** A search result, or an announcement that is still owed. */
export const messageInShowSchema = whereaboutsSchema.extend({ message: messageSchema });
export type MessageInShow = z.infer<typeof messageInShowSchema>;

/** Without `threadId` it covers every thread that the caller can open. */
export const searchQuery = inboxQuery.extend({ q: line('A search', SEARCH_LIMIT), threadId: id.optional() });
export type SearchQuery = z.infer<typeof searchQuery>;
