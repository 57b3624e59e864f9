import { randomUUID } from 'node:crypto';
import { availableParallelism } from 'node:os';
import {
  CODE_MINUTES,
  type PasswordChangeInput,
  type SignUpInput,
  type TokenClaims,
} from '@crew/core/accounts/schemas';
import { invalid, Refusal } from '@crew/core/refusal';
import { later } from '@crew/core/time/instants';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { accountWrite } from '../../access/checked-write';
import { endSessions, readUser, startSession } from '../../access/sessions';
import { signedOut } from '../../access/tokens';
import type { Context } from '../../context';
import type { Db } from '../../store/store';
import { endFeedsOf } from '../calendar-feed/addresses';
import { WRONG_PASSWORDS, takeTry } from './limits';

// A crew signing in at once must leave a core for talkback, and some of Node's four pool threads for files.
const inTurn = pLimit(availableParallelism() > 2 ? 2 : 1);

// The same password typed on two keyboards can differ in how its accents are encoded.
const hashPassword = (password: string): Promise<string> => inTurn(() => hash(password.normalize('NFKC')));

async function isRightPassword(
  context: Context,
  user: { email: string; passwordHash?: string | null },
  password: string,
  network: string,
): Promise<boolean> {
  const { passwordHash } = user;
  const giveBack = await takeTry(context, WRONG_PASSWORDS, user.email, network);
  if (!passwordHash) {
    // Takes as long as a real check would.
    await hashPassword(password);
    return false;
  }
  const right = await inTurn(() => verify(passwordHash, password.normalize('NFKC')));
  if (right) await giveBack();
  return right;
}

export async function signUp(
  { store }: Context,
  { password, ...profile }: SignUpInput,
  network: string,
): Promise<TokenClaims> {
  const passwordHash = await hashPassword(password);
  return store.write(async (tx) => {
    const user = await tx.db
      .insertInto('users')
      .values({ id: randomUUID(), ...profile, passwordHash, createdAt: tx.now })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!user) throw invalid('That address already has an account. Sign in with your password or a code');
    return startSession(tx, user, 'password', network);
  });
}

export async function signInByPassword(
  context: Context,
  email: string,
  password: string,
  network: string,
): Promise<TokenClaims> {
  const wrong = new Refusal(401, 'That email address and password do not match');
  const found = await context.store.db
    .selectFrom('users')
    .select('passwordHash')
    .where('email', '=', email)
    .executeTakeFirst();
  const passwordHash = found?.passwordHash ?? '';
  if (!(await isRightPassword(context, { email, passwordHash }, password, network))) throw wrong;
  return context.store.write(async (tx) => {
    // Locks the account, and refuses a password that was changed while it was being checked.
    const user = await tx.db
      .updateTable('users')
      .set({ passwordHash })
      .where('email', '=', email)
      .where('passwordHash', '=', passwordHash)
      .returningAll()
      .executeTakeFirst();
    if (!user) throw wrong;
    return startSession(tx, user, 'password', network);
  });
}

/** Someone who has just signed in by code may have forgotten the old password. */
export async function needsCurrentPassword(db: Db, claims: TokenClaims, now: Date): Promise<boolean> {
  const { passwordHash, codeUsedAt } = await db
    .selectFrom('users')
    .leftJoin('sessions', (join) => join.on('sessions.id', '=', claims.sid))
    .select(['users.passwordHash', 'sessions.codeUsedAt'])
    .where('users.id', '=', claims.sub)
    .executeTakeFirstOrThrow(signedOut);
  const justUsedCode =
    codeUsedAt !== null && later(codeUsedAt, { minutes: CODE_MINUTES }) > now.toISOString();
  return passwordHash !== null && !justUsedCode;
}

/** For what someone who has picked up an unlocked phone must not do. */
export async function requireCurrentPassword(
  context: Context,
  claims: TokenClaims,
  password: string | undefined,
  network: string,
): Promise<void> {
  const { store, now } = context;
  if (!(await needsCurrentPassword(store.db, claims, now()))) return;
  if (!password) throw invalid('Enter your current password');
  const user = await readUser(store.db, claims);
  if (!(await isRightPassword(context, user, password, network)))
    throw invalid('That is not your current password');
}

/** Ends what anyone with the old password could have kept: the other sessions, and the calendar feeds. */
export async function changePassword(
  context: Context,
  claims: TokenClaims,
  input: PasswordChangeInput,
  network: string,
): Promise<void> {
  await requireCurrentPassword(context, claims, input.currentPassword, network);
  const passwordHash = await hashPassword(input.password);
  const id = claims.sub;
  await accountWrite(context.store, claims, async (tx) => {
    await tx.db.updateTable('users').set({ passwordHash, passwordCleared: 0 }).where('id', '=', id).execute();
    await endSessions(tx, id, { allBut: claims.sid });
    await endFeedsOf(tx, id);
  });
}
