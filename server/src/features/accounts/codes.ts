import { randomInt, randomUUID } from 'node:crypto';
import { CODE_MINUTES, CODE_TRIES, type TokenClaims } from '@crew/core/accounts/schemas';
import { invalid, Refusal } from '@crew/core/refusal';
import { later } from '@crew/core/time/instants';
import { accountWrite, lockAccount } from '../../access/checked-write';
import { endSessions, listMemberships, readUser, startSession } from '../../access/sessions';
import type { Context } from '../../context';
import { publish } from '../../realtime/publish';
import { rooms } from '../../realtime/signals';
import { isOpenToAnyone } from '../../settings';
import type { Tx } from '../../store/store';
import { endFeedsOf } from '../calendar-feed/addresses';
import { CODES_BY_ACCOUNT, takeTry } from './limits';

/** A phone may change network while the mail travels. The rest of a code's tries are for the network that asked. */
const TRIES_FROM_ANYWHERE = 2;
const WRONG_CODE = 'That code is wrong or has expired. Check it, or ask for a new one';

async function mayReceiveCode({ store, settings, now }: Context, email: string): Promise<boolean> {
  if (isOpenToAnyone(settings)) return true;
  const place = await store.db
    .selectFrom('members')
    .select('id')
    .where('email', '=', email)
    .where((eb) => eb('status', '=', 'active').or('inviteExpiresAt', '>', now().toISOString()))
    .executeTakeFirst();
  return place !== undefined;
}

/** An address that may not have a code gets the same answer, also while the mail server is away. */
export async function sendCode(context: Context, email: string, network: string): Promise<void> {
  const { store, tokens, mailer, now } = context;
  const giveBack = await takeTry(context, CODES_BY_ACCOUNT, email, network);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const mail = {
    to: email,
    subject: 'Your Crew Manager sign-in code',
    text: `Your sign-in code is ${code}\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this mail.`,
  };
  const allowed = await mayReceiveCode(context, email);
  await (allowed ? mailer.send(mail) : mailer.probe()).catch(async (error: unknown) => {
    await giveBack();
    throw error;
  });
  if (!allowed) return;

  // Only now does it replace the earlier code, which may be the only one that arrived.
  const fresh = {
    digest: tokens.digest(email + code),
    tries: 0,
    expiresAt: later(now(), { minutes: CODE_MINUTES }),
  };
  await store.db
    .insertInto('signInCodes')
    .values({ email, network, ...fresh })
    .onConflict((conflict) => conflict.columns(['email', 'network']).doUpdateSet(fresh))
    .execute();
}

/** Every code that a try is compared with pays for it, so none is ever guessed at more than five times. */
async function spendCode(tx: Tx, email: string, digest: string, network: string): Promise<boolean> {
  const tried = await tx.db
    .updateTable('signInCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('email', '=', email)
    .where('tries', '<', CODE_TRIES)
    .where((eb) => eb('network', '=', network).or('tries', '<', TRIES_FROM_ANYWHERE))
    .where('expiresAt', '>', tx.now)
    .returning('digest')
    .execute();
  if (!tried.some((stored) => stored.digest === digest)) return false;
  await tx.db.deleteFrom('signInCodes').where('email', '=', email).execute();
  return true;
}

/** Anyone could have signed up with an unproven address, so whatever they hold stops working. */
async function takeOver(tx: Tx, userId: string): Promise<void> {
  await tx.db
    .updateTable('users')
    .set({ emailProven: 1, passwordHash: null, passwordCleared: 1 })
    .where('id', '=', userId)
    .execute();
  await tx.db.updateTable('members').set({ inherited: 1 }).where('userId', '=', userId).execute();
  await tx.db.deleteFrom('familiarNetworks').where('userId', '=', userId).execute();
  await endSessions(tx, userId);
  await endFeedsOf(tx, userId);
}

/** Signs in, or signs up a new address. */
export async function signInByCode(
  { store, tokens }: Context,
  email: string,
  code: string,
  network: string,
): Promise<TokenClaims> {
  // A wrong try has to be committed, so the refusal comes after the transaction.
  const claims = await store.write(async (tx) => {
    const known = await tx.db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
    if (known) await lockAccount(tx, known.id);
    if (!(await spendCode(tx, email, tokens.digest(email + code), network))) return undefined;
    const user = await tx.db
      .insertInto('users')
      .values({ id: randomUUID(), email, displayName: '', emailProven: 1, createdAt: tx.now })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returningAll()
      .executeTakeFirstOrThrow();
    if (!user.emailProven) await takeOver(tx, user.id);
    return startSession(tx, user, 'code', network);
  });
  if (!claims) throw new Refusal(401, WRONG_CODE);
  return claims;
}

/** Someone who has both the account and its mail is its holder, so nothing is taken from them. */
export async function proveAddress(
  { store, tokens }: Context,
  claims: TokenClaims,
  code: string,
  network: string,
): Promise<void> {
  const proven = await accountWrite(store, claims, async (tx) => {
    const { id, email } = await readUser(tx.db, claims);
    if (!(await spendCode(tx, email, tokens.digest(email + code), network))) return false;
    await tx.db.updateTable('users').set({ emailProven: 1 }).where('id', '=', id).execute();
    const managers = (await listMemberships(tx.db, id)).map(({ orgId }) => rooms.managers(orgId));
    publish(tx, [rooms.user(id), ...managers], { subject: 'me' });
    return true;
  });
  if (!proven) throw invalid(WRONG_CODE);
}
