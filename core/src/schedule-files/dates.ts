import { fold } from '../fold';
import { addDays, dayParts, daysBetween, utcDate } from '../time/dates';
import { singleSpaced } from '../typed-time/notation';

// English, French, German and Spanish, without accents.
const MONTHS = [
  'jan|january|janv|janvier|januar|enero',
  'feb|february|fevr|fevrier|februar|febrero',
  'mar|march|mars|marz|marzo',
  'apr|april|avr|avril|abril',
  'may|mai|mayo',
  'jun|june|juin|juni|junio',
  'jul|july|juil|juillet|juli|julio',
  'aug|august|aout|agosto',
  'sep|sept|september|septembre|septiembre',
  'oct|october|octobre|okt|oktober|octubre',
  'nov|november|novembre|noviembre',
  'dec|december|decembre|dez|dezember|diciembre',
].map((names) => names.split('|'));
const WEEKDAYS = [
  'sun|sunday|dimanche|sonntag|domingo',
  'mon|monday|lundi|montag|lunes',
  'tue|tues|tuesday|mardi|dienstag|martes',
  'wed|weds|wednesday|mercredi|mittwoch|miercoles',
  'thu|thur|thurs|thursday|jeudi|donnerstag|jueves',
  'fri|friday|vendredi|freitag|viernes',
  'sat|saturday|samedi|samstag|sabado',
].map((names) => names.split('|'));

const LONGEST_WEEKDAY = 'Donnerstag:'.length;

const anyOf = (names: string[][]): string =>
  names.flat().join('|').replace(/e/g, '[eé]').replace(/a/g, '[aäá]').replace(/u/g, '[uû]');

function indexIn(names: string[][], written: string): number {
  const name = fold(written);
  return names.findIndex((spellings) => spellings.includes(name));
}

/** From 1, or 0 for any other word. */
export const monthNamed = (word: string = ''): number => indexIn(MONTHS, word) + 1;
/** From 0 for Sunday, or -1 for any other word. */
export const weekdayNamed = (word: string = ''): number => indexIn(WEEKDAYS, word);

const WEEKDAY = String.raw`(?:(?:${anyOf(WEEKDAYS)})\.?,? )`;
const MONTH = String.raw`(${anyOf(MONTHS)})\b\.?`;
const DAY = String.raw`(\d{1,2})(?:st|nd|rd|th|er)?`;
// "12 March 2000" is more likely eight in the evening than a year.
const YEAR = String.raw`,? (20[2-9]\d)`;
const pattern = (source: string): RegExp =>
  new RegExp(String.raw`(?:^|[ (,])(${WEEKDAY}?)${source}(?![.:]?\d| ?[ap]m\b)`, 'i');

const YEAR_FIRST = pattern(String.raw`(\d{4})[-/.](\d\d?)[-/.](\d\d?)`);
const ALL_DIGITS = pattern(String.raw`(\d\d?)(?:/(\d\d?)(?:/(\d{4}|\d\d))?|[-.](\d\d?)[-.](\d{4}))`);
const DAY_THEN_MONTH = pattern(String.raw`${DAY}\.?(?: de | of |[ -])${MONTH}(?:${YEAR}|-(\d\d(?:\d\d)?))?`);
const MONTH_THEN_DAY = pattern(`${MONTH} ${DAY}(?:${YEAR})?`);

// "22. 07.", alone or after a weekday. "Doors 7.10." is a sentence with a time.
const DOTTED =
  /^(?:\p{L}{2,12}\.?,? (?=\d\d?\. )|\p{L}{2,3}\.?, |(?:\p{L}{2}|\p{L}+(?:day|tag|woch|di))\.?,? )?(\d\d?)\. ?(\d\d?)\.$/iu;

/** What a date is read against. */
export interface DateContext {
  showDate: string;
  /** Whether `04/03` is in March. */
  dayFirst: boolean;
}

export interface FoundDate {
  date: string;
  /** The text without it. */
  rest: string;
  /** It comes first or has its weekday, as a date that heads a day does. */
  prominent: boolean;
}

function dateOf(year: string | undefined, month: number, day: number, showDate: string): string | null {
  const showYear = dayParts(showDate).year;
  const years = year ? [Number(year.padStart(4, '20'))] : [showYear, showYear - 1, showYear + 1];
  const distance = (date: string): number => Math.abs(daysBetween(showDate, date));
  const dates = years
    .map((each) => new Date(Date.UTC(each, month - 1, day)))
    .filter((date) => date.getUTCMonth() === month - 1 && date.getUTCDate() === day)
    .map((date) => utcDate(date.getTime()));
  return dates.sort((a, b) => distance(a) - distance(b))[0] ?? null;
}

function matchDate(
  text: string,
  { showDate, dayFirst }: DateContext,
): [RegExpExecArray, string | null] | null {
  let match = YEAR_FIRST.exec(text);
  if (match) return [match, dateOf(match[2], Number(match[3]), Number(match[4]), showDate)];
  match = DAY_THEN_MONTH.exec(text);
  if (match) return [match, dateOf(match[4] ?? match[5], monthNamed(match[3]), Number(match[2]), showDate)];
  match = MONTH_THEN_DAY.exec(text);
  if (match) return [match, dateOf(match[4], monthNamed(match[2]), Number(match[3]), showDate)];
  match = DOTTED.exec(text);
  if (match) return [match, dateOf(undefined, Number(match[2]), Number(match[1]), showDate)];
  match = ALL_DIGITS.exec(text);
  if (!match) return null;
  const year = match[4] ?? match[6];
  // "1/2 hour call" has no date in it.
  if (!year && !match[1] && match[0] !== text) return null;
  const [first, second] = [Number(match[2]), Number(match[3] ?? match[5])];
  return [match, dayFirst ? dateOf(year, second, first, showDate) : dateOf(year, first, second, showDate)];
}

function nearestWeekday(weekday: number, showDate: string): string {
  return addDays(showDate, ((weekday - new Date(showDate).getUTCDay() + 10) % 7) - 3);
}

/** Finds a date in a line or cell. One without a year, or a weekday alone, is the one nearest the show. */
export function findDate(written: string, context: DateContext): FoundDate | null {
  const text = written.replace(/(\d{4}-\d\d-\d\d)T(?=\d)/, '$1 ');
  const weekday = text.length <= LONGEST_WEEKDAY ? indexIn(WEEKDAYS, text.replace(/[.:]$/, '')) : -1;
  if (weekday >= 0) return { date: nearestWeekday(weekday, context.showDate), rest: '', prominent: true };

  const [match, date] = matchDate(text, context) ?? [];
  if (!match || !date) return null;
  const rest = singleSpaced(`${text.slice(0, match.index)} ${text.slice(match.index + match[0].length)}`);
  return { date, rest, prominent: match.index === 0 || Boolean(match[1]) };
}

/** A file writes all its dates one way, so the order that keeps them closest to the show is the one meant. */
export function dateContextFor(texts: string[], showDate: string): DateContext {
  const dated = texts.filter((text) => ALL_DIGITS.test(text));
  const spread = (dayFirst: boolean): number =>
    dated.reduce((sum, text) => {
      const found = findDate(text, { showDate, dayFirst });
      return sum + (found ? Math.abs(daysBetween(showDate, found.date)) : 1_000);
    }, 0);
  return { showDate, dayFirst: spread(true) < spread(false) };
}
