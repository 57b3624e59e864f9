import { endDayOf, startDayOf } from '../schedule/journeys';
import { clockTimeOf, type ShowDay } from '../time/clock';
import { zoneCity } from '../time/zones';
import type { Alternative } from './corrections';
import type { RowOutcome } from './plan';
import type { DayRow } from './schemas';

/** A row that revises a journey, with the journey's zones and its times on their clocks, as it will be saved. */
export function onOwnClocks(row: DayRow, outcome: RowOutcome | undefined, day: ShowDay): DayRow {
  if (!outcome || outcome.kind === 'add') return row;
  const { item, edit } = outcome;
  const { startTimezone = item.startTimezone, endTimezone = item.endTimezone } = row;
  if (!startTimezone && !endTimezone) return row;
  const zones = { startTimezone, endTimezone };
  return {
    ...row,
    ...zones,
    start: clockTimeOf(edit.startsAt ?? item.startsAt, startDayOf(zones, day)),
    end: edit.endsAt ? clockTimeOf(edit.endsAt, endDayOf(zones, day)) : null,
  };
}

/** A file names no zones, so a journey's new times are read on the day's clock. They may be the ticket's instead. */
export function ticketGuess(
  row: DayRow,
  outcome: RowOutcome | undefined,
  day: ShowDay,
): { message: string; alternative: Alternative } | null {
  const { start, end = null, startTimezone, endTimezone } = onOwnClocks(row, outcome, day);
  if (outcome?.kind === 'keep' || (start === row.start && end === (row.end ?? null))) return null;
  return {
    message: `The sheet names no zone, so a new time was read as ${zoneCity(day.timezone)} time`,
    alternative: {
      label: 'Use the ticket’s zones',
      patch: { start: row.start, end: row.end, startTimezone, endTimezone },
    },
  };
}
