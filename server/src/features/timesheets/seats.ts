import type { Seat } from '@crew/core/crew/duty';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import { workplaceOf } from '@crew/core/shows/names';
import { addDays, utcDate } from '@crew/core/time/dates';
import type { CrewDay, DateRange } from '@crew/core/timesheets/sheet-schemas';
import { shiftOf } from '@crew/core/timesheets/shifts';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Actor } from '../../access/actor';
import { dayLabel } from '../../access/day-labels';
import { inTurns } from '../../in-turns';
import { isOneOf } from '../../store/plans';
import type { Db } from '../../store/store';
import type { Flag } from '../../store/tables/flag';
import { IS_LOCAL } from '../crew/warnings';
import { readItemsByDay } from '../schedule/rows';

const SCHEDULES_A_TURN = 30;
/** How far back a device is reminded, and how far ahead it can be without a signal. */
const RECENT_DAYS = 14;

export type SeatedDay = CrewDay & { seat: Seat };
export type Schedules = Map<string, ScheduleItem[]>;

/** A condition on a table with a `showId`. */
export function isDayIn(db: Db, orgId: string, { from, to }: DateRange): Expression<SqlBool> {
  const days = db
    .selectFrom('shows')
    .select('shows.id')
    .where('shows.orgId', '=', orgId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .where('shows.status', '!=', 'cancelled');
  return isOneOf(db, 'showId', days);
}

/** An entry that was left on the date from which its show moved is not for this day. */
const isLogged = sql<Flag>`case when exists (select 1 from "timeEntries" as entries where
  entries."memberId" = members.id and entries."showDate" = shows.date and entries."showId" = shows.id
) then 1 else 0 end`.as('isLogged');

const COLUMNS = ['memberId', 'department', 'showId', 'date', 'timezone', 'overAt', 'callTime'] as const;

/** The days that these people are on, by date, with those that they worked before leaving the organisation. */
export async function listSeatedDays(
  db: Db,
  orgId: string,
  memberIds: string[],
  range: DateRange,
  schedules: Schedules = new Map(),
): Promise<SeatedDay[]> {
  const current = db
    .selectFrom('assignments')
    .innerJoin('shows', 'shows.id', 'showId')
    .innerJoin('members', 'members.id', 'memberId')
    .select([...COLUMNS, ...dayLabel, isLogged, 'tourCallLabel', IS_LOCAL.as('isLocal')])
    .where(isDayIn(db, orgId, range))
    .where('memberId', 'in', memberIds);
  const past = db
    .selectFrom('pastCalls')
    .innerJoin('shows', (join) => join.onRef('shows.id', '=', 'showId').onRef('date', '=', 'showDate'))
    .innerJoin('members', 'members.id', 'memberId')
    .select([...COLUMNS, ...dayLabel, isLogged, 'members.role'])
    .where(isDayIn(db, orgId, range))
    .where('memberId', 'in', memberIds);
  const rows = [
    ...(await current.execute()).map((row) => ({ ...row, hasTourCall: row.tourCallLabel !== null })),
    // A past call no longer says where it came from, so one on a day off is not taken for work.
    ...(await past.execute()).map((row) => ({ ...row, hasTourCall: true, isLocal: row.role === 'local' })),
  ];
  // Someone who left and came back may have both.
  const seats = new Map(rows.toReversed().map((row) => [row.memberId + row.showId, row]));

  const unread = [...new Set(rows.map(({ showId }) => showId))].filter((id) => !schedules.has(id));
  for await (const showIds of inTurns(unread, SCHEDULES_A_TURN)) {
    const items = await readItemsByDay(db, showIds);
    for (const id of showIds) schedules.set(id, items.get(id) ?? []);
  }

  const days = [...seats.values()].map((row) => {
    const { memberId, department, kind, callTime, hasTourCall, showId, date, timezone } = row;
    const seat = { memberId, department, kind, callTime, hasTourCall, isLocal: Boolean(row.isLocal) };
    const shift = shiftOf(seat, schedules.get(showId) ?? []);
    const dueAt = shift && !row.isLogged ? (shift.end ?? row.overAt) : null;
    return { showId, date, timezone, venueName: workplaceOf(row), kind, shift, dueAt, seat };
  });
  const orderOf = ({ date, shift, showId }: CrewDay): string => `${date}${shift?.start}${showId}`;
  return days.sort(
    (one, other) => Number(orderOf(one) > orderOf(other)) - Number(orderOf(one) < orderOf(other)),
  );
}

export function listMyRecentDays(db: Db, { orgId, memberId }: Actor, now: Date): Promise<CrewDay[]> {
  const today = utcDate(now.getTime());
  const range = { from: addDays(today, -RECENT_DAYS), to: addDays(today, RECENT_DAYS) };
  return listSeatedDays(db, orgId, [memberId], range);
}
