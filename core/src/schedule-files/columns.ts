import type { SourceRow } from '../tables/source';
import { fold } from '../fold';
import { splitLine } from '../typed-time/line';
import { parseRange, type WrittenRange } from '../typed-time/notation';
import { endAfter } from '../typed-time/readings';
import { findDate, type DateContext } from './dates';
import { parseDuration } from './entries';

const TIME_CELL_LIMIT = 80;

// Where two columns could play a part, the one whose heading comes first here does.
const HEADINGS = {
  start:
    'start,starts,begin,begins,from,on stage,on,time,times,set,set times,slot,when,debut,heure,horaire,beginn,von,zeit,uhrzeit,inicio,hora',
  end: 'end,ends,finish,stop,until,to,off stage,off,fin,ende,bis',
  duration: 'duration,length,dur,mins,minutes,set length,duree,dauer,duracion',
  date: 'date,start date,show date,event date,day,jour,datum,tag,fecha,dia',
  label:
    'item,label,title,subject,name,activity,event,artist,act,band,performer,session,what,task,description,activite,titre,artiste,programmpunkt,programm,actividad',
  stage: 'stage,location,place,room,area,where,scene,lieu,salle,buhne,ort,escenario,lugar',
  note: 'notes,note,comments,comment,remarks,details,info,description,remarques,commentaires,bemerkung,notizen,notas',
};
type Part = keyof typeof HEADINGS;
const START_HEADINGS = new Set(HEADINGS.start.split(','));

/** The position of each part's column. */
export type Columns = Partial<Record<Part, number>>;

interface TimeCell {
  range: WrittenRange;
  date: string | null;
  tbc: boolean;
}

export function parseTimeCell(cell: string, dates: DateContext): TimeCell | null {
  if (cell.length > TIME_CELL_LIMIT) return null;
  const text = cell.replace(/ \(?(?:tbc|tba|tbd)\)?$/i, '');
  const dated = parseRange(text) ? null : findDate(text, dates);
  const range = parseRange(dated ? dated.rest.replace(/^(?:,|at) /i, '') : text);
  return range && { range, date: dated?.date ?? null, tbc: text !== cell };
}

/** "# Start time (local)" and "start_time" are both "start". */
function headingOf(cell: string): string {
  const words = fold(cell.slice(0, TIME_CELL_LIMIT))
    .replace(/\(.*\)|[^a-z]+/g, ' ')
    .trim();
  return words.replace(/^heure de | ?(?:time|name|at)$/g, '') || words;
}

/** The columns that a row names, if it is a row of headings. */
export function columnsNamedBy({ cells }: SourceRow): Columns | null {
  if (cells.some((cell) => /^\d/.test(cell) && parseRange(cell))) return null;
  const headings = cells.map(headingOf);
  if (!headings.some((heading) => START_HEADINGS.has(heading))) return null;
  const columns: Columns = {};
  for (const [part, names] of Object.entries(HEADINGS) as [Part, string][]) {
    const free = (heading: string, index: number, name: string): boolean =>
      heading === name && !Object.values(columns).includes(index);
    const positions = names
      .split(',')
      .map((name) => headings.findIndex((heading, index) => free(heading, index, name)));
    const position = positions.find((index) => index >= 0);
    if (position !== undefined) columns[part] = position;
  }
  return cells.filter(Boolean).length > 1 ? columns : null;
}

/** Whether a row of headings names its start again, as two tables side by side do. */
export function repeatsStart({ cells }: SourceRow, { start = 0 }: Columns): boolean {
  return cells.lastIndexOf(cells[start] ?? '') > start;
}

interface Column {
  index: number;
  /** Without the blank ones. */
  values: string[];
}

function columnsOf(rows: SourceRow[]): Column[] {
  const columns = new Map<number, Column>();
  for (const { cells } of rows) {
    cells.forEach((cell, index) => {
      if (!cell) return;
      const column = columns.get(index) ?? { index, values: [] };
      column.values.push(cell);
      columns.set(index, column);
    });
  }
  return [...columns.values()].sort((a, b) => a.index - b.index);
}

const mostly = ({ values }: Column, test: (value: string) => unknown): boolean =>
  values.filter(test).length * 2 > values.length;
const isNumber = (value: string): boolean => /^[\d.]+$/.test(value) && !/\.\d\d$/.test(value);
const isDuration = (value: string): boolean =>
  /^0?0:|m(?:in)?s?$/i.test(value) && parseDuration(value) !== null;
const variety = ({ values }: Column): number => new Set(values).size;

/** The label is the text that varies most, and a stage is text whose every value comes back. */
export function withTextColumns(known: Columns, rows: SourceRow[], dates: DateContext): Columns {
  if (known.label !== undefined) return known;
  const isText = (value: string): boolean =>
    !isNumber(value) && !parseTimeCell(value, dates) && !/^\d[\d./-]+$/.test(value);
  const [label, ...others] = columnsOf(rows)
    .filter((column) => !Object.values(known).includes(column.index) && mostly(column, isText))
    .sort((a, b) => variety(b) - variety(a) || a.index - b.index);
  const stage = others.find((column) => {
    const { values } = column;
    return (
      variety(column) > 1 && values.every((value) => values.indexOf(value) !== values.lastIndexOf(value))
    );
  });
  const note = others.find((column) => column !== stage);
  return { label: label?.index, stage: stage?.index, note: note?.index, ...known };
}

function totalLength(rows: SourceRow[], from: Column, to: Column, dates: DateContext): number {
  return rows.reduce((sum, { cells }) => {
    const [start, end] = [from, to].map(({ index }) => parseTimeCell(cells[index] ?? '', dates)?.range.start);
    return sum + (start && end ? endAfter(start.minutes, end) - start.minutes : 0);
  }, 0);
}

/** Finds the columns of a file without headings by what they hold. Null when it is not a table. */
export function columnsByContents(allRows: SourceRow[], dates: DateContext): Columns | null {
  const rows = allRows.filter(({ cells }) => cells.filter(Boolean).length > 1);
  const plainLines = allRows.filter(
    ({ cells }) => cells.length === 1 && splitLine(cells[0]?.slice(0, TIME_CELL_LIMIT) ?? ''),
  );
  // A list in which a line or two has a comma is not a table.
  if (plainLines.length > rows.length) return null;
  const columns = columnsOf(rows);
  const timed = columns.filter((column) => mostly(column, (value) => parseTimeCell(value, dates)));
  const written = timed.filter((column) => !mostly(column, isNumber));
  const [first, ...later] = written.length > 0 ? written : timed;
  const duration = columns.find((column) => column !== first && mostly(column, isDuration));
  if (!first || (first.values.length + (duration?.values.length ?? 0)) * 2 <= rows.length) return null;

  const second = later.find((column) => column !== duration);
  const reversed =
    second && totalLength(rows, second, first, dates) < totalLength(rows, first, second, dates);
  const [start, end] = reversed ? [second, first] : [first, second];
  const date = columns.find((column) => mostly(column, (value) => findDate(value, dates)?.rest === ''));
  const times = { start: start.index, end: end?.index, duration: duration?.index, date: date?.index };
  const found = withTextColumns(times, rows, dates);
  return found.label === undefined ? null : found;
}
