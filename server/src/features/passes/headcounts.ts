import { callKey } from '@crew/core/crew/calls';
import { ONE_CALL, type CallInput } from '@crew/core/crew/schemas';
import { fieldsOf, pick, refuseOverwriting, sameValue } from '@crew/core/edits';
import {
  HEADCOUNT_FIELDS,
  type Headcount,
  type HeadcountInput,
  type HeadcountPatch,
} from '@crew/core/passes/schemas';
import { invalid, notFound } from '@crew/core/refusal';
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
    .select(['id', 'showId', 'role', 'wanted', 'itemId', 'minutesBefore', 'callTime', here.as('here')])
    .where('showId', '=', showId)
    .orderBy('sortIndex')
    .execute();
}

/** The call that it gives whoever joins for it. */
export function callOf({ itemId, minutesBefore, callTime }: Headcount): CallInput {
  return itemId ? { follows: { itemId, minutesBefore } } : { follows: null, callTime: callTime ?? undefined };
}

/** A call follows an item or has a fixed time, so giving one takes the other away. */
function oneTime<Given extends HeadcountPatch>({ items }: OpenSchedule, given: Given): Given {
  if (given.itemId && given.callTime) throw invalid(ONE_CALL.error);
  if (given.itemId) itemWithId(items, given.itemId);
  return { ...given, ...(given.itemId && { callTime: null }), ...(given.callTime && { itemId: null }) };
}

async function readHeadcount({ tx, show }: LockedShow, id: string): Promise<Headcount> {
  const headcount = (await listHeadcounts(tx.db, show.id)).find((each) => each.id === id);
  if (!headcount) throw notFound('call');
  return headcount;
}

/** Those who have joined take the new role and call, except where they were given their own. */
async function carryHolders(open: OpenSchedule, before: Headcount, after: Headcount): Promise<void> {
  const { db } = open.tx;
  const holders = await db
    .selectFrom('passHolders')
    .select('memberId')
    .where('headcountId', '=', before.id)
    .execute();
  const memberIds = new Set(holders.map(({ memberId }) => memberId));
  const [was, wanted] = [callKey(callOf(before)), callOf(after)];
  for (const call of await listAssignments(db, open.show.id)) {
    const patch = {
      ...(call.role === before.role && after.role !== before.role && { role: after.role }),
      ...(sameValue(callKey(call), was) && !sameValue(callKey(wanted), was) && wanted),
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
  const changes = oneTime(open, pick(patch, fieldsOf(HEADCOUNT_FIELDS)));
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
      await requireRoom(tx, 'headcounts', { showId: show.id });
      const sortIndex = sql<number>`(select coalesce(max("sortIndex"), 0) + 1 from headcounts where "showId" = ${show.id})`;
      await tx.db
        .insertInto('headcounts')
        .values({ ...oneTime(open, values), id, showId: show.id, sortIndex })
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
