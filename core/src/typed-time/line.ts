import { parseRange, RANGE_JOINER, singleSpaced, TIME_PATTERN, type WrittenRange } from './notation';
import { readRange, type TimeContext, type TimeReading, type Unreadable } from './read';
import { endAfter } from './readings';

export interface TimedLine {
  range: WrittenRange;
  /** The line without its time. */
  rest: string;
  /** The time is only digits, such as `8` or `2000`, so it may be a count or part of a name. */
  onlyDigits: boolean;
}

const NUMBERS_TRIED = 8;
const EDGE = String.raw`\s,;:|@=()\[\]*_~>\u2010-\u2015-`;
const TIME_IN_LINE = new RegExp(
  `(^|[${EDGE}])(?<!\\d:)(${TIME_PATTERN}(?:${RANGE_JOINER}${TIME_PATTERN})?)(?=$|[${EDGE}]|[.!](?: |$))(?!:\\d)`,
  'gi',
);
const NUMBER_THEN_DASH = /^\d+ [-\u2010-\u2015] /;
const OFTEN_NUMBERED =
  /\b(?:act|band|bus|day|dj|group|heat|panel|part|room|round|session|set|stage|talk|truck)$/i;
const LONGEST_LIKELY_MINUTES = 4 * 60;
const PHONE_NUMBER = /(?:\(\d{3}\) ?|\b\d{3}[ .-])\d{3}[.-]\d{4}\b|\+\d{1,3}(?:[ .-]?\(?\d{2,4}\)?){3,5}/;
const PRICE =
  /\b\d+\.\d\d ?(?:(?:each|per|pp|EUR|USD|GBP)\b|[\u20ac\u00a3$](?! ?\d))|[\u20ac\u00a3$] \d+\.\d\d/;
const NOT_A_TIME = new RegExp(`${PHONE_NUMBER.source}|${PRICE.source}`, 'g');
const DOT_LEADER = /\.{2,}|…+/g;
// Escaped, since one raw bullet would double the size of the web app's script in memory.
const PUNCTUATION = String.raw`[ ,;:|@=*_~>\u2022\u00b7\u2010-\u2015-]`;
const LEADING = new RegExp(`^(?:${PUNCTUATION}|[.!](?= |$))+`);
const TRAILING = new RegExp(`(?:${PUNCTUATION}| (?:at|from)(?= ))+$`, 'i');
const TO_BE_CONFIRMED = /(?:^|[ ([])(?:tbc|tba|tbd)[)\]]?(?= |$)/i;

const trimPunctuation = (text: string): string => text.replace(LEADING, '').replace(TRAILING, '');

/** In "Set 1 - 8pm" the first number belongs to the name, and in "Support 8 - 8:45" it starts a range. */
function numberOfName(words: string, found: string): string {
  const number = words && NUMBER_THEN_DASH.exec(found)?.[0];
  if (!number) return '';
  const { start, end } = parseRange(found) ?? {};
  const isShort =
    start &&
    end &&
    endAfter(start.minutes, { ...end, clock: 'bare' }) - start.minutes <= LONGEST_LIKELY_MINUTES;
  return isShort && !OFTEN_NUMBERED.test(words) ? '' : number;
}

function timedLinesIn(line: string): (TimedLine & { atEdge: boolean })[] {
  // 312-555-0142 would run from 3:12 to 5:55, and "10.00 each" would start at ten.
  const masked = line.replace(NOT_A_TIME, (number) => '#'.repeat(number.length));
  return [...masked.matchAll(TIME_IN_LINE)].slice(0, NUMBERS_TRIED).flatMap((match) => {
    const [, edge = '', found = ''] = match;
    const from = match.index + edge.length;
    const name = numberOfName(trimPunctuation(line.slice(0, from)), found);
    const text = found.slice(name.length);
    const range = parseRange(text);
    if (!range) return [];

    const bracketed = /[([]/.test(edge) && /[)\]]/.test(line.charAt(from + found.length));
    const before = trimPunctuation(line.slice(0, bracketed ? from - 1 : from + name.length));
    const after = trimPunctuation(line.slice(from + found.length + Number(bracketed)));
    const rest = singleSpaced(`${before} ${after}`);
    const announced = /(?:\bat|@) ?$/i.test(line.slice(0, from));
    return { range, rest, onlyDigits: /^\d+$/.test(text) && !announced, atEdge: !before || !after };
  });
}

/** Finds the time in a line that has its label before or after. `2 Chainz 9pm` is at nine. */
export function splitLine(text: string): TimedLine | null {
  const found = timedLinesIn(singleSpaced(text.replace(DOT_LEADER, ' ')));
  return (
    found.find(({ onlyDigits, atEdge }) => !onlyDigits && atEdge) ??
    found.find(({ onlyDigits }) => !onlyDigits) ??
    found.find(({ atEdge }) => atEdge) ??
    null
  );
}

/** Takes a TBC, TBA or TBD out of a label. */
export function splitTbc(text: string): { label: string; tbc: boolean } {
  const label = trimPunctuation(text.replace(TO_BE_CONFIRMED, ''));
  return label && TO_BE_CONFIRMED.test(text) ? { label, tbc: true } : { label: text, tbc: false };
}

interface QuickEntry {
  label: string;
  stage: string | null;
  tbc: boolean;
}

type QuickEntryReading = (Exclude<TimeReading, Unreadable> & QuickEntry) | Unreadable;

/** Reads `8p-8:45 Support`, `Doors 7` or `9:15 Headliner @ Main TBC`. */
export function readQuickEntry(text: string, context: TimeContext = {}): QuickEntryReading {
  const line = splitLine(text);
  if (!line) return { kind: 'unreadable', message: 'Add a time, as in “8p-8:45 Support”' };
  if (!line.rest) return { kind: 'unreadable', message: 'Add a name, as in “8p-8:45 Support”' };

  const { label: placed, tbc } = splitTbc(line.rest);
  const [, label = placed, stage = null] = /^(.+) @ ?(.+)$/.exec(placed) ?? [];
  return { ...readRange(line.range, context), label, stage, tbc };
}
