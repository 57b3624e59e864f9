import { lockRights } from '../../access/checked-write';
import { hasPassEnded, PASS_ACCOUNT, passDayEnd } from '../../access/passes';
import type { Context } from '../../context';
import { inTurns } from '../../in-turns';
import { endMembership, publishRoster } from '../members/roster';

/** Every call already refuses an ended pass. This ends the membership, and leaves its call on the day as a record. */
export async function endExpiredPasses({ store, now }: Context): Promise<void> {
  const holders = store.db
    .selectFrom('members')
    .select(['id', 'orgId', 'userId', 'role', 'status', passDayEnd])
    .where((eb) => eb.and({ role: 'local', status: 'active' }));
  const ended = (await holders.execute()).filter((holder) => hasPassEnded(holder, now()));
  for await (const [{ id, orgId }] of inTurns(ended, 1)) {
    await store.write(async (tx) => {
      await lockRights(tx, orgId);
      const [holder] = (await tx.db.executeQuery(holders.where('id', '=', id))).rows;
      if (!holder || !hasPassEnded(holder, new Date(tx.now))) return;
      await endMembership(tx, holder);
      publishRoster(tx, orgId);
    });
  }
}

/** An account outlasts its pass until its session ends, so that the device is told to drop its copy. */
export function forgetPassAccounts({ store }: Context): Promise<void> {
  return store.write(async ({ db }) => {
    const unused = db
      .selectFrom('users')
      .select('id')
      .where('email', 'like', `${PASS_ACCOUNT}%`)
      .except(db.selectFrom('sessions').select('userId as id'))
      .except(
        db.selectFrom('members').select('id').where('role', '=', 'local').where('status', '=', 'active'),
      );
    await db.updateTable('members').set({ userId: null }).where('userId', 'in', unused).execute();
    await db.deleteFrom('users').where('id', 'in', unused).execute();
  });
}
