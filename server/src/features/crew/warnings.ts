import type { CrewWarning } from '@crew/core/crew/schemas';
import { crewWarning } from '@crew/core/crew/warnings';
import { addDays } from '@crew/core/time/dates';
import type { ShowRow } from '../../access/shows';
import type { Db } from '../../store/store';

/** Far enough for a call on the eve of a show, and for a flight over the date line. */
const NEARBY_DAYS = 3;

export async function listCrewWarnings(db: Db, show: ShowRow): Promise<CrewWarning[]> {
  const crew = db.selectFrom('assignments').select('memberId').where('showId', '=', show.id);
  const duties = await db
    .selectFrom('shows')
    .innerJoin('assignments', 'assignments.showId', 'shows.id')
    .innerJoin('members', 'members.id', 'assignments.memberId')
    .innerJoin('venues', 'venues.id', 'shows.venueId')
    .select([
      'memberId',
      'displayName',
      'showId',
      'date',
      'venues.name as venueName',
      'callTime',
      'scheduleEndsAt',
    ])
    .where('shows.orgId', '=', show.orgId)
    .where('date', '>=', addDays(show.date, -NEARBY_DAYS))
    .where('date', '<=', addDays(show.date, NEARBY_DAYS))
    .where('shows.status', '!=', 'cancelled')
    .where('memberId', 'in', crew)
    .orderBy('sortName')
    .orderBy('callTime')
    .execute();
  const here = new Map(
    duties.filter(({ showId }) => showId === show.id).map((duty) => [duty.memberId, duty]),
  );
  return duties.flatMap((other) => {
    const duty = here.get(other.memberId);
    return (duty && duty !== other && crewWarning(duty, other)) || [];
  });
}
