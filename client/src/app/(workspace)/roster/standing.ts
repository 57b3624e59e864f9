import type { Member } from '@crew/core/members/schemas';
import type { BadgeProps } from '@/components/Badge';
import { hasExpired } from '@/lib/subjects/roster';

export function standingOf(member: Member): BadgeProps {
  if (member.status === 'active') return { label: 'Active', status: 'green' };
  if (member.status === 'listed') return { label: 'No account', status: 'grey' };
  return hasExpired(member) ? { label: 'Expired', status: 'red' } : { label: 'Invited', status: 'amber' };
}
