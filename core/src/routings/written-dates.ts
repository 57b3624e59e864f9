// Dates as a routing writes them, before it is known which year is meant or whether 3/4 is in March.
import { monthNamed, weekdayNamed } from '../schedule-files/dates';

export interface WrittenDate {
  year?: number;
  month?: number;
  day: number;
  /** All in digits, so `month` and `day` may be the other way round. */
  swappable?: boolean;
  weekday?: number;
}

export interface WrittenDates {
  dates: WrittenDate[];
  /** Every date from the first to the last is meant. */
  isRange: boolean;
  rest: string;
}

const NO_MORE = String.raw`(?![\p{L}\d]|:\d)`;
const DAY = String.raw`(\d\d?)(?:st|nd|rd|th|er)?`;
const YEAR = String.raw`(?:,? (20\d\d|'\d\d)${NO_MORE})?`;
const form = (source: string): RegExp => new RegExp(`^${source}`, 'iu');
const yearOf = (digits?: string): number | undefined =>
  digits ? Number(digits.replace("'", '').padStart(4, '20')) : undefined;

const FORMS: [RegExp, (parts: string[]) => WrittenDate][] = [
  [
    form(String.raw`(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?:[T ]00:00(?::00)?)?`),
    ([year, month, day]) => ({ year: yearOf(year), month: Number(month), day: Number(day) }),
  ],
  [
    form(String.raw`${DAY}[-/](\p{L}+)[-/](\d{4}|\d\d)${NO_MORE}`),
    ([day, month, year]) => ({ year: yearOf(year), month: monthNamed(month), day: Number(day) }),
  ],
  [
    form(String.raw`${DAY}\.?(?: de | of |[ -])?(\p{L}+)\.?${YEAR}`),
    ([day, month, year]) => ({ year: yearOf(year), month: monthNamed(month), day: Number(day) }),
  ],
  [
    form(String.raw`(\p{L}+)(?:\.? |[.-])?${DAY}${NO_MORE}${YEAR}`),
    ([month, day, year]) => ({ year: yearOf(year), month: monthNamed(month), day: Number(day) }),
  ],
  [
    form(String.raw`(\d\d?)([-/.])(\d\d?)(?:\2(\d{4}|\d\d))?${NO_MORE}\.?`),
    ([month, , day, year]) => ({
      year: yearOf(year),
      month: Number(month),
      day: Number(day),
      swappable: true,
    }),
  ],
];
const DAY_ALONE = form(String.raw`${DAY}${NO_MORE}\.?${YEAR}`);
const WEEKDAY = /^[(,\s]*(\p{L}+)\.?\)?/u;
const SHORT_WEEKDAY = /^(?:mo|di|mi|do|fr|sa|so|tu|we|th|su)\.?,? (?=\d)/i;
const JOINER = /^(?:( ?[-–—] ?| (?:to|through|thru|bis) )| ?(?:[&+,/]|and ) ?)/i;
const DAYS_THEN_MONTH = /^\d\d?\.?[-/]\d\d?(?:st|nd|rd|th)?\.? (\p{L}+)/iu;
const MOST_LISTED = 14;

function takeDate(written: string): [WrittenDate, string] | undefined {
  const [named = '', word] = WEEKDAY.exec(written) ?? [];
  const weekday = weekdayNamed(word) < 0 ? undefined : weekdayNamed(word);
  const text =
    weekday === undefined
      ? written.replace(SHORT_WEEKDAY, '')
      : written.slice(named.length).replace(/^[\s,|–—-]+/, '');
  // In "19-20 March", 19-20 is not a month and a day.
  const isSpan = monthNamed(DAYS_THEN_MONTH.exec(text)?.[1]) > 0;
  for (const [pattern, read] of isSpan ? [] : FORMS) {
    const [whole, ...parts] = pattern.exec(text) ?? [];
    const date = whole && read(parts);
    if (date && date.month) return [{ ...date, weekday }, text.slice(whole.length)];
  }
  const [whole, day, year] = DAY_ALONE.exec(text) ?? [];
  return whole ? [{ day: Number(day), year: yearOf(year), weekday }, text.slice(whole.length)] : undefined;
}

/** The date, range or list that opens the text. A day alone has no month unless another date lends it one. */
export function takeDates(text: string): WrittenDates | undefined {
  const [first, after = ''] = takeDate(text) ?? [];
  if (!first) return undefined;
  const found = { dates: [first], isRange: false, rest: after };
  while (!found.isRange && found.dates.length < MOST_LISTED) {
    const [joiner, range] = JOINER.exec(found.rest) ?? [];
    const [next, rest = ''] = (joiner && takeDate(found.rest.slice(joiner.length))) || [];
    const last = found.dates.at(-1);
    if (!joiner || !next || !last) break;
    // In "Mar 12 - 40 Watt Club" and "Mar 12, 16 Tons" the number belongs to the venue.
    const isLoose = /^(?: [-–—/] |, )$/.test(joiner) && /^ [\p{L}\d]/u.test(rest);
    if (isLoose && (next.swappable || (!next.month && next.day !== last.day + 1))) break;
    Object.assign(found, { dates: [...found.dates, next], isRange: Boolean(range), rest });
  }
  const [named = '', word] = WEEKDAY.exec(found.rest) ?? [];
  const rest = found.rest.slice(named.length);
  // "Mar 12 (Fri)", but not "Mar 12 Sun Theatre".
  if (weekdayNamed(word) >= 0 && (named.endsWith(')') || !/^ ?[\p{L}\d']/u.test(rest))) {
    first.weekday ??= weekdayNamed(word);
    found.rest = rest;
  }
  return found;
}

/** As `takeDates`, for a line whose date may come later. Only a date with its month counts there. */
export function findDates(text: string): (WrittenDates & { opensLine: boolean }) | undefined {
  const opening = takeDates(text);
  if (opening?.dates.some(({ month }) => month)) return { ...opening, opensLine: true };
  for (const { 0: gap, index } of text.matchAll(/[\s(]+/g)) {
    const found = takeDates(text.slice(index + gap.length));
    if (found?.dates.some(({ month }) => month))
      return {
        ...found,
        rest: `${text.slice(0, index)}\t${found.rest.replace(/^\)/, '')}`,
        opensLine: false,
      };
  }
  return opening && { ...opening, opensLine: true };
}

/** "March" or "MARCH 2027:" on a line of its own, above days that have no month. */
export function monthHeading(text: string): Pick<WrittenDate, 'month' | 'year'> | undefined {
  const [, word, year] = /^(\p{L}+)\.?,?(?: (20\d\d))?:?$/u.exec(text) ?? [];
  return monthNamed(word) ? { month: monthNamed(word), year: yearOf(year) } : undefined;
}
