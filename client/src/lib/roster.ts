import { fold, holdingWords } from '@crew/core/fold';
import { ROLE_NAMES } from '@crew/core/members/roles';
import type { Invite, InviteInput, Member, MemberPatch } from '@crew/core/members/schemas';
import { queryOptions } from '@tanstack/react-query';
import { call, fetchAll } from '@/lib/api';
import { applyChange } from '@/lib/queries/changes';
import { refreshMe } from '@/lib/session/account';

/** Active members and pending invites, by name. For production managers. */
export const rosterQuery = queryOptions({
  queryKey: ['members'],
  queryFn: () => fetchAll('GET /members'),
});

/** What an assignment's role is when nobody gives one and the person has no department. */
export const PLAIN_ROLE = 'Crew';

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
  return [department, status === 'invited' && 'Invited'].filter(Boolean).join(' · ') || undefined;
}

async function changeRoster<Result>(call: Promise<Result>): Promise<Result> {
  const result = await call;
  // The change may have been to my own role.
  await Promise.all([applyChange({ subject: 'members' }), refreshMe()]);
  return result;
}

export function inviteMember(input: InviteInput): Promise<Invite> {
  return changeRoster(call('POST /members', { body: input }));
}

export function inviteAgain({ id }: Member): Promise<Invite> {
  return changeRoster(call('POST /members/:id/invite', { id }));
}

export function editMember({ id }: Member, patch: MemberPatch): Promise<Member> {
  return changeRoster(call('PATCH /members/:id', { id, body: patch }));
}

export function removeMember({ id }: Member): Promise<void> {
  return changeRoster(call('DELETE /members/:id', { id }));
}

export async function handOverOwnership({ id }: Member): Promise<void> {
  await changeRoster(call('POST /members/:id/ownership', { id }));
}
