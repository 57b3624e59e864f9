import { dutyTimes, isAtLeisure, type Seat } from '@crew/core/crew/duty';
import type { CrewWarning } from '@crew/core/crew/schemas';
import { NEARBY_DAYS, warningsOf, type Duty } from '@crew/core/crew/warnings';
import { groupedBy } from '@crew/core/grouped-by';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import { workplaceOf } from '@crew/core/shows/names';
import { addDays } from '@crew/core/time/dates';
import type { TourWarning } from '@crew/core/tours/schemas';
import { sql } from 'kysely';
import { dayLabel } from '../../access/day-labels';
import type { ShowRow } from '../../access/shows';
import { inTurns } from '../../in-turns';
import { isOneOf } from '../../store/plans';
import type { Db } from '../../store/store';
import type { Flag } from '../../store/tables/flag';
import { readItemsByDay } from '../schedule/rows';

export const PEOPLE_A_TURN = 5;

type Day = Pick<ShowRow, 'id' | 'date'>;

/** The schedules of days with a journey, by day. Pass one to several calls, and each is read once. */
type Schedules = Map<string, ScheduleItem[]>;

const HAS_JOURNEY = sql<Flag>`case when exists (
  select 1 from "scheduleItems" where "scheduleItems"."showId" = shows.id and coalesce("from", "to") is not null
) then 1 else 0 end`;

export const IS_LOCAL = sql<Flag>`case when assignments."partyRole" is null and shows."tourId" is not null and exists (
  select 1 from assignments as others where others."showId" = shows.id and others."partyRole" is not null
) then 1 else 0 end`;

/** When these people work or travel on and around those dates, by name and then start. */
export async function listDuties(
  db: Db,
  orgId: string,
  memberIds: string[],
  from: string,
  to: string,
  schedules: Schedules = new Map(),
): Promise<(Duty & { seat: Seat })[]> {
  const nearby = db
    .selectFrom('shows')
    .select('shows.id')
    .where('shows.orgId', '=', orgId)
    .where('date', '>=', addDays(from, -NEARBY_DAYS))
    .where('date', '<=', addDays(to, NEARBY_DAYS))
    .where('shows.status', '!=', 'cancelled');
  const rows = await db
    .selectFrom('assignments')
    .innerJoin('shows', 'shows.id', 'assignments.showId')
    .innerJoin('members', 'members.id', 'assignments.memberId')
    .select([
      'memberId',
      'displayName',
      'department',
      'showId',
      'date',
      'callTime',
      'scheduleEndsAt',
      'tourCallLabel',
    ])
    .select([HAS_JOURNEY.as('hasJourney'), IS_LOCAL.as('isLocal')])
    .select(dayLabel)
    .where(isOneOf(db, 'showId', nearby))
    .where('memberId', 'in', memberIds)
    .orderBy('sortName')
    .execute();
  const unread = rows.flatMap(({ showId, hasJourney }) =>
    hasJourney && !schedules.has(showId) ? showId : [],
  );
  for (const [showId, items] of await readItemsByDay(db, [...new Set(unread)])) schedules.set(showId, items);

  const duties = rows.flatMap((row) => {
    const { memberId, displayName, department, showId, date, kind, callTime, scheduleEndsAt } = row;
    const seat = {
      memberId,
      department,
      kind,
      callTime,
      hasTourCall: row.tourCallLabel !== null,
      isLocal: row.isLocal === 1,
    };
    const items = schedules.get(showId);
    const times = items
      ? dutyTimes(seat, items)
      : callTime && !isAtLeisure(seat) && { callTime, scheduleEndsAt };
    return times
      ? { ...times, memberId, displayName, showId, date, kind, venueName: workplaceOf(row), seat }
      : [];
  });
  return [...groupedBy(duties, ({ memberId }) => memberId).values()].flatMap((own) =>
    own.sort((one, other) => Date.parse(one.callTime) - Date.parse(other.callTime)),
  );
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

  const schedules: Schedules = new Map();
  const hasRoom = ({ showId }: Duty): boolean => (byShow.get(showId)?.length ?? limit) < limit;
  for await (const people of inTurns(crew, PEOPLE_A_TURN)) {
    const memberIds = people.map(({ id }) => id);
    const duties = await listDuties(db, orgId, memberIds, first.date, last.date, schedules);
    for (const own of groupedBy(duties, ({ memberId }) => memberId).values()) {
      for (const warning of warningsOf(own, hasRoom)) byShow.get(warning.showId)?.push(warning);
    }
  }
  return [...byShow.values()].flatMap((warnings) => warnings.slice(0, limit));
}

export function listCrewWarnings(db: Db, show: ShowRow): Promise<CrewWarning[]> {
  return listWarnings(db, show.orgId, [show], Infinity);
}
