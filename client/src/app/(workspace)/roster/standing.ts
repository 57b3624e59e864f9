import { ROLE_NAMES } from '@crew/core/members/roles';
import type { Member } from '@crew/core/members/schemas';
import type { BadgeProps } from '@/components/Badge';

export const GRANTED_ROLES = (['crew', 'pm'] as const).map((value) => ({ value, label: ROLE_NAMES[value] }));

export function hasExpired({ inviteExpiresAt }: Member): boolean {
  return inviteExpiresAt !== null && Date.parse(inviteExpiresAt) <= Date.now();
}

export function standingOf(member: Member): BadgeProps {
  if (member.status === 'active') return { label: 'Active', status: 'green' };
  return hasExpired(member) ? { label: 'Expired', status: 'red' } : { label: 'Invited', status: 'amber' };
}
