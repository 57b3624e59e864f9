import { sql, type Expression, type SqlBool } from 'kysely';
import type { Rights } from './shows';

/** A condition: the member travels with this tour, which is an id or a column such as `shows.tourId`. */
export function isInParty(
  { memberId }: Pick<Rights, 'memberId'>,
  tourId: string | Expression<string | null>,
): Expression<SqlBool> {
  return sql`exists (select 1 from "partyMembers"
    where "partyMembers"."tourId" = ${tourId} and "partyMembers"."memberId" = ${memberId})`;
}
