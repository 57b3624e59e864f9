import type { Holder, Locals } from '@crew/core/passes/schemas';
import { selectRoster } from '../../access/members';
import type { ShowRow } from '../../access/shows';
import type { Db } from '../../store/store';
import { findPass } from './codes';
import { listHeadcounts } from './headcounts';

/** The latest to join first. */
async function listHolders(db: Db, show: ShowRow): Promise<Holder[]> {
  const holders = db.selectFrom('passHolders').where('showId', '=', show.id);
  const invites = await selectRoster(db, show.orgId).where('id', 'in', holders.select('inviteId')).execute();
  const rows = await holders
    .innerJoin('members', 'members.id', 'passHolders.memberId')
    .select(['memberId', 'displayName', 'joinedAt', 'headcountId', 'inviteId', 'status'])
    .orderBy('joinedAt', 'desc')
    .orderBy('sortName')
    .execute();
  return rows.map(({ inviteId, status, ...holder }) => ({
    ...holder,
    ended: status === 'removed',
    invite: invites.find(({ id }) => id === inviteId) ?? null,
  }));
}

export async function readLocals(db: Db, show: ShowRow, origin: string): Promise<Locals> {
  return {
    pass: await findPass(db, show, origin),
    headcounts: await listHeadcounts(db, show.id),
    holders: await listHolders(db, show),
  };
}
