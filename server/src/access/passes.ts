// A pass holder is a member whose role is `local`. Their account is made for one day, and never has another role.
import type { TokenClaims } from '@crew/core/accounts/schemas';
import { OPEN_TO_PASS_HOLDERS } from '@crew/core/passes/rights';
import { PASS_DAYS } from '@crew/core/passes/schemas';
import { forbidden } from '@crew/core/refusal';
import { later } from '@crew/core/time/instants';
import { sql } from 'kysely';

/** Starts what stands in for the address of a pass holder's account. Nobody can sign in with it. */
export const PASS_ACCOUNT = 'pass:';

/** For a query that reads `members`: when a pass holder's day is over. It is null once that day is deleted. */
export const passDayEnd = sql<string | null>`case when members.role = 'local' then (
  select shows."overAt" from "passHolders" join shows on shows.id = "passHolders"."showId"
  where "passHolders"."memberId" = members.id) end`.as('passDayEnd');

export function hasPassEnded(member: { role: string | null; passDayEnd: string | null }, now: Date): boolean {
  if (member.role !== 'local') return false;
  return member.passDayEnd === null || later(member.passDayEnd, { days: PASS_DAYS }) <= now.toISOString();
}

/** `name` is a route's or a socket event's. */
export function refuseClosedToPass({ role }: TokenClaims, name: string): void {
  if (role === 'local' && !OPEN_TO_PASS_HOLDERS.has(name)) throw forbidden('A day pass does not allow that');
}
