import { parseRange, RANGE_JOINER, singleSpaced, TIME_PATTERN, type WrittenRange } from './notation';
import { readRange, TYPED_LIMIT, type TimeContext, type TimeReading, type Unreadable } from './read';
import { endAfter } from './readings';
import { withShortZoneNames, WORDLIKE_NAMES, ZONE_PATTERN } from './zones';

export interface TimedLine {
  range: WrittenRange;
  /** The line without its time. */
  rest: string;
  /** What `rest` has from after the time. */
  after: string;
  /** The time is only digits, such as `8` or `2000`, so it may be a count or part of a name. */
  onlyDigits: boolean;
}

const NUMBERS_TRIED = 8;
const EDGE = String.raw`\s,;|@=()\[\]*_~>\u2010-\u2015-`;
const TIME_IN_LINE = new RegExp(
  `(^|[${EDGE}]|(?:^|\\D):)(${TIME_PATTERN}(?:${RANGE_JOINER}${TIME_PATTERN})?)(?=$|[:${EDGE}]|[.!](?: |$))(?!:\\d)`,
  'gi',
);
const NUMBER_THEN_DASH = /^\d+ [-\u2010-\u2015] /;
const OFTEN_NUMBERED =
  /\b(?:act|band|bus|day|dj|group|heat|panel|part|room|round|session|set|stage|talk|truck)$/i;
const LONGEST_LIKELY_MINUTES = 4 * 60;
const PHONE_NUMBER = /(?:\(\d{3}\) ?|\b\d{3}[ .-])\d{3}[.-]\d{4}\b|\+\d{1,3}(?:[ .-]?\(?\d{2,4}\)?){3,5}/;
// "900-1030" may be a range, which "555-0100" and "867-5309" are not.
const LOCAL_NUMBER = /\b(?!\d[0-5][05]-1[0-7][0-5][05]\b)\d{3}-\d{4}\b/;
const PRICE =
  /\b\d+\.\d\d ?(?:(?:each|per|pp|EUR|USD|GBP)\b|[\u20ac\u00a3$](?! ?\d))|[\u20ac\u00a3$] \d+\.\d\d/;
const NOT_A_TIME = new RegExp(`${PHONE_NUMBER.source}|${LOCAL_NUMBER.source}|${PRICE.source}`, 'g');
const DOT_LEADER = /\.{2,}|…+/g;
// Escaped, since one raw bullet would double the size of the web app's script in memory.
const PUNCTUATION = String.raw`[ ,;:|@=*_~>\u2022\u00b7\u2010-\u2015-]`;
const LEADING = new RegExp(`^(?:${PUNCTUATION}|[.!](?= |$))+`);
const IS_PUNCTUATION = new RegExp(PUNCTUATION);
const LEADS_TO_TIME = / (?:at|from) $/i;
const STARTS_WITH_ZONE = new RegExp(`^${ZONE_PATTERN}`, 'i');
const TO_BE_CONFIRMED = /(?:^|[ ([])(?:tbc|tba|tbd)[)\]]?(?= |$)/i;

// A loop, since a pattern that ends in `+$` starts again at every dash of a long run.
function trimPunctuation(written: string): string {
  const text = written.replace(LEADING, '');
  let end = text.length;
  while (end > 0 && IS_PUNCTUATION.test(text.charAt(end - 1))) {
    const word = text.charAt(end - 1) === ' ' && LEADS_TO_TIME.exec(text.slice(Math.max(0, end - 6), end));
    end -= word ? word[0].length - 1 : 1;
  }
  return text.slice(0, end);
}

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
  const matches: RegExpExecArray[] = [];
  for (const match of masked.matchAll(TIME_IN_LINE)) if (matches.push(match) === NUMBERS_TRIED) break;
  return matches.flatMap((match) => {
    const [, edge = '', found = ''] = match;
    const from = match.index + edge.length;
    const name = numberOfName(trimPunctuation(line.slice(0, from)), found);
    const text = found.slice(name.length);
    const range = parseRange(text);
    if (!range) return [];

    const bracketed = /[([]/.test(edge) && /[)\]]/.test(line.charAt(from + found.length));
    const before = trimPunctuation(line.slice(0, bracketed ? from - 1 : from + name.length));
    const after = trimPunctuation(line.slice(from + found.length + Number(bracketed)));
    const rest = `${before} ${after}`.trim();
    const followsAt = /(?:\bat|@) ?$/i.test(line.slice(Math.max(0, from - 4), from));
    return { range, rest, after, onlyDigits: /^\d+$/.test(text) && !followsAt, atEdge: !before || !after };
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
  /** The zone that the time was typed in, if it named one. */
  zoneName: string | undefined;
}

type QuickEntryReading = (Exclude<TimeReading, Unreadable> & QuickEntry) | Unreadable;

/**
 * Takes the zone out of "7pm ET Stream". "Mt. Joy" is an act, and the "et" of "19h et plus" is French.
 * A name that is also a word counts only where its capitals stand out.
 */
function splitZone({ range, rest, after }: TimedLine): { words: string; zoneName?: string } {
  const [found = '', name = ''] = STARTS_WITH_ZONE.exec(after) ?? [];
  const isZone = WORDLIKE_NAMES.has(name.toUpperCase())
    ? WORDLIKE_NAMES.has(name) && rest !== rest.toUpperCase()
    : name === name.toUpperCase() || (name === name.toLowerCase() && (range.end ?? range.start).clock === 12);
  if (!found || !isZone || /^[.'’]\s?\w/.test(after.slice(found.length))) return { words: rest };
  const before = rest.slice(0, rest.length - after.length);
  const words = trimPunctuation(singleSpaced(`${before} ${after.slice(found.length)}`));
  return { words, zoneName: name.toUpperCase() };
}

/** Reads `8p-8:45 Support`, `Doors 7`, `7pm ET Stream` or `9:15 Headliner @ Main TBC`. */
export function readQuickEntry(text: string, context: TimeContext = {}): QuickEntryReading {
  if (text.length > TYPED_LIMIT) {
    return { kind: 'unreadable', message: `A line can be at most ${TYPED_LIMIT} characters` };
  }
  const line = splitLine(withShortZoneNames(singleSpaced(text)));
  if (!line) return { kind: 'unreadable', message: 'Add a time, as in “8p-8:45 Support”' };
  const { words, zoneName } = splitZone(line);
  if (!words) return { kind: 'unreadable', message: 'Add a name, as in “8p-8:45 Support”' };

  const reading = readRange(line.range, context, zoneName);
  if (reading.kind === 'unreadable') return reading;
  const { label: placed, tbc } = splitTbc(words);
  const [, label = placed, stage = null] = /^(.+) @ ?(.+)$/.exec(placed) ?? [];
  return { ...reading, label, stage, tbc, zoneName };
}
