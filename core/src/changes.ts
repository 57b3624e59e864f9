/** What a `changed` event can be about. The client's query keys start with the same words. */
export type Subject =
  | 'me'
  | 'members'
  | 'mail-problems'
  | 'venues'
  | 'venue-notes'
  | 'tours'
  | 'templates'
  | 'shows'
  | 'schedule'
  | 'schedule-views'
  | 'zone-checks'
  | 'crew'
  | 'files'
  | 'plots'
  | 'time-entries'
  | 'inbox'
  | 'arrivals'
  | 'confirmations';

/** Sent for everything outside a thread: it says what to fetch again, never the data itself. */
export interface Changed {
  subject: Subject;
  showId?: string;
}

/** What a socket event is acknowledged with. */
export type Acknowledgement<Result> = Result | { error: { status: number; message: string } };
