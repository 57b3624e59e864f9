import { isManager, ROLES } from '@crew/core/members/roles';
import { OWED_DAYS } from '@crew/core/talkback/inbox';
import { addDays } from '@crew/core/time/dates';
import { dateIn } from '@crew/core/time/zones';
import { expressionBuilder, sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { roomsOfShow } from '../realtime/publish';
import { rooms } from '../realtime/signals';
import { preparedForIds } from '../store/prepared';
import type { Db } from '../store/store';
import type { Tables } from '../store/tables';
import type { Viewer } from './actor';
import type { Rights } from './shows';
import {
  asJson,
  fromJson,
  hasBegun,
  selectHeads,
  withFollowers,
  type MemberIds,
  type ThreadRules,
} from './thread-rules';

const eb = expressionBuilder<Tables, 'threads'>();

/** Written as the partial index of managers is. */
export const isAManager = sql<SqlBool>`members.role in (${sql.join(
  ROLES.filter(isManager).map((role) => sql.lit(role)),
)})`;

const confirmers = (tourId: Expression<string | null>): MemberIds =>
  eb.selectFrom('partyMembers').select('memberId').where('partyMembers.tourId', '=', tourId);

const followers = (tourId: Expression<string | null>): MemberIds =>
  eb
    .selectFrom('members')
    .select('members.id as memberId')
    .where('members.orgId', '=', eb.selectFrom('tours').select('tours.orgId').where('tours.id', '=', tourId))
    .where('members.status', '=', sql.lit('active'))
    .where(isAManager);

export function travelsWithIt({ memberId }: Pick<Rights, 'memberId'>): Expression<SqlBool> {
  const seat = eb
    .selectFrom('partyMembers')
    .select('memberId')
    .whereRef('partyMembers.tourId', '=', 'threads.tourId')
    .where('partyMembers.memberId', '=', memberId);
  return eb(seat, 'is not', null);
}

function isOpenTo(viewer: Rights): Expression<SqlBool> {
  const ours = eb('threads.orgId', '=', viewer.orgId);
  return isManager(viewer.role) ? ours : eb.and([ours, travelsWithIt(viewer)]);
}

type TourThreads = SelectQueryBuilder<Tables, 'tours' | 'threads', { threadId: string }>;

function selectTours(db: Db, viewer: Viewer, which: 'all' | 'travelled'): TourThreads {
  const tours = db
    .selectFrom('tours')
    .innerJoin('threads', 'threads.tourId', 'tours.id')
    .select('threads.id as threadId');
  if (which === 'all') return tours.where('tours.orgId', '=', viewer.orgId);
  const seats = db.selectFrom('partyMembers').select('partyMembers.tourId');
  return tours.where('tours.id', 'in', seats.where('memberId', '=', viewer.memberId));
}

const selectOpen = (db: Db, viewer: Viewer): TourThreads =>
  selectTours(db, viewer, isManager(viewer.role) ? 'all' : 'travelled');

const lastCurrentDate = (now: Date): string => addDays(dateIn(now, 'UTC'), -OWED_DAYS);

/** Those of the viewer's tours that are not long over. */
export function selectCurrentTourThreads(db: Db, viewer: Viewer, now: Date): TourThreads {
  return selectOpen(db, viewer).where('tours.endDate', '>=', lastCurrentDate(now));
}

const readTours = preparedForIds((db, ids) =>
  selectHeads(db, ids)
    .innerJoin('tours', 'tours.id', 'threads.tourId')
    .select('tours.name')
    .select(asJson(confirmers(eb.ref('threads.tourId'))).as('confirmers'))
    .select(asJson(followers(eb.ref('threads.tourId'))).as('followers')),
);

/** A tour's thread is open to its party and the production managers. The party confirms. */
export const tourThreads: ThreadRules = {
  subjectColumn: 'threads.tourId',
  confirmers,
  followers,
  isOpenTo,

  isInInboxOf: (viewer) => eb.and([hasBegun, isOpenTo(viewer)]),

  selectFewForInbox: async (db, viewer) => selectOpen(db, viewer),

  selectOpen: async (db, viewer) => selectOpen(db, viewer).where(hasBegun),

  selectOwed: async (db, viewer, now) =>
    selectTours(db, viewer, 'travelled').where((tour) =>
      tour.or([
        tour('tours.endDate', '>=', lastCurrentDate(now)),
        tour('threads.activeAt', '>=', lastCurrentDate(now)),
      ]),
    ),

  readAudiences: async (tx, ids) =>
    (await readTours(tx, ids)).map((row) => {
      const { id: threadId, orgId } = row;
      const crewIds = fromJson(row.confirmers);
      const audience = {
        orgId,
        subject: {},
        fileHome: { threadId },
        title: row.name,
        readOnlyReason: null,
        readerRooms: roomsOfShow({ orgId, crewIds }),
        managerRooms: [rooms.managers(orgId)],
        confirmerIds: crewIds,
        memberIds: withFollowers(crewIds, row.followers),
        mutedIds: fromJson(row.muted),
      };
      return { head: row, audience };
    }),
};
