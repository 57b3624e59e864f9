import { expressionBuilder, sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { rooms } from '../realtime/signals';
import { preparedForIds } from '../store/prepared';
import type { Db } from '../store/store';
import type { Tables } from '../store/tables';
import type { Viewer } from './actor';
import type { Rights } from './shows';
import { fromJson, hasBegun, selectHeads, type ThreadIds, type ThreadRules } from './thread-rules';

const eb = expressionBuilder<Tables, 'threads'>();

export const OTHER_HAS_LEFT = 'They are no longer in the organisation, so this thread is read-only';

/** The position up to which a thread is hidden from someone who was added later, or the revision of that moment. */
export function hiddenUpTo(
  memberId: string,
  threadId: 'threads.id' | 'messages.threadId',
  column: 'afterPosition' | 'afterRevision' = 'afterPosition',
): RawBuilder<number> {
  return sql`coalesce((select ${sql.ref(column)} from "groupMembers"
    where "groupMembers"."threadId" = ${sql.ref(threadId)} and "groupMembers"."memberId" = ${memberId}), 0)`;
}

/** A condition on `messages`. It does not check that the member may open the thread. */
export function isSinceJoining(memberId: string): Expression<SqlBool> {
  return sql`messages.position > ${hiddenUpTo(memberId, 'messages.threadId')}`;
}

/** The same for a thread's own `files`: the member uploaded it, or can read a message that carries it. */
export function isFileSinceJoining(memberId: string): Expression<SqlBool> {
  return sql`(files."uploadedBy" = ${memberId} or (select 1 from messages
    where messages."fileId" = files.id and ${isSinceJoining(memberId)} limit 1) is not null)`;
}

function isOpenTo({ memberId }: Rights): Expression<SqlBool> {
  const seat = eb
    .selectFrom('groupMembers')
    .select('memberId')
    .whereRef('groupMembers.threadId', '=', 'threads.id')
    .where('groupMembers.memberId', '=', memberId);
  return eb(seat, 'is not', null);
}

export const selectGroupsOf = (db: Db, { memberId }: Pick<Viewer, 'memberId'>): ThreadIds =>
  db.selectFrom('groupMembers').select('groupMembers.threadId').where('memberId', '=', memberId);

/** A JSON object with the `afterPosition` of each active member, by their id. */
const seats = sql<
  string | null
>`(select '{' || string_agg('"' || "memberId" || '":' || "afterPosition", ',') || '}'
  from "groupMembers" join members on members.id = "memberId"
  where "groupMembers"."threadId" = threads.id and members.status = 'active')`;

const readGroups = preparedForIds((db, ids) =>
  selectHeads(db, ids)
    .select(['threads.title', 'threads.pair', seats.as('seats')])
    .where('threads.kind', '=', sql.lit('group')),
);

/** A group's thread is open to its people, whatever their roles, and to nobody else. They all confirm. */
export const groupThreads: ThreadRules = {
  subjectColumn: 'threads.id',
  isOpenTo,

  confirmers: (threadId) =>
    eb.selectFrom('groupMembers').select('memberId').where('groupMembers.threadId', '=', threadId),

  isInInboxOf: (viewer) => eb.and([hasBegun, isOpenTo(viewer)]),
  selectFewForInbox: async (db, viewer) => selectGroupsOf(db, viewer),
  selectOpen: async (db, viewer) => selectGroupsOf(db, viewer),
  selectOwed: async (db, viewer) => selectGroupsOf(db, viewer),

  readAudiences: async (tx, ids) =>
    (await readGroups(tx, ids)).map((row) => {
      const starts = Object.entries(JSON.parse(row.seats ?? '{}') as Record<string, number>);
      const memberIds = starts.map(([memberId]) => memberId);
      const readerRooms = memberIds.map(rooms.member);
      const audience = {
        orgId: row.orgId,
        subject: {},
        fileHome: { threadId: row.id },
        title: row.title ?? (row.pair ? 'Private message' : 'Group message'),
        readOnlyReason: row.pair && memberIds.length < 2 ? OTHER_HAS_LEFT : null,
        readerRooms,
        managerRooms: readerRooms,
        confirmerIds: memberIds,
        memberIds,
        mutedIds: fromJson(row.muted),
        latecomers: new Map(starts.filter(([, position]) => position > 0)),
      };
      return { head: row, audience };
    }),
};
