import { isAssignedTo } from '../shows/assigned';
import { nameOfDay, nounOfDay } from '../shows/names';
import type { Show } from '../shows/schemas';
import { formatDay } from '../time/dates';
import { readersOf } from './readers';
import type { ThreadSummary } from './threads';

/** What a thread's screen needs to know of whatever the thread is about. */
export interface ThreadDescription {
  threadId: string;
  /** The subject of a day's thread. Its files and the device's copy of it belong to this show. */
  showId?: string;
  title: string;
  /** Who will read what is written there, as a line for the reply box. */
  readers: string;
  /** Who confirms its announcements, as it follows "everyone". */
  confirmers: 'assigned' | 'in the party' | 'here';
  /** The zone in which its times are written. */
  timezone: string;
  /** Why nobody can write in it, or null if they can. */
  readOnlyReason: string | null;
  /** Whether this member is among those who confirm its announcements. */
  asksMeToConfirm: boolean;
}

export function dayTitle(day: Pick<Show, 'kind' | 'title' | 'venueName' | 'date'>): string {
  return `${nameOfDay(day)}, ${formatDay(day.date)}`;
}

export function dayReadOnlyReason(day: Pick<Show, 'kind' | 'status'>): string | null {
  if (day.status !== 'cancelled') return null;
  return `This ${nounOfDay(day)} is cancelled, so its talkback is read-only`;
}

/** A tour's or a group's thread is in no one place, so its times are written in the reader's zone. */
export function describeThread(thread: ThreadSummary, timezone: string): ThreadDescription {
  const { id: threadId, title, readOnlyReason, asksMeToConfirm } = thread;
  const confirmers = thread.kind === 'tour' ? 'in the party' : 'here';
  return {
    threadId,
    title,
    readers: readersOf(thread),
    confirmers,
    timezone,
    readOnlyReason,
    asksMeToConfirm,
  };
}

/** A device that holds a show can describe its thread, with or without a connection. */
export function describeDayThread(show: Show): ThreadDescription {
  return {
    threadId: show.threadId,
    showId: show.id,
    title: dayTitle(show),
    readers: `To all crew on this ${nounOfDay(show)}, and the PMs`,
    confirmers: 'assigned',
    timezone: show.timezone,
    readOnlyReason: dayReadOnlyReason(show),
    asksMeToConfirm: isAssignedTo(show),
  };
}
