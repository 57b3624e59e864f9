// What is kept of someone's place on a day once they are no longer assigned to it.
import { insertAll } from '../../store/insert-all';
import type { Tx } from '../../store/store';
import { selectPastCalls } from '../calls/queries';

/** Whoever was assigned may still submit a show's hours. */
export async function noteFormerShows(tx: Tx, memberId: string, showIds: string[]): Promise<void> {
  if (showIds.length === 0) return;
  const rows = showIds.map((showId) => ({ showId, memberId }));
  await insertAll(tx.db, 'formerAssignments', rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Makes the calls that someone worked before they left into assignments again. */
export async function restorePastCalls({ db }: Tx, memberId: string): Promise<void> {
  await db
    .insertInto('assignments')
    .columns(['id', 'showId', 'memberId', 'role', 'callTime'])
    .expression(selectPastCalls(db).where('memberId', '=', memberId))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await db.deleteFrom('pastCalls').where('memberId', '=', memberId).execute();
}
