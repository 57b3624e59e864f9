import { splitLine } from '../typed-time/line';
import { findDate, type DateContext, type FoundDate } from './dates';
import type { HalfDay } from './schemas';

const PART_OF_A_DAY = / (?:morning|afternoon|evening|night|schedule|line.?up|(?:set |stage )?times):?$/i;
export const ABOUT_A_SCHEDULE =
  /\b(?:schedule|day ?sheet|call sheet|running order|run of show|times|timetable|itinerary)\b/i;
// "June 25-26" and "25 & 26 June".
const SEVERAL_DAYS =
  /^(?:(\p{L}{3,10}\.?) (\d\d?) ?[&\u2013-] ?(\d\d?)|(\d\d?) ?[&\u2013-] ?(\d\d?)\.? (\p{L}{3,10}))(?:,? 20\d\d\b|$| [|\u2013-])/u;
const HALF_OF_A_DAY =
  /\b(?:(morning)|afternoon|evening|night|tonight)(?: (?:schedule|session|program\w*))?:?$/i;
const WEEKDAY = /\b(?:mon|tues|wednes|thurs|fri|satur|sun)day\b/i;
const LATER_DAY = /^(?:tomorrow|next day|day after|day [2-9]|day two)\b/i;

export const withoutEmphasis = (text: string): string =>
  text.replace(/^[#*= ]+/, '').replace(/([^*= ])[*= ]+$/, '$1');

/** The date of a line that heads a day, such as `FRIDAY 12 MARCH`, `Saturday evening` or `Set times for 12 March`. */
export function dateHeadedBy(written: string, dates: DateContext): FoundDate | null {
  const text = withoutEmphasis(written);
  const found = findDate(text.replace(PART_OF_A_DAY, ''), dates);
  if (!found || splitLine(found.rest)?.onlyDigits === false) return null;
  return found.prominent || ABOUT_A_SCHEDULE.test(text) ? found : null;
}

/** Whether a line opens on a span of days that has this date in it, as a festival's title or footer does. */
export function spansDate(text: string, date: string, dates: DateContext): boolean {
  const parts = SEVERAL_DAYS.exec(withoutEmphasis(text))?.slice(1).filter(Boolean) ?? [];
  const month = parts.find((part) => /\D/.test(part));
  const [from, until] = parts
    .filter((part) => part !== month)
    .map((day) => findDate(`${month} ${day}`, dates)?.date);
  return from !== undefined && until !== undefined && from <= date && date <= until;
}

/** The half of the day that a heading ends on, as `Friday evening` does. */
export function halfHeadedBy(written: string): HalfDay | null {
  const [named, morning] = HALF_OF_A_DAY.exec(withoutEmphasis(written)) ?? [];
  if (!named) return null;
  return morning ? 'am' : 'pm';
}

/** Whether a title that was not taken as a date still speaks of another day than the show's. */
export function mentionsOtherDay(text: string, dates: DateContext): boolean {
  const found = findDate(text, dates) ?? findDate(WEEKDAY.exec(text)?.[0] ?? '', dates);
  return found ? found.date !== dates.showDate : LATER_DAY.test(text);
}
