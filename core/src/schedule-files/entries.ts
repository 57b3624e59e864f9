import type { ColumnChoice } from '../tables/schemas';
import type { WrittenRange } from '../typed-time/notation';
import type { DayRow, Guess, HalfDay, LineChoice, Problem } from './schemas';

const QUOTE_LIMIT = 80;

/** A guess with the other reading, where that does not follow from its kind alone. */
export interface ReadGuess extends Guess {
  instead?:
    | { is: 'name'; name: string; line: number; replacesLine: number }
    | { is: 'time'; range: WrittenRange; name: string }
    | { is: 'column'; name: string; choice: ColumnChoice }
    | { is: 'no-end' | 'no-item' };
}

/** An item as the file gives it, before its times are placed in the day. */
export interface Entry {
  line: number;
  /** The line or row, for quoting. */
  text: string;
  label: string;
  stage: string | null;
  note: string | null;
  /** Null when there is only a duration. */
  range: WrittenRange | null;
  /** Written as in `11 Curfew`, which follows the day's order even on a 24-hour clock. */
  loneHour?: true;
  duration: number | null;
  dated: { date: string; by: 'time' | 'column' | 'heading' } | null;
  /** The date written with the end, if any. */
  endDate: string | null;
  /** Its title is its stage, whose times start afresh. */
  hasStageTitle?: boolean;
  /** Its start is a spreadsheet's time cell. */
  typed?: boolean;
  /** It has no AM or PM, and other times show that the sheet is on the 24-hour clock. */
  wasBare?: boolean;
  /** The other lines that gave it its name or a note. */
  otherLines: number[];
  /** The nearest title above it. */
  title: Title | null;
  /** The line of that title or of its table's headings, whichever is nearer. */
  block: number;
  guesses: ReadGuess[];
  /** The half of the day that a heading such as `Friday evening` puts it in. */
  half: HalfDay | null;
  /** Set when a person has said that the line is an item, and perhaps when it is. */
  choice?: LineChoice;
}

export interface ReadRow {
  row: DayRow;
  entry: Entry;
  guesses: ReadGuess[];
}

export interface Title {
  line: number;
  text: string;
  /** Another stage is named just above it, with no item between them. */
  hasRival?: boolean;
}

export function problemAt({ line, text }: Pick<Entry, 'line' | 'text'>, reason: string): Problem {
  const letters = [...text.slice(0, 2 * QUOTE_LIMIT)];
  const quoted = letters.length > QUOTE_LIMIT ? `${letters.slice(0, QUOTE_LIMIT).join('')}…` : text;
  return { line, message: `“${quoted}” ${reason}` };
}

export function hasWords(text: string): boolean {
  return /[a-z\d\u00c0-\u1fff\u3040-\ud7ff]/i.test(text);
}

/** `0:45`, `45`, `45 min`, `1h30` or `1.5 hours`, in minutes. */
export function parseDuration(text: string): number | null {
  const clock = /^(\d{1,2}):([0-5]\d)(?::([0-5]\d(?:\.\d+)?))?$/.exec(text);
  const units =
    /^(?:(\d{1,2}(?:[.,]\d+)?) ?h(?:rs?|ours?)? ?)?(?:(\d{1,4}) ?(?:m|mins?|minutes?|')?)?$/i.exec(text);
  const [, hours = '0', minutes = '0', seconds = '0'] = clock ?? units ?? [];
  return Math.round(Number(hours.replace(',', '.')) * 60 + Number(minutes) + Number(seconds) / 60) || null;
}
