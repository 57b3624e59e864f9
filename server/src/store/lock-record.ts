import { lockedIn } from './dialect';
import type { Tx } from './store';

/** Holds one of an organisation's records until the commit, so that writes which read it first take turns. */
export async function lockRecord(
  tx: Tx,
  table: 'venues' | 'tours' | 'members',
  orgId: string,
  id: string,
): Promise<void> {
  await tx.db
    .selectFrom(table)
    .select('id')
    .where('id', '=', id)
    .where('orgId', '=', orgId)
    .$call(lockedIn(tx))
    .execute();
}
