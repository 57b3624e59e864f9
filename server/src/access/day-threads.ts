import { dayReadOnlyReason, dayTitle } from '@crew/core/talkback/description';
import { OWED_DAYS } from '@crew/core/talkback/inbox';
import { addDays } from '@crew/core/time/dates';
import { dateIn } from '@crew/core/time/zones';
import { expressionBuilder, type Expression } from 'kysely';
import { roomsOfShow } from '../realtime/publish';
import { rooms } from '../realtime/signals';
import { isOneOf } from '../store/plans';
import { preparedForIds } from '../store/prepared';
import type { Tables } from '../store/tables';
import { dayLabel } from './day-labels';
import { fewShowIds, isListed } from './show-lists';
import { isMine, isVisibleTo } from './shows';
import {
  asJson,
  fromJson,
  selectHeads,
  withFollowers,
  type MemberIds,
  type ThreadRules,
} from './thread-rules';

const eb = expressionBuilder<Tables, 'threads'>();
const itsShow = eb.selectFrom('shows').select('shows.id').whereRef('shows.id', '=', 'threads.showId');

const confirmers = (showId: Expression<string | null>): MemberIds =>
  eb.selectFrom('assignments').select('memberId').where('assignments.showId', '=', showId);

const followers = (showId: Expression<string | null>): MemberIds =>
  eb.selectFrom('showFollows').select('memberId').where('showFollows.showId', '=', showId);

const readDays = preparedForIds((db, ids) =>
  selectHeads(db, ids)
    .innerJoin('shows', 'shows.id', 'threads.showId')
    .select(['shows.id as showId', 'shows.date', 'shows.status', ...dayLabel])
    .select(asJson(confirmers(eb.ref('threads.showId'))).as('confirmers'))
    .select(asJson(followers(eb.ref('threads.showId'))).as('followers')),
);

/** A day's thread is open to whoever can see its show. The assigned crew confirm. */
export const dayThreads: ThreadRules = {
  subjectColumn: 'threads.showId',
  confirmers,
  followers,

  isOpenTo: (viewer) => eb(itsShow.where(isVisibleTo(viewer)), 'is not', null),

  isInInboxOf: (viewer) => eb(itsShow.where(isMine(viewer)), 'is not', null),

  async selectFewForInbox(db, viewer) {
    const few = await fewShowIds(db, viewer, 'mine');
    return (
      few &&
      db
        .selectFrom('shows')
        .select('shows.threadId')
        .where(isOneOf(db, 'shows.id', few))
    );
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

  readAudiences: async (tx, ids) =>
    (await readDays(tx, ids)).map((row) => {
      const { orgId, showId } = row;
      const crewIds = fromJson(row.confirmers);
      const subject = { showId };
      const audience = {
        orgId,
        subject,
        fileHome: subject,
        title: dayTitle(row),
        readOnlyReason: dayReadOnlyReason(row),
        readerRooms: roomsOfShow({ orgId, crewIds }),
        managerRooms: [rooms.managers(orgId)],
        confirmerIds: crewIds,
        memberIds: withFollowers(crewIds, row.followers),
        mutedIds: fromJson(row.muted),
      };
      return { head: row, audience };
    }),
};
