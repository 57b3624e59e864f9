import { addDays, dayParts, daysBetween, utcDate } from '../time/dates';
import type { DateOrder } from './schemas';
import type { WrittenDate, WrittenDates } from './written-dates';

/** A date without a year is at most this far before the line above it. Any earlier, and it is next year's. */
const MOST_DAYS_BACK = 120;
const YEAR_DAYS = 365;
const LONGEST_RUN = 60;
/** What an impossible date, or one on the wrong weekday, counts against an order of day and month. */
const MISFIT = 10_000;

function dateOf(year: number, month: number, day: number): string | undefined {
  const date = new Date(Date.UTC(year, month - 1, day));
  const isReal = date.getUTCMonth() === month - 1 && date.getUTCDate() === day && year >= 1970 && year < 2200;
  return isReal ? utcDate(date.getTime()) : undefined;
}

function placeAfter({ year, month = 0, day }: WrittenDate, before: string): string | undefined {
  if (year) return dateOf(year, month, day);
  const earliest = addDays(before, -MOST_DAYS_BACK);
  const first = dayParts(earliest).year;
  return [first, first + 1].map((each) => dateOf(each, month, day)).find((date) => date && date >= earliest);
}

/** Nothing if one of them is not a real date, or they do not run forward. */
function datesOfLine({ dates, isRange }: WrittenDates, order: DateOrder, before: string): string[] {
  const ordered = dates.map((date) =>
    date.swappable && order === 'day-first' ? { ...date, month: date.day, day: date.month ?? 0 } : date,
  );
  const lastYear = ordered.at(-1)?.year;
  const placed: string[] = [];
  for (const [index, written] of ordered.entries()) {
    const earlier = ordered.slice(0, index).reverse();
    const month = [written, ...earlier, ...ordered].find((each) => each.month)?.month ?? 0;
    // "Dec 30 - Jan 2, 2028" starts in 2027.
    const lent = lastYear && lastYear - Number(month > (ordered.at(-1)?.month ?? month));
    const date = placeAfter({ ...written, month, year: written.year ?? lent }, placed.at(-1) ?? before);
    if (!date || date <= (placed.at(-1) ?? '')) return [];
    placed.push(date);
  }
  const [first = '', last = first] = [placed[0], placed.at(-1)];
  if (daysBetween(first, last) > LONGEST_RUN) return [];
  const from = placed.at(-2) ?? last;
  const run = Array.from({ length: daysBetween(from, last) + 1 }, (_, days) => addDays(from, days));
  return isRange ? [...placed.slice(0, -2), ...run] : placed;
}

export const isOnWrongWeekday = ({ dates: [written] }: WrittenDates, [date]: string[]): boolean =>
  written?.weekday !== undefined && date !== undefined && new Date(date).getUTCDay() !== written.weekday;

function placeAll(
  lines: WrittenDates[],
  order: DateOrder,
  tourStart: string,
): { dates: string[][]; cost: number } {
  let [before, cost] = [tourStart, 0];
  const dates = lines.map((line, index) => {
    const placed = datesOfLine(line, order, before);
    const [first, last = before] = [placed[0], placed.at(-1)];
    const gap = Math.abs(daysBetween(before, first ?? before));
    // The tour's first day may be only a placeholder, so the gaps between lines say more.
    cost += (index === 0 ? gap / 10 : gap) + (!first || isOnWrongWeekday(line, placed) ? MISFIT : 0);
    // A slip in one year must not take the later lines with it.
    if (gap < YEAR_DAYS - MOST_DAYS_BACK || !line.dates.some(({ year }) => year)) before = last;
    return placed;
  });
  return { dates, cost };
}

/** The dates of each line. A routing writes them all one way, and `guessed` names it if the other would do too. */
export function placeDates(
  lines: WrittenDates[],
  tourStart: string,
  chosen?: DateOrder,
): { dates: string[][]; guessed: DateOrder | null } {
  const monthFirst = placeAll(lines, 'month-first', tourStart);
  const dayFirst = placeAll(lines, 'day-first', tourStart);
  const order = chosen ?? (dayFirst.cost < monthFirst.cost ? 'day-first' : 'month-first');
  const isOpen =
    Math.abs(dayFirst.cost - monthFirst.cost) < MISFIT / 2 &&
    dayFirst.dates.join() !== monthFirst.dates.join();
  return {
    dates: (order === 'day-first' ? dayFirst : monthFirst).dates,
    guessed: isOpen || chosen ? order : null,
  };
}
