import { invalid } from '@crew/core/refusal';
import type { Tab, SourceRow } from '@crew/core/tables/source';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import { refuseTooManyRows } from './limits';

const SAMPLE_LENGTH = 2_000;
const OTHER_FORMAT = /^(?:%PDF|\{\\rtf|BEGIN:VCALENDAR)/;
const HAS_A_TIME = /\d[:.h]\d|\d ?[ap]|\d{4}/i;

/** A PDF, a picture or an old workbook would otherwise come back as hundreds of unreadable lines. */
function refuseIfNotText(text: string): void {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const controlCharacters = sample.replace(/[\s -\uffff]/g, '').length;
  if (OTHER_FORMAT.test(sample) || controlCharacters > 5 + sample.length / 50) {
    throw invalid(
      'That file is not plain text, CSV, .xlsx, PDF or .ics. Save it as one of those, or paste its text',
    );
  }
}

/** A file in one of the older encodings does not say which, and a guess would misspell names. */
function refuseIfGarbled(lines: string[]): void {
  const index = lines.findIndex((line) => line.includes('\ufffd'));
  if (index < 0) return;
  throw invalid(
    `Line ${index + 1} is in an older encoding than UTF-8, so some letters cannot be read. Save the file as “CSV UTF-8” or .xlsx, or paste its text`,
  );
}

function rowsOf(lines: string[], rowMark: RegExp): SourceRow[] {
  // Titles and comments above a table have no separators, and would mislead the guess.
  const marked = lines.filter((line) => rowMark.test(line) && !line.startsWith('#'));
  const { delimiter } = Papa.parse(marked.join('\n'), { preview: 10, newline: '\n' }).meta;
  const parse = (text: string): Papa.ParseResult<string[]> => Papa.parse(text, { delimiter, newline: '\n' });
  const whole = parse(lines.join('\n'));
  // A quote that someone opened and never closed would swallow the rows below it.
  const data = whole.errors.length > 0 ? lines.map((line) => parse(line).data[0] ?? []) : whole.data;
  let next = 1;
  return data.map((cells) => {
    const line = next;
    next += cells.join('').split('\n').length;
    return { line, cells };
  });
}

/** `rowMark` is what the rows of its table have, and the titles above them do not. */
export function contentsOfText(bytes: Uint8Array, rowMark: RegExp = HAS_A_TIME): Tab {
  const text = legacyHookDecode(bytes);
  refuseIfNotText(text);
  const lines = text.trimEnd().split(/\r\n|[\r\n\u2028]/);
  refuseTooManyRows(lines.length);
  refuseIfGarbled(lines);
  return { lines, rows: rowsOf(lines, rowMark) };
}
