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
  | 'inbox'
  | 'arrivals'
  | 'reach'
  | 'confirmations';

/** Sent for everything outside a thread: it says what to fetch again, never the data itself. */
export interface Changed {
  subject: Subject;
  showId?: string;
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
