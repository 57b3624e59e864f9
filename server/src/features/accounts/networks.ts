import { later } from '@crew/core/time/instants';
import ipaddr from 'ipaddr.js';
import type { Context } from '../../context';
import type { RateLimit } from '../../rate-limiter';
import type { Tx } from '../../store/store';
import type { AccountLimits } from './limits';

const FAMILIAR_DAYS = 90;

/** Names the caller's network without giving its address away. One IPv6 subscriber holds a whole /64. */
export function networkOf({ tokens }: Context, ip: string): string {
  const address = ipaddr.isValid(ip) ? ipaddr.process(ip) : ip;
  return tokens.digest(
    address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : String(address),
  );
}

export async function rememberNetwork(tx: Tx, userId: string, network: string): Promise<void> {
  const expiresAt = later(tx.now, { days: FAMILIAR_DAYS });
  await tx.db
    .insertInto('familiarNetworks')
    .values({ userId, network, expiresAt })
    .onConflict((conflict) => conflict.columns(['userId', 'network']).doUpdateSet({ expiresAt }))
    .execute();
}

/** Counts one try at an account, or refuses with 429. Answers with a function that gives the try back. */
export async function takeTry(
  { limiter, store }: Context,
  limits: AccountLimits,
  email: string,
  network: string,
): Promise<() => Promise<void>> {
  const familiar = await store.db
    .selectFrom('familiarNetworks')
    .innerJoin('users', 'users.id', 'familiarNetworks.userId')
    .select('userId')
    .where((eb) => eb.and({ email, network }))
    .executeTakeFirst();
  // In this order, so that a try refused to its own network costs the others nothing.
  const counts: [RateLimit, string][] = [
    ...limits.eachNetwork.map((limit): [RateLimit, string] => [limit, `${network} ${email}`]),
    [limits.together, `${familiar ? 'familiar' : 'other'} ${email}`],
  ];
  for (const [limit, key] of counts) await limiter.take(limit, key);
  return async () => {
    for (const [limit, key] of counts) await limiter.refund(limit, key);
  };
}
