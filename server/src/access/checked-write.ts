import type { TokenClaims } from '@crew/core/accounts/schemas';
import { forbidden } from '@crew/core/refusal';
import type { Context, NotifyChannels } from '../context';
import { lockName } from '../store/named-locks';
import type { Store, Tx } from '../store/store';
import { findActor, requireActor, type Actor } from './actor';
import { writeFor } from './published';

// The check before a request's body is as old as the caller cares to make it, so each transaction checks again.
// It first takes the locks that keep the answer true until its commit: the account's, then the organisation's.
// A write shares them, and whatever takes rights away holds one alone.

const ROLES_BY_RIGHTS = ['local', 'crew', 'pm', 'owner'] as const satisfies Actor['role'][];

type Transaction<Result> = (tx: Tx) => Promise<Result>;

/** One member's checked write, under way. */
export interface MemberWrite {
  tx: Tx;
  actor: Actor;
  channels: NotifyChannels;
}

/** Waits for an account's writes and holds off new ones. Take it before any other lock. */
export const lockAccount = (tx: Tx, userId: string): Promise<void> => lockName(tx, `account/${userId}`);

/** Waits for an organisation's writes and, held `alone`, holds off new ones. Take it after an account's. */
export const lockRights = (tx: Tx, orgId: string, how: 'alone' | 'shared' = 'alone'): Promise<void> =>
  lockName(tx, `rights/${orgId}`, how);

async function holdRights(tx: Tx, actor: Actor, organisation: 'alone' | 'shared'): Promise<void> {
  await lockName(tx, `account/${actor.userId}`, 'shared');
  await lockRights(tx, actor.orgId, organisation);
  const { role } = await requireActor(tx.db, actor.claims, new Date(tx.now));
  if (ROLES_BY_RIGHTS.indexOf(role) < ROLES_BY_RIGHTS.indexOf(actor.role)) {
    throw forbidden('Your role changed before that was saved');
  }
}

/** A member's transaction. */
export function checkedWrite<Result>(store: Store, actor: Actor, run: Transaction<Result>): Promise<Result> {
  return writeFor(store, actor, (tx) => holdRights(tx, actor, 'shared').then(() => run(tx)));
}

/** `checkedWrite`, for work that locks a show or notifies people. */
export function writeAs<Result>(
  context: Context,
  actor: Actor,
  run: (write: MemberWrite) => Promise<Result>,
): Promise<Result> {
  return checkedWrite(context.store, actor, (tx) => run({ tx, actor, channels: context }));
}

/** A member's transaction that may remove someone or lower their role. */
export function rightsWrite<Result>(store: Store, actor: Actor, run: Transaction<Result>): Promise<Result> {
  return writeFor(store, actor, (tx) => holdRights(tx, actor, 'alone').then(() => run(tx)));
}

/** The transaction of someone signed in, on their own account. It may end their other sessions. */
export function accountWrite<Result>(
  store: Store,
  claims: TokenClaims,
  run: Transaction<Result>,
): Promise<Result> {
  return store.write(async (tx) => {
    await lockAccount(tx, claims.sub);
    await findActor(tx.db, claims, new Date(tx.now));
    return run(tx);
  });
}
