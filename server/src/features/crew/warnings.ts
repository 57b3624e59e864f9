import type { CrewWarning } from '@crew/core/crew/schemas';
import { crewWarning, type Duty } from '@crew/core/crew/warnings';
import { addDays } from '@crew/core/time/dates';
import { sql, type Expression } from 'kysely';
import type { ShowRow } from '../../access/shows';
import { checkedAfter, isOneOf } from '../../store/plans';
import type { Db } from '../../store/store';

/** Far enough for a call on the eve of a show, and for a flight over the date line. */
export const NEARBY_DAYS = 3;

/** What these people work on and around those dates, by name and then call. */
export function listDuties(
  db: Db,
  orgId: string,
  crew: Expression<{ memberId: string }>,
  fromDate: string,
  toDate: string,
): Promise<Duty[]> {
  const nearby = db
    .selectFrom('shows')
    .select('shows.id')
    .where('shows.orgId', '=', orgId)
    .where('date', '>=', addDays(fromDate, -NEARBY_DAYS))
    .where('date', '<=', addDays(toDate, NEARBY_DAYS))
    .where('shows.status', '!=', 'cancelled');
  return db
    .selectFrom('assignments')
    .innerJoin('shows', 'shows.id', 'assignments.showId')
    .innerJoin('members', 'members.id', 'assignments.memberId')
    .innerJoin('venues', 'venues.id', 'shows.venueId')
    .select(['memberId', 'displayName', 'showId', 'date', 'callTime', 'scheduleEndsAt'])
    .select('venues.name as venueName')
    .where(isOneOf(db, 'showId', nearby))
    .where(checkedAfter(sql`"memberId" in ${crew}`))
    .orderBy('sortName')
    .orderBy('callTime')
    .execute();
}

export async function listCrewWarnings(db: Db, show: ShowRow): Promise<CrewWarning[]> {
  const crew = db.selectFrom('assignments').select('memberId').where('showId', '=', show.id);
  const duties = await listDuties(db, show.orgId, crew, show.date, show.date);
  const here = new Map(
    duties.filter(({ showId }) => showId === show.id).map((duty) => [duty.memberId, duty]),
  );
  return duties.flatMap((other) => {
    const duty = here.get(other.memberId);
    return (duty && duty !== other && crewWarning(duty, other)) || [];
  });
}
