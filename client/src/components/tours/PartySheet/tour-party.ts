import type { CallRule, PartyMember, TourCalls } from '@crew/core/party/schemas';

/** A tour's party and calls as the device last read them. Every change is based on these. */
export interface TourParty {
  tourId: string;
  party: PartyMember[];
  calls: TourCalls;
}

export function audienceName(rule: Pick<CallRule, 'memberId' | 'department'>, party: PartyMember[]): string {
  if (!rule.memberId) return rule.department ?? 'Everyone';
  return party.find(({ memberId }) => memberId === rule.memberId)?.displayName ?? 'One person';
}
