import { addDays, DAY_MINUTES, DAY_MS, formatDay, MINUTE_MS } from './dates';
import { formatClock, formatMinutes } from './format';
import { toInstant, type Moment } from './instants';
import { offsetMinutes, wallMilliseconds, zoneAbbreviation, zoneCity } from './zones';

/** A date in a zone. A Show is one. */
export interface ShowDay {
  date: string;
  timezone: string;
}

/** What the wall clock reads, in minutes from midnight of the show's date: 1500 is 1:00 AM the morning after. */
export type ClockTime = number;

/** A typed time before 4:00 AM means the morning after the show's date. */
export const DAY_TURNS_AT: ClockTime = 4 * 60;

export interface ClockChoice {
  instant: string;
  /** "1:30 AM CDT" */
  label: string;
}

type ClockReading =
  | { kind: 'exact'; instant: string }
  /** `suggestion` is as long after the change as the time would have been: 3:30 for 2:30. */
  | { kind: 'skipped'; reason: string; suggestion: ClockChoice }
  | { kind: 'repeated'; reason: string; choices: [first: ClockChoice, second: ClockChoice] };

export function clockTimeOf(moment: Moment, day: ShowDay): ClockTime {
  return Math.floor((wallMilliseconds(moment, day.timezone) - Date.parse(day.date)) / MINUTE_MS);
}

/** The instant at which the show's clocks read `clock`, or why there is not exactly one. */
export function resolveClockTime(clock: ClockTime, day: ShowDay): ClockReading {
  const zone = day.timezone;
  const wall = Date.parse(day.date) + clock * MINUTE_MS;
  const offsetBefore = offsetMinutes(wall - DAY_MS, zone);
  const offsetAfter = offsetMinutes(wall + DAY_MS, zone);
  const at = (offset: number): string => toInstant(wall - offset * MINUTE_MS);

  const [first, second] = [...new Set([offsetBefore, offsetAfter])]
    .filter((offset) => offsetMinutes(at(offset), zone) === offset)
    .map(at);
  if (first && !second) return { kind: 'exact', instant: first };

  const choice = (instant: string): ClockChoice => ({
    instant,
    label: `${formatClock(clockTimeOf(instant, day))} ${zoneAbbreviation(instant, zone)}`,
  });
  const time = formatClock(clock);
  const place = `${formatDay(addDays(day.date, Math.floor(clock / DAY_MINUTES)))} in ${zoneCity(zone)}`;
  const change = formatMinutes(Math.abs(offsetAfter - offsetBefore));
  if (first && second) {
    const reason = `${time} happens twice on ${place}: the clocks go back ${change}`;
    return { kind: 'repeated', reason, choices: [choice(first), choice(second)] };
  }
  const reason = `${time} does not exist on ${place}: the clocks go forward ${change}`;
  return { kind: 'skipped', reason, suggestion: choice(at(offsetBefore)) };
}

/** For boundaries that nobody is sent to, such as midnight: the first instant at or after that reading. */
export function earliestInstant(clock: ClockTime, day: ShowDay): string {
  const reading = resolveClockTime(clock, day);
  if (reading.kind === 'exact') return reading.instant;
  return reading.kind === 'skipped' ? reading.suggestion.instant : reading.choices[0].instant;
}

export function startOfDay(day: ShowDay): string {
  return earliestInstant(0, day);
}

export function endOfDay(day: ShowDay): string {
  return earliestInstant(DAY_MINUTES, day);
}

export function sameDay(a: ShowDay, b: ShowDay): boolean {
  return a.date === b.date && a.timezone === b.timezone;
}
