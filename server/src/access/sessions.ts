import { randomUUID } from 'node:crypto';
import { SESSION_DAYS, type Me, type TokenClaims } from '@crew/core/accounts/schemas';
import { later } from '@crew/core/time/instants';
import type { Selectable } from 'kysely';
import type { Context } from '../context';
import { rememberNetwork } from './networks';
import { rooms } from '../realtime/signals';
import type { Db, Tx } from '../store/store';
import type { Tables } from '../store/tables';
import { notAMember } from './actor';
import { signedOut } from './tokens';

export const SESSION_LIMIT = 500;

type Session = Pick<TokenClaims, 'sub' | 'sid'>;

/** The caller's account. One that has just been deleted is refused as its session would be. */
export function readUser(db: Db, { sub }: Session): Promise<Selectable<Tables['users']>> {
  return db.selectFrom('users').selectAll().where('id', '=', sub).executeTakeFirstOrThrow(signedOut);
}

/** Extends the session, and gives the claims of a token for `orgId`. */
export async function renewSession(
  tx: Tx,
  { sub, sid }: Session,
  orgId: string | undefined,
): Promise<TokenClaims> {
  const expiresAt = later(tx.now, { days: SESSION_DAYS });
  const renewed = await tx.db
    .updateTable('sessions')
    .set({ expiresAt })
    .where('id', '=', sid)
    .returning('id')
    .execute();
  if (renewed.length === 0) throw signedOut();
  const seconds = (instant: string): number => Math.floor(Date.parse(instant) / 1000);
  const claims = { sub, sid, iat: seconds(tx.now), exp: seconds(expiresAt) };
  if (!orgId) return claims;

  const membership = (await listMemberships(tx.db, sub)).find((each) => each.orgId === orgId);
  if (!membership) throw notAMember(orgId);
  await tx.db.updateTable('users').set({ lastOrgId: orgId }).where('id', '=', sub).execute();
  if (membership.inherited) {
    await tx.db
      .updateTable('members')
      .set({ inherited: 0 })
      .where((eb) => eb.and({ userId: sub, orgId }))
      .execute();
  }
  return { ...claims, orgId, role: membership.role };
}

/** Makes room for one more by ending those renewed longest ago, so that signing in is never refused. */
async function endSurplusSessions(tx: Tx, userId: string): Promise<void> {
  const sessions = await tx.db
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('expiresAt', 'desc')
    .execute();
  for (const { id } of sessions.slice(SESSION_LIMIT - 1)) await endSessions(tx, userId, { only: id });
}

/** Starts a session in the organisation used last, but never in one that someone else may have chosen. */
export async function startSession(
  tx: Tx,
  user: { id: string; lastOrgId: string | null },
  proof: 'password' | 'code',
  network: string,
): Promise<TokenClaims> {
  await endSurplusSessions(tx, user.id);
  const sid = randomUUID();
  await tx.db
    .insertInto('sessions')
    .values({ id: sid, userId: user.id, codeUsedAt: proof === 'code' ? tx.now : null, expiresAt: tx.now })
    .execute();
  await rememberNetwork(tx, user.id, network);
  const memberships = (await listMemberships(tx.db, user.id)).filter(({ inherited }) => !inherited);
  const membership = memberships.find(({ orgId }) => orgId === user.lastOrgId) ?? memberships[0];
  return renewSession(tx, { sub: user.id, sid }, membership?.orgId);
}

export async function endSessions(
  tx: Tx,
  userId: string,
  which: { only: string } | { allBut: string } = { allBut: '' },
): Promise<void> {
  const ended = await tx.db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where((eb) => ('only' in which ? eb('id', '=', which.only) : eb('id', '!=', which.allBut)))
    .returning('id')
    .execute();
  for (const { id } of ended) tx.signal({ type: 'drop', who: rooms.session(id) });
}

export async function forgetExpired({ store, now }: Context): Promise<void> {
  for (const table of ['sessions', 'signInCodes', 'familiarNetworks'] as const) {
    await store.db.deleteFrom(table).where('expiresAt', '<', now().toISOString()).execute();
  }
}

export async function listMemberships(db: Db, userId: string): Promise<Me['memberships']> {
  const rows = await db
    .selectFrom('members')
    .innerJoin('organisations', 'organisations.id', 'members.orgId')
    .select(['members.orgId', 'members.role', 'organisations.name', 'usedInviteCode', 'inherited'])
    .where('members.userId', '=', userId)
    .where('members.status', '=', 'active')
    .orderBy('organisations.createdAt')
    .execute();
  return rows.map((row) => ({
    ...row,
    usedInviteCode: row.usedInviteCode ?? undefined,
    inherited: row.inherited ? true : undefined,
  }));
}
