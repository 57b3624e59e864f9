import { randomInt, randomUUID } from 'node:crypto';
import { CODE_MINUTES, CODE_TRIES, type TokenClaims } from '@crew/core/accounts/schemas';
import { Refusal } from '@crew/core/refusal';
import { later } from '@crew/core/time/instants';
import type { Context } from '../../context';
import type { Tx } from '../../store/store';
import { toFlag } from '../../store/tables/flag';
import { CODES_BY_ACCOUNT, DAILY_CODES_BY_ACCOUNT } from './limits';
import { endSessions, startSession } from './sessions';

export async function sendCode(
  { limiter, store, tokens, mailer, now }: Context,
  email: string,
): Promise<void> {
  await limiter.take(CODES_BY_ACCOUNT, email);
  await limiter.take(DAILY_CODES_BY_ACCOUNT, email);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    digest: tokens.digest(email + code),
    tries: 0,
    expiresAt: later(now(), { minutes: CODE_MINUTES }),
  };
  await store.db
    .insertInto('signInCodes')
    .values({ email, ...fresh })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
    .execute();
  await mailer.send({
    to: email,
    subject: 'Your Crew Manager sign-in code',
    text: `Your sign-in code is ${code}\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this mail.`,
  });
}

async function spendCode(tx: Tx, email: string, digest: string): Promise<boolean> {
  const stored = await tx.db
    .updateTable('signInCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('email', '=', email)
    .where('tries', '<', CODE_TRIES)
    .where('expiresAt', '>', tx.now)
    .returning('digest')
    .executeTakeFirst();
  if (stored?.digest !== digest) return false;
  await tx.db.deleteFrom('signInCodes').where('email', '=', email).execute();
  return true;
}

/** Signs in, or signs up a new address. */
export async function signInByCode(
  { store, tokens }: Context,
  email: string,
  code: string,
): Promise<TokenClaims> {
  // A wrong try has to be committed, so the refusal comes after the transaction.
  const claims = await store.write(async (tx) => {
    if (!(await spendCode(tx, email, tokens.digest(email + code)))) return undefined;
    const user = await tx.db
      .insertInto('users')
      .values({ id: randomUUID(), email, displayName: '', emailProven: 1, createdAt: tx.now })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returningAll()
      .executeTakeFirstOrThrow();
    const session = await startSession(tx, user, 'code');
    if (!user.emailProven) {
      // Anyone could have signed up with this address, so whatever they hold stops working.
      await tx.db
        .updateTable('users')
        .set({ emailProven: 1, passwordHash: null, passwordCleared: toFlag(user.passwordHash !== null) })
        .where('id', '=', user.id)
        .execute();
      await endSessions(tx, user.id, { allBut: session.sid });
    }
    return session;
  });
  if (!claims) throw new Refusal(401, 'That code is wrong or has expired. Check it, or ask for a new one');
  return claims;
}
