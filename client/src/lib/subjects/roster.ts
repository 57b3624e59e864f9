import { fold, holdingWords } from '@crew/core/fold';
import { ROLE_NAMES } from '@crew/core/members/roles';
import type {
  AddressInput,
  Invite,
  InviteInput,
  ListedInput,
  Member,
  MemberPatch,
} from '@crew/core/members/schemas';
import { queryOptions } from '@tanstack/react-query';
import { call, fetchAll } from '@/lib/sync/api';
import { declareQuery } from '@/lib/sync/queries/declaration';

/** Active members, pending invites and listed people, by name. For production managers. */
export const rosterQuery = queryOptions({
  ...declareQuery(['members'], { subjects: ['members'], version: 1 }),
  queryFn: () => fetchAll('GET /members'),
});

export const GRANTED_ROLES = (['crew', 'pm'] as const).map((value) => ({ value, label: ROLE_NAMES[value] }));

export function hasExpired({ inviteExpiresAt }: Member): boolean {
  return inviteExpiresAt !== null && Date.parse(inviteExpiresAt) <= Date.now();
}

export function searchMembers(members: readonly Member[], typed: string): Member[] {
  const isMatch = holdingWords(typed);
  return members.filter(({ displayName, email, department }) =>
    isMatch(fold(`${displayName} ${email} ${department ?? ''}`)),
  );
}

/** What goes under a name in a list to choose from. */
export function memberHint({ department, status }: Member): string | undefined {
  return (
    [department, status === 'invited' && 'Invited', status === 'listed' && 'No account']
      .filter(Boolean)
      .join(' · ') || undefined
  );
}

/** "Monitors · Audio" */
export function describeJob({ role, department }: { role: string; department: string | null }): string {
  return department && department !== role ? `${role} · ${department}` : role;
}

export function inviteMember(input: InviteInput): Promise<Invite> {
  return call('POST /members', { body: input });
}

export function listMember(input: ListedInput): Promise<Member> {
  return call('POST /listed-members', { body: input });
}

export function addAddress(id: string, body: AddressInput): Promise<Invite> {
  return call('POST /members/:id/address', { id, body });
}

export function inviteAgain({ id }: Member): Promise<Invite> {
  return call('POST /members/:id/invite', { id });
}

export function editMember({ id }: Member, patch: MemberPatch): Promise<Member> {
  return call('PATCH /members/:id', { id, body: patch });
}

export function removeMember({ id }: Pick<Member, 'id'>): Promise<void> {
  return call('DELETE /members/:id', { id });
}

export async function handOverOwnership({ id }: Member): Promise<void> {
  await call('POST /members/:id/ownership', { id });
}
