import { dayReadOnlyReason, dayTitle } from '@crew/core/talkback/description';
import { OWED_DAYS, type ShowLabel } from '@crew/core/talkback/inbox';
import { addDays } from '@crew/core/time/dates';
import { dateIn } from '@crew/core/time/zones';
import { expressionBuilder, type AliasedSelectQueryBuilder } from 'kysely';
import { roomsOfShow } from '../realtime/publish';
import { isOneOf } from '../store/plans';
import type { Tables } from '../store/tables';
import { titleAndPlace } from './day-labels';
import { fewShowIds, isListed } from './show-lists';
import { isMine, isVisibleTo } from './shows';
import type { ThreadRules } from './threads';

const eb = expressionBuilder<Tables, 'threads'>();
const itsShow = eb.selectFrom('shows').select('shows.id').whereRef('shows.id', '=', 'threads.showId');

/** A day's thread is open to whoever can see its show. The assigned crew confirm. */
export const dayThreads: ThreadRules = {
  subjectColumn: 'threads.showId',

  isOpenTo: (viewer) => eb(itsShow.where(isVisibleTo(viewer)), 'is not', null),

  async isInInboxOf(db, viewer) {
    const few = await fewShowIds(db, viewer, 'mine');
    return eb.and([
      eb(itsShow.where(isMine(viewer)), 'is not', null),
      few ? isOneOf(db, 'threads.showId', few) : eb('threads.orgId', '=', viewer.orgId),
    ]);
  },

  selectOpen: async (db, viewer) =>
    db
      .selectFrom('shows')
      .select('shows.threadId')
      .where(await isListed(db, viewer, 'visible')),

  selectOwed: async (db, viewer, now) =>
    db
      .selectFrom('shows')
      .select('shows.threadId')
      .where(await isListed(db, viewer, 'assigned'))
      .where('shows.date', '>=', addDays(dateIn(now, 'UTC'), -OWED_DAYS))
      .where('shows.status', '!=', 'cancelled'),

  confirmers: (showId) => eb.selectFrom('assignments').select('memberId').where('showId', '=', showId),

  followers: (showId) => eb.selectFrom('showFollows').select('memberId').where('showId', '=', showId),

  describe: (row, crewIds) => ({
    subject: { showId: row.showId },
    title: dayTitle({ ...row, kind: row.dayKind }),
    readOnlyReason: dayReadOnlyReason({ kind: row.dayKind, status: row.status }),
    readerRooms: roomsOfShow({ orgId: row.orgId, crewIds }),
  }),
};

/** It is read beside threads and messages, which have a `kind` of their own. */
export type SubjectRow = Omit<ShowLabel, 'id' | 'kind'> & {
  threadId: string;
  showId: string;
  dayKind: ShowLabel['kind'];
};

/** What each thread is about, as a table to join on `subjects.threadId`. */
export const subjects: AliasedSelectQueryBuilder<SubjectRow, 'subjects'> = expressionBuilder<Tables>()
  .selectFrom('shows')
  .select(['shows.threadId', 'shows.id as showId', 'shows.date', 'shows.timezone', 'shows.status'])
  .select(['shows.kind as dayKind', ...titleAndPlace])
  .as('subjects');

/** How a list that spans threads says where a row belongs. */
export function labelOf({ showId, dayKind, title, venueName, city, date, timezone, status }: SubjectRow): {
  show: ShowLabel;
} {
  return { show: { id: showId, kind: dayKind, title, venueName, city, date, timezone, status } };
}
