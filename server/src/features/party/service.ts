import { CREW_LIMIT } from '@crew/core/crew/schemas';
import { staleEdit } from '@crew/core/edits';
import type { CallRule, PartyInput, TourCallsInput, Traveller } from '@crew/core/party/schemas';
import { invalid, notFound } from '@crew/core/refusal';
import { formatDay } from '@crew/core/time/dates';
import { sql } from 'kysely';
import type { Actor } from '../../access/actor';
import { checkedWrite } from '../../access/checked-write';
import { lockShows } from '../../access/show-locks';
import type { Context } from '../../context';
import { publishToOrganisation } from '../../realtime/publish';
import { insertAll } from '../../store/insert-all';
import { lockRecord } from '../../store/lock-record';
import type { Tx } from '../../store/store';
import { seatParty } from '../crew/party-days';
import { listCallRules, listParty } from '../crew/party-queries';
import { followParty } from '../talkback/groups/tour-thread';
import { writeDayByDay } from '../tours/day-by-day';
import { readTour } from '../tours/queries';
import { selectComingDays } from './queries';

// The party and its rules are saved first, so a day that is added meanwhile starts with them.

async function lockTour(tx: Tx, actor: Actor, tourId: string): Promise<void> {
  await lockRecord(tx, 'tours', actor.orgId, tourId);
  await readTour(tx.db, actor, tourId);
  publishToOrganisation(tx, actor, ['tours']);
}

async function seatOnComingDays(
  context: Context,
  actor: Actor,
  tourId: string,
  replaceDayCalls?: boolean,
): Promise<void> {
  await writeDayByDay(context, actor, {
    days: await selectComingDays(context.store.db, tourId, context.now().toISOString())
      .orderBy('date')
      .execute(),
    isChecked: true,
    async write(memberWrite, { id }) {
      for (const show of await lockShows(memberWrite.tx, sql`shows.id = ${id}`))
        await seatParty({ ...memberWrite, show }, replaceDayCalls);
    },
  });
}

/** Whether saving `wanted` would overwrite a list that its writer has not seen. Order does not count. */
function overwrites<Entry>(
  current: Entry[],
  wanted: Entry[],
  basedOn: Entry[] | undefined,
  partsOf: (entry: Entry) => unknown[],
): boolean {
  const summary = (list: Entry[]): string =>
    list
      .map((entry) => JSON.stringify(partsOf(entry)))
      .sort()
      .join();
  return basedOn !== undefined && ![basedOn, wanted].map(summary).includes(summary(current));
}

const partsOfTraveller = ({ memberId, role }: Traveller): unknown[] => [memberId, role];
const partsOfRule = (rule: CallRule): unknown[] => [
  rule.memberId,
  rule.department,
  rule.label,
  rule.minutesBefore,
];

/** Refuses now what a day would refuse once the party is saved. */
async function requireSeats(tx: Tx, { orgId }: Actor, tourId: string, memberIds: string[]): Promise<void> {
  const members = await tx.db
    .selectFrom('members')
    .select('id')
    .where('id', 'in', memberIds)
    .where('orgId', '=', orgId)
    .where('status', '!=', 'removed')
    .where('role', '!=', 'local')
    .execute();
  if (members.length < memberIds.length) throw notFound('member');
  const full = await selectComingDays(tx.db, tourId, tx.now)
    .innerJoin('assignments', 'assignments.showId', 'shows.id')
    .select('date')
    .where('partyRole', 'is', null)
    .where('memberId', 'not in', memberIds)
    .groupBy(['shows.id', 'date'])
    .having((eb) => eb.fn.countAll(), '>', CREW_LIMIT - memberIds.length)
    .executeTakeFirst();
  if (full)
    throw invalid(`${formatDay(full.date)} would have more than ${CREW_LIMIT.toLocaleString('en-US')} crew`);
}

async function saveParty(
  tx: Tx,
  actor: Actor,
  tourId: string,
  { people, basedOn }: PartyInput,
): Promise<void> {
  await lockTour(tx, actor, tourId);
  const current = await listParty(tx.db, tourId);
  if (overwrites(current, people, basedOn, partsOfTraveller)) throw staleEdit('the party', current);

  await tx.db.deleteFrom('partyMembers').where('tourId', '=', tourId).execute();
  const memberIds = people.map(({ memberId }) => memberId);
  if (people.length > 0) {
    await requireSeats(tx, actor, tourId, memberIds);
    await insertAll(
      tx.db,
      'partyMembers',
      people.map((person) => ({ ...person, tourId })),
    ).execute();
  }

  const leaving = current.map(({ memberId }) => memberId).filter((id) => !memberIds.includes(id));
  await followParty(tx, tourId, leaving);
  if (leaving.length === 0) return;
  await tx.db.deleteFrom('callRules').where('tourId', '=', tourId).where('memberId', 'in', leaving).execute();
  await tx.db
    .deleteFrom('partyAbsences')
    .where('memberId', 'in', leaving)
    .where('showId', 'in', tx.db.selectFrom('shows').select('id').where('tourId', '=', tourId))
    .execute();
}

export async function setParty(
  context: Context,
  actor: Actor,
  tourId: string,
  input: PartyInput,
): Promise<void> {
  await checkedWrite(context.store, actor, (tx) => saveParty(tx, actor, tourId, input));
  await seatOnComingDays(context, actor, tourId);
}

async function saveCallRules(
  tx: Tx,
  actor: Actor,
  tourId: string,
  { rules, basedOn }: TourCallsInput,
): Promise<void> {
  await lockTour(tx, actor, tourId);
  const current = await listCallRules(tx.db, tourId);
  if (overwrites(current, rules, basedOn, partsOfRule)) throw staleEdit("the tour's calls", current);
  const party = new Set((await listParty(tx.db, tourId)).map(({ memberId }) => memberId));
  if (rules.some(({ memberId }) => memberId && !party.has(memberId)))
    throw invalid('Only someone in the party can have a call for the whole tour');

  await tx.db.deleteFrom('callRules').where('tourId', '=', tourId).execute();
  const rows = rules.map((rule, position) => ({ ...rule, tourId, position }));
  if (rows.length > 0) await insertAll(tx.db, 'callRules', rows).execute();
}

export async function setTourCalls(
  context: Context,
  actor: Actor,
  tourId: string,
  input: TourCallsInput,
): Promise<void> {
  await checkedWrite(context.store, actor, (tx) => saveCallRules(tx, actor, tourId, input));
  await seatOnComingDays(context, actor, tourId, input.replaceDayCalls);
}

/** Someone who has changed department takes up its call, on each tour that has calls by department. */
export async function followDepartment(context: Context, actor: Actor, memberId: string): Promise<void> {
  const tours = await context.store.db
    .selectFrom('partyMembers')
    .innerJoin('callRules', 'callRules.tourId', 'partyMembers.tourId')
    .select('partyMembers.tourId')
    .distinct()
    .where('partyMembers.memberId', '=', memberId)
    .where('department', 'is not', null)
    .execute();
  for (const { tourId } of tours) await seatOnComingDays(context, actor, tourId);
}
