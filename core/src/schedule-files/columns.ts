import {
  fieldsNamedBy,
  mostly,
  positionOf,
  proposeColumns,
  valuesByPosition,
  type Field,
  type Table,
} from '../tables/columns';
import type { Column, ColumnChoice } from '../tables/schemas';
import type { SourceRow } from '../tables/source';
import { parseRange, type WrittenRange } from '../typed-time/notation';
import { endAfter } from '../typed-time/readings';
import { findDate, type DateContext } from './dates';
import { parseDuration } from './entries';
import type { DayField } from './schemas';
import { STAGE_HEADING } from './stages';

const TIME_CELL_LIMIT = 80;
const ROWS_COMPARED = 200;

// Where two columns could play a part, the one whose heading comes first here does.
const HEADINGS: Record<DayField, string> = {
  start:
    'start,starts,begin,begins,from,on stage,on,time,times,set time,set,set times,call time,show time,showtime,slot,when,debut,heure,horaire,beginn,von,zeit,uhrzeit,inicio,hora',
  end: 'end,ends,finish,stop,until,to,off stage,off,fin,ende,bis',
  duration: 'duration,length,dur,mins,minutes,set length,duration min,duree,dauer,duracion',
  date: 'date,start date,date start,show date,event date,day,jour,datum,tag,fecha,dia',
  label:
    'item,label,title,subject,activity,event,artist,artists,act,acts,band,bands,performer,session,session title,what,task,activite,titre,artiste,programmpunkt,programm,actividad,name,description',
  stage: 'stage,location,place,room,room location,area,where,scene,lieu,salle,buhne,ort,escenario,lugar',
  note: 'notes,note,comments,comment,remarks,details,info,description,remarques,commentaires,bemerkung,notizen,notas',
};
const NAMED: Field<DayField>[] = (Object.keys(HEADINGS) as DayField[]).map((name) => ({
  name,
  headings: HEADINGS[name].split(','),
  repeats: name === 'note',
}));
/** Columns that another program keeps for itself. */
const BOOKKEEPING = /^(?:#|no\.?|ref|cue|uid|slug|colou?r|warning.*|timer.*|.*(?:\b|_)(?:id|url))$/i;

export type DayTable = Table<DayField>;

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

export function isHeader(row: SourceRow): boolean {
  if (row.cells.filter(Boolean).length < 2) return false;
  const named = fieldsNamedBy(row, NAMED).filter((name) => name !== 'note');
  return named.includes('start') || (named.includes('label') && named.length > 1);
}

/** Another column that could as well have the field that this one has. */
export function rivalOf(
  { columns }: DayTable,
  { field, heading, basis }: Column<DayField>,
): Column | undefined {
  if (basis === 'contents') {
    const likely = field === 'label' ? ['note', 'stage'] : ['end', 'duration'];
    return columns.find((other) => other.field && likely.includes(other.field));
  }
  const others = columns.filter(({ basis }) => basis === 'none' || basis === 'contents');
  if (/^(?:name|description)$/i.test(heading)) return others.find(({ basis }) => basis === 'contents');
  return others.find((other) =>
    fieldsNamedBy({ line: 0, cells: [other.heading] }, NAMED).some((name) => name === field),
  );
}

/** Where a second table starts beside the first, or -1. */
export function secondTableAt({ columns }: DayTable): number {
  const start = columns.find(({ field }) => field === 'start');
  const isRepeat = ({ heading, position }: Column): boolean =>
    Boolean(heading) && heading === start?.heading && position > start.position;
  return columns.find(isRepeat)?.position ?? -1;
}

const isNumber = (value: string): boolean => /^[\d.]+$/.test(value) && !/\.\d\d$/.test(value);
const isDuration = (value: string): boolean =>
  /^0?0:|m(?:in)?s?$/i.test(value) && parseDuration(value) !== null;

/** Finds by their contents the fields that no heading and no choice has settled. */
class Guesser {
  private readonly values: string[][];

  constructor(
    private readonly table: DayTable,
    private readonly dates: DateContext,
  ) {
    this.values = valuesByPosition(table.body.filter(({ cells }) => cells.filter(Boolean).length > 1));
  }

  private valuesOf = ({ position }: Column): string[] => this.values[position] ?? [];
  private has = (name: DayField): boolean => positionOf(this.table.columns, name) >= 0;
  private isDate = (value: string): boolean =>
    value.length < TIME_CELL_LIMIT && findDate(value, this.dates)?.rest === '';

  private open(test: (value: string) => unknown): Column<DayField>[] {
    const beside = secondTableAt(this.table);
    return this.table.columns.filter((column) => {
      const isFree = column.basis === 'none' && (beside < 0 || column.position < beside);
      return isFree && !BOOKKEEPING.test(column.heading) && mostly(this.valuesOf(column), test);
    });
  }

  private give(column: Column<DayField> | undefined, field: DayField): void {
    if (column && (field === 'note' || !this.has(field))) Object.assign(column, { field, basis: 'contents' });
  }

  private totalLength(from: Column, to: Column): number {
    return this.table.body.slice(0, ROWS_COMPARED).reduce((sum, { cells }) => {
      const [start, end] = [from, to].map(
        ({ position }) => parseTimeCell(cells[position] ?? '', this.dates)?.range.start,
      );
      return sum + (start && end ? endAfter(start.minutes, end) - start.minutes : 0);
    }, 0);
  }

  /** Of two columns of times, the start is the one that makes the items shortest. */
  times(): void {
    if (this.has('start') && this.table.header) return;
    const timed = this.open((value) => parseTimeCell(value, this.dates));
    const written = timed.filter((column) => !mostly(this.valuesOf(column), isNumber));
    const found = written.length > 0 ? written : timed;
    const [first, ...later] = this.has('start') ? [undefined, ...written] : found;
    const duration = this.open(isDuration).find((column) => column !== first);
    const second = later.find((column) => column !== duration);
    const isReversed = first && second && this.totalLength(second, first) < this.totalLength(first, second);
    this.give(isReversed ? second : first, 'start');
    this.give(isReversed ? first : second, 'end');
    this.give(duration, 'duration');
    this.give(this.open(this.isDate)[0], 'date');
  }

  /** A festival's grid has a column of acts under the name of each stage. */
  grid(choices: readonly ColumnChoice[]): void {
    const { columns } = this.table;
    const others = columns.filter(
      ({ field, heading }) => heading && [null, 'stage', 'label'].includes(field),
    );
    const isGrid =
      !others.some(
        ({ field, basis, heading }) =>
          (field === 'label' && basis === 'heading') || /^(?:stage|room)$/i.test(heading),
      ) && others.filter(({ heading }) => STAGE_HEADING.test(heading)).length > 1;
    if (!isGrid) return;
    for (const column of others) {
      const chosen = choices.find(({ position }) => position === column.position);
      if (!chosen || chosen.field === 'label')
        Object.assign(column, { field: 'label', basis: chosen ? 'chosen' : 'heading' });
    }
  }

  /** The label is the text that varies most, a stage is text whose every value comes back, and the rest are notes. */
  words(): void {
    const isText = (value: string): boolean =>
      !isNumber(value) &&
      !parseTimeCell(value, this.dates) &&
      !this.isDate(value) &&
      !/^(?:\d[\d./-]+|true|false)$/i.test(value);
    const variety = (column: Column): number => new Set(this.valuesOf(column)).size;
    const texts = (): Column<DayField>[] => this.open(isText).sort((a, b) => variety(b) - variety(a));
    const recurs = (column: Column): boolean =>
      variety(column) > 1 &&
      this.valuesOf(column).every((value, _, all) => all.indexOf(value) !== all.lastIndexOf(value));
    if (!this.table.header || !this.has('label')) {
      this.give(texts()[0], 'label');
      if (!this.table.header) this.give(texts().find(recurs), 'stage');
    }
    const isClockTime = (value: string): boolean =>
      !isNumber(value) && !isDuration(value) && !this.isDate(value);
    const isWorthKeeping = (value: string): boolean =>
      isText(value) || (isClockTime(value) && parseTimeCell(value, this.dates) !== null);
    for (const column of this.open(isWorthKeeping)) this.give(column, 'note');
  }
}

/** The columns of a day's table: as chosen, else by their headings, else by what they hold. */
export function dayTableOf(
  header: SourceRow | null,
  body: SourceRow[],
  dates: DateContext,
  choices: readonly ColumnChoice[] = [],
): DayTable {
  const holdsTimes = (cell: string): boolean => !/^\d\d?$/.test(cell) && parseTimeCell(cell, dates) !== null;
  const fields = NAMED.map((field) =>
    header && field.name === 'start' ? { ...field, holds: holdsTimes } : field,
  );
  const table = proposeColumns(header, body, fields, choices);
  const guesser = new Guesser(table, dates);
  guesser.times();
  guesser.grid(choices);
  guesser.words();
  return table;
}
