import type { ShowStatus } from '@crew/core/shows/schemas';

export interface ShowTables {
  shows: {
    id: string;
    orgId: string;
    tourId: string | null;
    venueId: string;
    date: string;
    timezone: string;
    status: ShowStatus;
    threadId: string;
    overAt: string;
  };
  /** Current assignments only: unassigning or removing a member deletes the row. */
  assignments: { id: string; showId: string; memberId: string; role: string; callTime: string };
  /** Who was once assigned, and so may still submit hours. */
  formerAssignments: { showId: string; memberId: string };
  /** Only production managers follow: a demotion or removal deletes the rows. */
  showFollows: { showId: string; memberId: string };
}
