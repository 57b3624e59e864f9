import type { RevisionCause, ScheduleItem } from '@crew/core/schedule/schemas';
import type { DayKind, ShowStatus } from '@crew/core/shows/schemas';
import type { Generated } from 'kysely';
import type { Flag } from './flag';

export interface ShowTables {
  /** Every day, of whatever kind. */
  shows: {
    id: string;
    orgId: string;
    tourId: string | null;
    kind: Generated<DayKind>;
    title: string | null;
    /** Never null for a show. */
    venueId: string | null;
    /** Null where it is the venue's. */
    city: string | null;
    date: string;
    timezone: string;
    /** Nobody gave the zone, and the day's tour did not know it. */
    zoneGuessed: Generated<Flag>;
    status: ShowStatus;
    threadId: string;
    overAt: string;
    /** Rises when the show or its venue changes, and so raises the SEQUENCE of its calendar events. */
    version: Generated<number>;
    scheduleRevision: Generated<number>;
    scheduleRevisedAt: string | null;
    scheduleEndsAt: string | null;
  };
  scheduleItems: Omit<ScheduleItem, 'locked' | 'tbc' | 'departments' | 'memberIds'> & {
    locked: Flag;
    tbc: Flag;
    /** JSON: two lists of strings */
    departments: string;
    memberIds: string;
    /** JSON: FieldVersions */
    fieldVersions: string;
    /** Where it was stamped. Its timing stays there, as a note does, if the show changes venue. */
    stampedVenueId?: string | null;
  };
  scheduleRevisions: {
    showId: string;
    revision: number;
    authorId: string;
    cause: RevisionCause;
    createdAt: string;
    /** JSON: a Revision's `day`, `movedFrom` and `changes` */
    details: string;
  };
  /** The latest run of time changes, and the post that it shares. */
  scheduleBursts: {
    showId: string;
    postId: string | null;
    lastChangeAt: string;
    /** JSON: Origins */
    origins: string;
  };
  scheduleShifts: {
    id: string;
    showId: string;
    memberId: string;
    clientId: string;
    minutes: number;
    /** The schedule's revision once it was pushed. */
    revision: number;
    /** JSON: what undoing it takes */
    details: string;
    /** The announcement of its reason, until the push is undone. */
    announcementId: string | null;
    undone: Generated<Flag>;
  };
  scheduleViews: { showId: string; memberId: string; revision: number; seenAt: string };
  /** Current assignments only: unassigning or removing a member deletes the row. */
  assignments: {
    id: string;
    showId: string;
    memberId: string;
    role: string;
    callTime: string | null;
    followsItemId: string | null;
    /** Set for a call that the tour's rules gave: the name of the item that it follows, or '' for the first. */
    tourCallLabel: string | null;
    /** Set for someone who is here with the tour's party: the role that it last gave them. */
    partyRole: string | null;
    minutesBefore: Generated<number>;
    /** When the call last moved, and how far. Moves in quick succession are added up. */
    movedAt: string | null;
    movedMinutes: Generated<number>;
    version: Generated<number>;
  };
  /** Who was once assigned, and so may still submit hours. */
  formerAssignments: { showId: string; memberId: string };
  /** What removed members worked. It stays on the crew list while the show keeps that date, and grants nothing. */
  pastCalls: Record<'id' | 'showId' | 'showDate' | 'memberId' | 'role', string> & { callTime: string | null };
  /** Only production managers follow: a demotion or removal deletes the rows. */
  showFollows: { showId: string; memberId: string };
  calendarFeeds: { memberId: string; digest: string; createdAt: string };
}
