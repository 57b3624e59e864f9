import { later } from '@crew/core/time/instants';
import ipaddr from 'ipaddr.js';
import type { Context } from '../context';
import type { Tx } from '../store/store';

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
