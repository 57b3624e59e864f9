import { DAY_MINUTES } from '../time/dates';

export const HALF_DAY = DAY_MINUTES / 2;
const LAST_HOUR = 35;

/** A time as it was written, before anything around it is taken into account. */
export interface WrittenTime {
  /** From midnight. `25:00` and `1:00 AM +1` are 1500; a bare `12:30` is 750. */
  minutes: number;
  /** A `bare` time, such as `7:30`, could be on either clock, so its AM or PM is still open. */
  clock: 12 | 24 | 'bare';
  /** `10:30` as opposed to `9:30` or `10`: the way the 24-hour clock would write it. */
  inFull: boolean;
}

export interface WrittenRange {
  start: WrittenTime;
  end: WrittenTime | null;
}

const DIGITS = String.raw`(?:\d{1,2}[:.]\d\d(?::\d\d(?:[.,]\d+)?)?|\d{1,2}(?: ?h ?|u)\d\d|\d{1,4})`;
// A lone "a" or "p" must touch the number, or "8 A Flock of Seagulls" would be in the morning.
const SUFFIX = String.raw`(?: ?[ap]\.?m\.?|[ap]| ?hrs| ?uhr|h)`;
const WORDS = '(?:12(?:[:.]00)? ?)?(?:noon|midday|midnight)|midi|minuit';

/** Regular expression sources without groups, for finding times in a line whose spaces are single. */
export const TIME_PATTERN = String.raw`(?:${WORDS}|${DIGITS}${SUFFIX}?)(?: ?\(?\+1\)?)?`;
export const RANGE_JOINER = '(?: ?(?:->|[-\u2010-\u2015\u2212~\u2192]) ?| (?:to|until|till|til|bis|à) )';

const WHOLE_RANGE = new RegExp(`^(${TIME_PATTERN})(?:${RANGE_JOINER}(${TIME_PATTERN}))?$`, 'i');
const PARTS = /^(\d{1,2}?)(?:([:.hu])?(\d\d)(?::(\d\d))?(?:[.,]\d+)?)?(?:([ap])\.?m?\.?|(hrs|uhr|h))?$/;

export function singleSpaced(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function parseSameDay(text: string): WrittenTime | null {
  if (/noon|midday|midi$/.test(text)) return { minutes: HALF_DAY, clock: 12, inFull: false };
  if (/midnight|minuit/.test(text)) return { minutes: 0, clock: 12, inFull: false };

  const [, hourText, separator, minuteText, secondText = '0', half, unit] = PARTS.exec(text) ?? [];
  if (hourText === undefined) return null;
  const hour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  if (minute > 59 || Number(secondText) > 59 || hour > (separator ? LAST_HOUR : 24)) return null;

  const pastHour = minute + Math.round(Number(secondText) / 60);
  const inFull = hourText.length === 2 && minuteText !== undefined;
  if (half) {
    const contradicts = half === 'a' ? hour > 12 : hour === 0 || hour > 23;
    const minutes = (hour % 12) * 60 + pastHour + (half === 'p' ? HALF_DAY : 0);
    return contradicts ? null : { minutes, clock: 12, inFull };
  }
  const is24Hour =
    hour > 12 || hourText.startsWith('0') || /[hu]/.test(separator ?? '') || unit !== undefined;
  return { minutes: hour * 60 + pastHour, clock: is24Hour ? 24 : 'bare', inFull };
}

function parseTime(text: string): WrittenTime | null {
  const compact = text.toLowerCase().replace(/[ ()]/g, '');
  const time = parseSameDay(compact.replace(/\+1$/, ''));
  if (!time || !compact.endsWith('+1')) return time;
  return { ...time, minutes: (time.minutes % DAY_MINUTES) + DAY_MINUTES };
}

/** Text that is one time or one range and nothing else. */
export function parseRange(text: string): WrittenRange | null {
  const [, startText, endText] = WHOLE_RANGE.exec(singleSpaced(text)) ?? [];
  const start = startText === undefined ? null : parseTime(startText);
  const end = endText === undefined ? null : parseTime(endText);
  return start && (end || endText === undefined) ? { start, end } : null;
}
