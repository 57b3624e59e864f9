import type { CrewWarning } from '@crew/core/crew/schemas';
import { NEARBY_DAYS, warningsOf, type Duty } from '@crew/core/crew/warnings';
import { groupedBy } from '@crew/core/grouped-by';
import { workplaceOf } from '@crew/core/shows/names';
import { addDays } from '@crew/core/time/dates';
import type { TourWarning } from '@crew/core/tours/schemas';
import { dayLabel } from '../../access/day-labels';
import type { ShowRow } from '../../access/shows';
import { inTurns } from '../../in-turns';
import { isOneOf } from '../../store/plans';
import type { Db } from '../../store/store';

const PEOPLE_A_TURN = 5;

type Day = Pick<ShowRow, 'id' | 'date'>;

/** What these people work on and around those dates, by name and then call. */
async function listDuties(
  db: Db,
  orgId: string,
  memberIds: string[],
  from: string,
  to: string,
): Promise<Duty[]> {
  const nearby = db
    .selectFrom('shows')
    .select('shows.id')
    .where('shows.orgId', '=', orgId)
    .where('date', '>=', addDays(from, -NEARBY_DAYS))
    .where('date', '<=', addDays(to, NEARBY_DAYS))
    .where('shows.status', '!=', 'cancelled');
  const duties = await db
    .selectFrom('assignments')
    .innerJoin('shows', 'shows.id', 'assignments.showId')
    .innerJoin('members', 'members.id', 'assignments.memberId')
    .select(['memberId', 'displayName', 'showId', 'date', 'callTime', 'scheduleEndsAt'])
    .select(dayLabel)
    .where(isOneOf(db, 'showId', nearby))
    .where('memberId', 'in', memberIds)
    .where('callTime', 'is not', null)
    .$narrowType<{ callTime: string }>()
    .orderBy('sortName')
    .orderBy('callTime')
    .execute();
  return duties.map((duty) => ({ ...duty, venueName: workplaceOf(duty) }));
}

/** The first `limit` warnings of each of these shows, which come by date. It holds a few people's days at a time. */
export async function listWarnings(
  db: Db,
  orgId: string,
  shows: Day[],
  limit: number,
): Promise<TourWarning[]> {
  const [first, last] = [shows[0], shows.at(-1)];
  if (!first || !last) return [];
  const byShow = new Map(shows.map(({ id }): [string, TourWarning[]] => [id, []]));
  const assigned = db
    .selectFrom('assignments')
    .select('memberId')
    .where('showId', 'in', [...byShow.keys()])
    .distinct();
  const crew = await db
    .selectFrom('members')
    .select('id')
    .where(isOneOf(db, 'members.id', assigned))
    .orderBy('sortName')
    .execute();

  const hasRoom = ({ showId }: Duty): boolean => (byShow.get(showId)?.length ?? limit) < limit;
  for await (const people of inTurns(crew, PEOPLE_A_TURN)) {
    const memberIds = people.map(({ id }) => id);
    const duties = await listDuties(db, orgId, memberIds, first.date, last.date);
    for (const own of groupedBy(duties, ({ memberId }) => memberId).values()) {
      for (const warning of warningsOf(own, hasRoom)) byShow.get(warning.showId)?.push(warning);
    }
  }
  return [...byShow.values()].flatMap((warnings) => warnings.slice(0, limit));
}

export function listCrewWarnings(db: Db, show: ShowRow): Promise<CrewWarning[]> {
  return listWarnings(db, show.orgId, [show], Infinity);
}
