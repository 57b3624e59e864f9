import { randomUUID } from 'node:crypto';
import { fold } from '@crew/core/fold';
import { markedLocal, withoutLocalMark } from '@crew/core/passes/names';
import type { AcceptPassInput, Admitted } from '@crew/core/passes/schemas';
import { forbidden } from '@crew/core/refusal';
import { repeatableId } from '@crew/core/repeatable-id';
import { sql } from 'kysely';
import { requireActor } from '../../access/actor';
import { lockRights } from '../../access/checked-write';
import { readMember } from '../../access/members';
import { PASS_ACCOUNT } from '../../access/passes';
import { startSession } from '../../access/sessions';
import { lockShows, type LockedShow } from '../../access/show-locks';
import type { ShowRow } from '../../access/shows';
import type { Context } from '../../context';
import type { RateLimit } from '../../rate-limiter';
import { requireRoom } from '../../store/record-limits';
import { sortKeyOf } from '../../store/sort-key';
import type { Tx } from '../../store/store';
import { assignCrew } from '../crew/assignments';
import { openSchedule } from '../schedule/change';
import { deadCode, requirePass } from './codes';
import { callOf, listHeadcounts } from './headcounts';

/** For each code and network. It has room for a stadium's hands on the venue's one address. */
const JOINS: RateLimit = {
  count: 300,
  seconds: 60 * 60,
  message:
    'Too many people have joined with this code from your network. Ask the production office to replace it',
};

const USUAL_ROLE = 'Hand';

const asItReads = (name: string): string => fold(name.replace(/\p{Default_Ignorable_Code_Point}/gu, ''));

/** The second Sam of the day is "Sam 2", so that no hand can pass for another. */
async function freeName(tx: Tx, showId: string, typed: string): Promise<string> {
  const others = await tx.db
    .selectFrom('passHolders')
    .innerJoin('members', 'members.id', 'passHolders.memberId')
    .select('displayName')
    .where('showId', '=', showId)
    .execute();
  const taken = new Set(others.map(({ displayName }) => asItReads(displayName)));
  let name = markedLocal(typed);
  for (let count = 2; taken.has(asItReads(name)); count++) name = `${markedLocal(typed)} ${count}`;
  return name;
}

/** The account and the member share one id. */
async function addHolder(tx: Tx, { id: showId, orgId }: ShowRow, id: string, typed: string): Promise<void> {
  const displayName = await freeName(tx, showId, typed);
  await tx.db
    .insertInto('users')
    .values({ id, email: PASS_ACCOUNT + id, displayName, mailWhenAway: 0, createdAt: tx.now })
    .execute();
  const names = { displayName, sortName: sortKeyOf(withoutLocalMark(displayName)), email: '' };
  await tx.db
    .insertInto('members')
    .values({ ...names, id, orgId, userId: id, role: 'local', status: 'active' })
    .execute();
  await tx.db.insertInto('passHolders').values({ memberId: id, showId, joinedAt: tx.now }).execute();
}

async function giveCall(locked: LockedShow, headcountId: string | undefined): Promise<void> {
  const { tx, show, actor } = locked;
  const calls = await listHeadcounts(tx.db, show.id);
  const call =
    calls.find(({ id }) => id === headcountId) ?? calls.find(({ here, wanted }) => here < wanted) ?? calls[0];
  await tx.db
    .updateTable('passHolders')
    .set({ headcountId: call?.id ?? null })
    .where('memberId', '=', actor.memberId)
    .execute();
  const seat = { memberId: actor.memberId, role: call?.role ?? USUAL_ROLE, ...(call && callOf(call)) };
  await assignCrew(await openSchedule(locked), [seat]);
}

/** A repeat after a lost answer signs the same person in again. */
export async function admit(context: Context, input: AcceptPassInput, network: string): Promise<Admitted> {
  const { pass, show: day } = await requirePass(context, input.code, network);
  await context.limiter.take(JOINS, `${pass.id} ${network}`);
  const { orgId } = day;
  const id = repeatableId({ orgId, userId: pass.id }, input.clientId ?? randomUUID());

  const { claims, member } = await context.store.write(async (tx) => {
    await lockRights(tx, orgId, 'shared');
    await requireRoom(tx, 'members', { orgId });
    const [show] = await lockShows(tx, sql`shows.id = ${day.id}`);
    const stillOpen = await tx.db
      .selectFrom('dayPasses')
      .select('id')
      .where('id', '=', pass.id)
      .executeTakeFirst();
    if (!show || !stillOpen) throw deadCode();

    const earlier = await tx.db
      .selectFrom('members')
      .select('status')
      .where('id', '=', id)
      .executeTakeFirst();
    if (earlier?.status === 'removed') throw forbidden('You have been removed from this day');
    if (!earlier) await addHolder(tx, show, id, input.displayName);
    const claims = await startSession(tx, { id, lastOrgId: orgId }, 'password', network);
    const actor = await requireActor(tx.db, claims, new Date(tx.now));
    if (!earlier) await giveCall({ tx, actor, channels: context, show }, input.headcountId);
    return { claims, member: await readMember(tx.db, orgId, id) };
  });
  return { token: await context.tokens.sign(claims), member, showId: day.id };
}
