import { sql } from 'kysely';
import type { Tx } from '../../store/store';
import { restorePastCalls } from '../crew/former';
import { joinAssignedShows } from '../crew/membership';
import { endMembership } from './roster';

/** The tables whose rows go with a pass, each with the column that makes a row the same as one the member has. */
const TAKEN_OVER = {
  timeEntries: 'id',
  confirmations: 'messageId',
  assignments: 'showId',
  formerAssignments: 'showId',
} as const;

/**
 * The invite made for these pass holders has been accepted. Their hours, call and confirmations pass to
 * `memberId`, and their passes end. Their messages keep the name under which they were sent.
 */
export async function takeOverPasses(tx: Tx, inviteId: string, memberId: string): Promise<void> {
  const holders = await tx.db
    .selectFrom('passHolders')
    .innerJoin('members', 'members.id', 'passHolders.memberId')
    .select(['id', 'orgId', 'userId', 'role', 'status'])
    .where('inviteId', '=', inviteId)
    .execute();
  for (const holder of holders) {
    await restorePastCalls(tx, holder.id);
    for (const [name, sameBy] of Object.entries(TAKEN_OVER)) {
      const [table, same] = [sql.table(name), sql.id(sameBy)];
      await sql`update ${table} set "memberId" = ${memberId} where "memberId" = ${holder.id}
        and ${same} not in (select ${same} from ${table} where "memberId" = ${memberId})`.execute(tx.db);
    }
    await endMembership(tx, holder);
  }
  if (holders.length === 0) return;
  await joinAssignedShows(tx, memberId, memberId);
  await tx.db
    .updateTable('passHolders')
    .set({ inviteId: memberId })
    .where('inviteId', '=', inviteId)
    .execute();
}
