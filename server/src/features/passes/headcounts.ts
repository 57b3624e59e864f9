import type { Follows } from '@crew/core/crew/schemas';
import { fieldsOf, pick, refuseOverwriting } from '@crew/core/edits';
import {
  HEADCOUNT_FIELDS,
  type Headcount,
  type HeadcountInput,
  type HeadcountPatch,
} from '@crew/core/passes/schemas';
import { notFound } from '@crew/core/refusal';
import { itemWithId } from '@crew/core/schedule/items';
import { sql } from 'kysely';
import type { LockedShow } from '../../access/show-locks';
import { createOnce } from '../../store/once';
import { requireRoom } from '../../store/record-limits';
import type { Db } from '../../store/store';
import { listAssignments } from '../calls/queries';
import { changeAssignment } from '../crew/assignments';
import type { OpenSchedule } from '../schedule/change';
import { publishLocals } from './codes';

/** Those who joined for it and are on the day's crew, or worked it before their pass ended. */
const here = sql<number>`(select count(*) from "passHolders" as holders
  where holders."headcountId" = headcounts.id and (
    exists (select 1 from assignments where "showId" = holders."showId"
      and "memberId" in (holders."memberId", holders."inviteId"))
    or exists (select 1 from "pastCalls" where "memberId" = holders."memberId")))`;

export function listHeadcounts(db: Db, showId: string): Promise<Headcount[]> {
  return db
    .selectFrom('headcounts')
    .select(['id', 'showId', 'role', 'wanted', 'itemId', 'minutesBefore', here.as('here')])
    .where('showId', '=', showId)
    .orderBy('sortIndex')
    .execute();
}

export const followsOf = ({ itemId, minutesBefore }: Headcount): Follows | null =>
  itemId ? { itemId, minutesBefore } : null;

async function readHeadcount({ tx, show }: LockedShow, id: string): Promise<Headcount> {
  const headcount = (await listHeadcounts(tx.db, show.id)).find((each) => each.id === id);
  if (!headcount) throw notFound('call');
  return headcount;
}

const isSame = (one: Follows | null, other: Follows | null): boolean =>
  one?.itemId === other?.itemId && one?.minutesBefore === other?.minutesBefore;

/** Those who have joined take the new role and call, except where they were given their own. */
async function carryHolders(open: OpenSchedule, before: Headcount, after: Headcount): Promise<void> {
  const { db } = open.tx;
  const holders = await db
    .selectFrom('passHolders')
    .select('memberId')
    .where('headcountId', '=', before.id)
    .execute();
  const memberIds = new Set(holders.map(({ memberId }) => memberId));
  const [was, follows] = [followsOf(before), followsOf(after)];
  for (const call of await listAssignments(db, open.show.id)) {
    const patch = {
      ...(call.role === before.role && after.role !== before.role && { role: after.role }),
      ...(isSame(call.follows, was) && !isSame(follows, was) && { follows }),
    };
    if (memberIds.has(call.memberId) && Object.keys(patch).length > 0)
      await changeAssignment(open, call.id, patch);
  }
}

export async function changeHeadcount(
  open: OpenSchedule,
  id: string,
  patch: HeadcountPatch,
): Promise<Headcount> {
  const before = await readHeadcount(open, id);
  refuseOverwriting(HEADCOUNT_FIELDS, before, patch);
  const changes = pick(patch, fieldsOf(HEADCOUNT_FIELDS));
  if (changes.itemId) itemWithId(open.items, changes.itemId);
  await open.tx.db
    .updateTable('headcounts')
    .set({ ...changes, id })
    .where('id', '=', id)
    .execute();
  const after = await readHeadcount(open, id);
  await carryHolders(open, before, after);
  publishLocals(open.tx, open.show);
  return after;
}

export function addHeadcount(open: OpenSchedule, input: HeadcountInput): Promise<Headcount> {
  const { tx, actor, show } = open;
  return createOnce(tx, actor, 'headcounts', input, {
    async create(id, values) {
      if (values.itemId) itemWithId(open.items, values.itemId);
      await requireRoom(tx, 'headcounts', { showId: show.id });
      const sortIndex = sql<number>`(select coalesce(max("sortIndex"), 0) + 1 from headcounts where "showId" = ${show.id})`;
      await tx.db
        .insertInto('headcounts')
        .values({ ...values, id, showId: show.id, sortIndex })
        .execute();
      publishLocals(tx, show);
      return readHeadcount(open, id);
    },
    read: (id) => readHeadcount(open, id),
    correct: (id, patch) => changeHeadcount(open, id, patch),
  });
}

/** Those who have joined keep their calls. */
export async function deleteHeadcount({ tx, show }: LockedShow, id: string): Promise<void> {
  await tx.db.deleteFrom('headcounts').where('id', '=', id).execute();
  publishLocals(tx, show);
}
