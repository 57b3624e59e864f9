import { groupedBy } from './grouped-by';

/** What a `changed` event can be about. Each of the client's queries declares those that it depends on. */
export type Subject =
  | 'me'
  | 'members'
  | 'names'
  | 'calendar-feed'
  | 'mail-problems'
  | 'venues'
  | 'venue-notes'
  | 'venue-timings'
  | 'tours'
  | 'templates'
  | 'shows'
  /** To someone taken off a day, who hears nothing more of it. No query declares it. */
  | 'removal'
  | 'schedule'
  | 'schedule-views'
  | 'zone-checks'
  | 'crew'
  | 'details'
  | 'files'
  | 'plots'
  | 'guest-links'
  | 'time-entries'
  | 'threads'
  | 'messages'
  | 'inbox'
  | 'arrivals'
  | 'reach'
  | 'confirmations';

/** Sent for everything outside a thread: it says what to fetch again, never the data itself. */
export interface Changed {
  subject: Subject;
  showId?: string;
}

/** On every answer to someone who is signed in. It names a moment before the request was handled. */
export const CURSOR_HEADER = 'crew-manager-cursor';

/** In a socket's handshake, as `since`: up to which moments the device has heard of every change. */
export interface Cursors {
  changes: string;
  /** A socket hears of only some changes to threads, so this one moves only with `Missed`. */
  talkback: string;
}

/** The answer to `since`. Without `changes`, the server cannot tell, and anything may have changed. */
export interface Missed {
  cursor: string;
  changes?: Changed[];
}

/** On the answer to a member's write: the changes that it published, as a JSON list. */
export const CHANGES_HEADER = 'crew-manager-changes';

/** One change for each subject. It names a show only when all of that subject's changes are to one show. */
export function mergeChanges(changes: readonly Changed[]): Changed[] {
  return [...groupedBy(changes, ({ subject }) => subject)].map(([subject, group]) => {
    const [showId, ...otherShows] = new Set(group.map((change) => change.showId));
    return otherShows.length > 0 ? { subject } : { subject, showId };
  });
}
