import type { CallRule, PartyMember } from '@crew/core/party/schemas';
import { phoneColumn } from '../../access/members';
import type { Db } from '../../store/store';

/** By name. It checks no access. */
export async function listParty(db: Db, tourId: string | null): Promise<PartyMember[]> {
  if (!tourId) return [];
  const rows = await db
    .selectFrom('partyMembers')
    .innerJoin('members', 'members.id', 'partyMembers.memberId')
    .select(['memberId', 'partyMembers.role', 'displayName', 'department', 'status', phoneColumn])
    .where('tourId', '=', tourId)
    .orderBy('sortName')
    .orderBy('memberId')
    .execute();
  return rows.map(({ status, ...person }) => ({ ...person, invited: status === 'invited' }));
}

export function listCallRules(db: Db, tourId: string): Promise<CallRule[]> {
  return db
    .selectFrom('callRules')
    .select(['memberId', 'department', 'label', 'minutesBefore'])
    .where('tourId', '=', tourId)
    .orderBy('position')
    .execute();
}
