import { invalid, Refusal } from '@crew/core/refusal';
import type { Tab } from '@crew/core/tables/source';
import { MEGABYTE, SCHEDULE_FILE_UNPACKED_LIMIT } from '@crew/core/schedule-files/schemas';
import { DAY_MINUTES, DAY_MS, MINUTE_MS, utcDate } from '@crew/core/time/dates';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { refuseTooManyRows, tooBigToRead } from './limits';

// A cell that holds only a time arrives as a date in 1899, or in 1904 from an old Mac.
const FIRST_REAL_DATE = Date.UTC(1910, 0);

export function isWorkbook(bytes: Uint8Array): boolean {
  return Buffer.from(bytes.subarray(0, 4)).equals(Buffer.from('PK\x03\x04'));
}

/** Reads only the archive's list of contents. The reader never unpacks more than an entry declares. */
function refuseIfTooLarge(bytes: Uint8Array): void {
  let unpacked = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      unpacked += originalSize;
      return false;
    },
  });
  if (unpacked > SCHEDULE_FILE_UNPACKED_LIMIT) {
    const limit = SCHEDULE_FILE_UNPACKED_LIMIT / MEGABYTE;
    throw new Refusal(413, `That workbook unpacks to more than ${limit} MB. Save just the schedule as CSV`);
  }
}

/** The library takes dates as counted from 1904 only for `date1904="1"`, and LibreOffice writes `"true"`. */
function withEpochSpelledOut(bytes: Uint8Array): Uint8Array {
  const path = 'xl/workbook.xml';
  const xml = strFromU8(unzipSync(bytes, { filter: ({ name }) => name === path })[path] ?? new Uint8Array());
  const spelled = xml.replace(/date1904=["']true["']/, 'date1904="1"');
  return spelled === xml ? bytes : zipSync({ ...unzipSync(bytes), [path]: strToU8(spelled) }, { level: 0 });
}

/** Cells can share one long string, and an empty one takes no room in the file. */
function refuseIfTooFull(rows: unknown[][]): void {
  let size = 0;
  for (const row of rows) {
    for (const cell of row) size += 1 + (typeof cell === 'string' ? cell.length : 0);
    if (size > SCHEDULE_FILE_UNPACKED_LIMIT) throw tooBigToRead();
  }
}

function clockText(milliseconds: number): string {
  const minutes = (((milliseconds / MINUTE_MS) % DAY_MINUTES) + DAY_MINUTES) % DAY_MINUTES;
  return [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

// Fractions of a day are inexact, so 10:25:30 can arrive a hair early.
const toMinute = (milliseconds: number): number => Math.round((milliseconds + 10) / MINUTE_MS) * MINUTE_MS;

const isPartOfDay = (cell: unknown): boolean => typeof cell === 'number' && cell > 0 && cell < 1;
const holdsTime = (cell: unknown): boolean => cell instanceof Date || isPartOfDay(cell);

function textOf(cell: unknown, columnHasTimes: boolean): string {
  if (cell instanceof Date) {
    const moment = toMinute(cell.getTime());
    if (moment < FIRST_REAL_DATE) return clockText(moment);
    return columnHasTimes ? `${utcDate(moment)} ${clockText(moment)}` : utcDate(moment);
  }
  if (typeof cell !== 'number') return typeof cell === 'string' ? cell : '';
  if (Number.isInteger(cell)) return String(cell);
  return isPartOfDay(cell) ? clockText(toMinute(cell * DAY_MS)) : cell.toFixed(2);
}

function contentsOf(data: unknown[][]): Tab {
  const isTimed = (cell: unknown): boolean => cell instanceof Date && toMinute(cell.getTime()) % DAY_MS !== 0;
  const timedColumns = new Set(
    data.flatMap((row) => row.flatMap((cell, column) => (isTimed(cell) ? column : []))),
  );
  const rows = data.map((row, index) => ({
    line: index + 1,
    cells: row.map((cell, column) => textOf(cell, timedColumns.has(column))),
    typed: row.flatMap((cell, column) => (holdsTime(cell) ? column : [])),
  }));
  return { rows, lines: rows.map(({ cells }) => cells.join(' ')) };
}

export async function worksheetsOf(bytes: Uint8Array): Promise<Tab[]> {
  try {
    refuseIfTooLarge(bytes);
    const worksheets = await readWorkbook(new Blob([withEpochSpelledOut(bytes) as Uint8Array<ArrayBuffer>]));
    const rows = worksheets.flatMap(({ data }) => data);
    refuseTooManyRows(rows.length);
    refuseIfTooFull(rows);
    return worksheets.map(({ sheet, data }) => ({ ...contentsOf(data), name: sheet }));
  } catch (error) {
    // Whatever the libraries throw here is about the file.
    throw error instanceof Refusal
      ? error
      : invalid('That workbook cannot be read. Save it again as .xlsx or CSV');
  }
}
