import { BY_ENTRY, BY_PERSON, type ExportColumn, type ExportCell } from '@crew/core/timesheets/export-tables';
import { EXPORT_TYPES, exportName } from '@crew/core/timesheets/export-files';
import { addTotals, isCounted } from '@crew/core/timesheets/sheet';
import type { ExportQuery, SheetPerson } from '@crew/core/timesheets/sheet-schemas';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import Papa from 'papaparse';
import type { Actor } from '../../access/actor';
import { inTurns } from '../../in-turns';
import type { SheetToWrite } from '../schedule-files/workbook-writer';
import { runInWorker } from '../schedule-files/workers';

const ROWS_A_TURN = 300;
/** Without it, Excel reads a CSV in the computer's own code page. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa's own pattern misses text of several lines. */
const FORMULA = /^[=+\-@\t\r]/;

const LOOKS = {
  text: { width: 22 },
  hours: { width: 11, format: '0.00' },
  count: { width: 16, format: '0' },
  date: { width: 12, format: 'yyyy-mm-dd' },
  time: { width: 18, format: 'yyyy-mm-dd hh:mm' },
};

async function sheetOf<Row>(name: string, columns: ExportColumn<Row>[], rows: Row[]): Promise<SheetToWrite> {
  const cells: ExportCell[][] = [];
  for await (const some of inTurns(rows, ROWS_A_TURN))
    cells.push(...some.map((row) => columns.map(({ cell }) => cell(row))));
  return { name, columns: columns.map(({ title, holds }) => ({ title, ...LOOKS[holds] })), rows: cells };
}

function byEntry(people: SheetPerson[]): Promise<SheetToWrite> {
  const rows = people.flatMap((person) =>
    person.entries.filter(isCounted).map((entry) => ({ person, entry })),
  );
  return sheetOf('By entry', BY_ENTRY, rows);
}

async function csvOf({ columns, rows }: SheetToWrite): Promise<string> {
  const asText = (cell: ExportCell, index: number): ExportCell =>
    cell instanceof Date
      ? cell.toISOString().replace('T', ' ').slice(0, columns[index]?.format?.length)
      : cell;
  let csv = BYTE_ORDER_MARK;
  for await (const some of inTurns([columns.map(({ title }) => title), ...rows], ROWS_A_TURN))
    csv += `${Papa.unparse(
      some.map((row) => row.map(asText)),
      { escapeFormulae: FORMULA },
    )}\r\n`;
  return csv;
}

async function fileOf(
  { orgId }: Actor,
  { format, by }: ExportQuery,
  people: SheetPerson[],
): Promise<string | Buffer> {
  const rows = people.map((person) => ({ person }));
  // A CSV is for programs, which would take a line of totals for one more person.
  if (format === 'csv')
    return csvOf(await (by === 'entry' ? byEntry(people) : sheetOf('By person', BY_PERSON, rows)));
  const everyone = {
    person: { memberName: 'Total', department: null, local: false, totals: addTotals(people) },
  };
  const sheets = [await byEntry(people), await sheetOf('By person', BY_PERSON, [...rows, everyone])];
  return runInWorker(orgId, 'workbook', by === 'entry' ? sheets : sheets.reverse());
}

export async function sendExport(
  reply: FastifyReply,
  actor: Actor,
  query: ExportQuery,
  people: SheetPerson[],
): Promise<FastifyReply> {
  const file = await fileOf(actor, query, people);
  return reply
    .type(EXPORT_TYPES[query.format])
    .header('content-disposition', contentDisposition(exportName(query)))
    .send(file);
}
