import { dayParts } from '../time/dates';
import { splitLine } from '../typed-time/line';
import { findDate, type DateContext, type FoundDate } from './dates';

const PART_OF_A_DAY = / (?:morning|afternoon|evening|night|schedule|line.?up|(?:set |stage )?times):?$/i;
export const ABOUT_A_SCHEDULE =
  /\b(?:schedule|day ?sheet|call sheet|running order|run of show|times|timetable|itinerary)\b/i;
// "22. 07.", after a weekday in any language.
const DOTTED = /^(?:\p{L}{2,12}\.?,? )?(\d\d?)\. ?(\d\d?)\.$/u;
const WEEKDAY = /\b(?:mon|tues|wednes|thurs|fri|satur|sun)day\b/i;
const LATER_DAY = /^(?:tomorrow|next day|day after|day [2-9]|day two)\b/i;

export const withoutEmphasis = (text: string): string =>
  text.replace(/^[#*= ]+/, '').replace(/([^*= ])[*= ]+$/, '$1');

/** The date of a line that heads a day, such as `FRIDAY 12 MARCH`, `Saturday evening` or `Set times for 12 March`. */
export function dateHeadedBy(written: string, dates: DateContext): FoundDate | null {
  const text = withoutEmphasis(written);
  const [, day, month] = DOTTED.exec(text) ?? [];
  const plain = day ? `${dayParts(dates.showDate).year}-${month}-${day}` : text.replace(PART_OF_A_DAY, '');
  const found = findDate(plain, dates);
  if (!found || splitLine(found.rest)?.onlyDigits === false) return null;
  return found.prominent || ABOUT_A_SCHEDULE.test(text) ? found : null;
}

/** Whether a title that was not taken as a date still speaks of another day than the show's. */
export function mentionsOtherDay(text: string, dates: DateContext): boolean {
  const found = findDate(text, dates) ?? findDate(WEEKDAY.exec(text)?.[0] ?? '', dates);
  return found ? found.date !== dates.showDate : LATER_DAY.test(text);
}
