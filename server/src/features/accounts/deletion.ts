import type { TokenClaims } from '@crew/core/accounts/schemas';
import { invalid } from '@crew/core/refusal';
import { lockRights } from '../../access/checked-write';
import { readOrganisation } from '../../access/members';
import { listMemberships, readUser } from '../../access/sessions';
import { rooms } from '../../realtime/signals';
import type { Tx } from '../../store/store';
import { named } from '../members/names';
import { publishRoster, endMembership } from '../members/roster';

/** Messages and hours stay with each organisation under the person's name, as after a removal. */
export async function deleteAccount(tx: Tx, claims: TokenClaims): Promise<void> {
  const user = await readUser(tx.db, claims);
  const orgIds = (await listMemberships(tx.db, user.id)).map(({ orgId }) => orgId);
  for (const orgId of orgIds.sort()) await lockRights(tx, orgId);
  const members = await tx.db
    .selectFrom('members')
    .selectAll()
    .where('userId', '=', user.id)
    .where('status', '=', 'active')
    .execute();
  for (const member of members) {
    if (member.role === 'owner') {
      const { name } = await readOrganisation(tx.db, member.orgId);
      throw invalid(`You own ${name}. Hand it over in Roster, or delete it in Settings, first`);
    }
    await endMembership(tx, member);
    publishRoster(tx, member.orgId);
  }
  await tx.db
    .updateTable('members')
    .set({
      ...named({ displayName: user.displayName || 'Former member', email: '' }),
      userId: null,
      usedInviteCode: null,
      listedPhone: null,
    })
    .where('userId', '=', user.id)
    .execute();
  await tx.db.deleteFrom('signInCodes').where('email', '=', user.email).execute();
  await tx.db.deleteFrom('users').where('id', '=', user.id).execute();
  tx.signal({ type: 'drop', who: rooms.user(user.id) });
}
