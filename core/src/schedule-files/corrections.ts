import { sameValue } from '../edits';
import { NAME_LIMIT } from '../fields';
import type { ColumnChoice } from '../tables/schemas';
import { DAY_TURNS_AT } from '../time/clock';
import { DAY_MINUTES } from '../time/dates';
import { formatMarkedClock, type HourCycle } from '../time/format';
import { HALF_DAY } from '../typed-time/notation';
import { endAfter, onShowDay, possibleStarts } from '../typed-time/readings';
import type { ReadGuess } from './entries';
import type { Review, ReviewedDetail } from './review';
import type { DayRow, HalfDay, LineChoice } from './schemas';
import { clipped } from './source';

export type ItemCorrection = Partial<DayRow> & { leftOut?: boolean };

interface LineCorrection {
  /** The reader takes this into account. The rest is laid over what it makes of the line. */
  choice?: Omit<LineChoice, 'line'>;
  /** By an item's place on its line. */
  items?: Record<number, ItemCorrection>;
  detail?: Partial<ReviewedDetail>;
}

/** All that a person has changed in a preview. It is kept by line, so it holds when the tab is read again. */
export interface Corrections {
  tab: number;
  assume?: HalfDay;
  columns?: ColumnChoice[];
  lines: Record<number, LineCorrection>;
  added: DayRow[];
  /** The existing items that are ticked for removal. */
  removeIds: string[];
}

export const noCorrections = (tab: number): Corrections => ({ tab, lines: {}, added: [], removeIds: [] });

export function hasEdits({ lines, added }: Corrections): boolean {
  return Object.keys(lines).length + added.length > 0;
}

export function withLine(corrections: Corrections, line: number, patch: LineCorrection): Corrections {
  return {
    ...corrections,
    lines: { ...corrections.lines, [line]: { ...corrections.lines[line], ...patch } },
  };
}

export function withItem(
  corrections: Corrections,
  line: number,
  position: number,
  patch: ItemCorrection,
): Corrections {
  const items = corrections.lines[line]?.items;
  return withLine(corrections, line, { items: { ...items, [position]: { ...items?.[position], ...patch } } });
}

export function withLineAsRead(corrections: Corrections, line: number): Corrections {
  const others = Object.entries(corrections.lines).filter(([each]) => Number(each) !== line);
  return { ...corrections, lines: Object.fromEntries(others) };
}

/** For a sheet that still has its old date, or another show's. */
export function withOtherDayTaken({ corrections, lines }: Review): Corrections {
  return lines
    .filter(({ otherDay }) => otherDay)
    .reduce((all, { line }) => withLine(all, line, { choice: { role: 'item' } }), corrections);
}

/** What an edit changed. A row's start and end go together, so that a later reading cannot part them. */
export function correctionBetween(row: DayRow, edited: DayRow): ItemCorrection {
  const patch: ItemCorrection = Object.fromEntries(
    Object.entries(edited).filter(
      ([field, value]) => !sameValue(value ?? null, row[field as keyof DayRow] ?? null),
    ),
  );
  return 'start' in patch || 'end' in patch ? { ...patch, start: edited.start, end: edited.end } : patch;
}

/** The other way to read what was guessed, to be taken in one tap. */
export interface Alternative {
  label: string;
  patch: ItemCorrection;
}

const QUOTED_LETTERS = 14;

export const offerOf = (name: string): string => `Use “${clipped(name, QUOTED_LETTERS)}”`;

function alternativeOf(
  instead: NonNullable<ReadGuess['instead']>,
  row: DayRow,
  cycle: HourCycle,
): Alternative | null {
  switch (instead.is) {
    case 'name':
      return {
        label: offerOf(instead.name),
        patch: { label: clipped(instead.name, NAME_LIMIT) },
      };
    case 'time': {
      const { range, name } = instead;
      const distance = (start: number): number => Math.abs(start - row.start);
      const [start = row.start] = possibleStarts(range)
        .map(onShowDay)
        .sort((a, b) => distance(a) - distance(b));
      const end = range.end ? endAfter(start, range.end) : null;
      return {
        label: `Use ${formatMarkedClock(start, cycle)}`,
        patch: { start, end, label: clipped(name || row.label, NAME_LIMIT) },
      };
    }
    case 'no-end':
      return { label: 'No end', patch: { start: row.start, end: null } };
    case 'no-item':
      return { label: 'Leave out', patch: { leftOut: true } };
    // Another column changes every row, so it is no patch of this one.
    case 'column':
      return null;
  }
}

export function alternativeTo(
  { about, instead }: ReadGuess,
  row: DayRow,
  cycle: HourCycle,
): Alternative | null {
  if (instead) return alternativeOf(instead, row, cycle);
  const { start, end } = row;
  if (about === 'stage') return { label: 'No stage', patch: { stage: null } };
  if (about !== 'half' && about !== 'day') return null;
  const step = about === 'half' ? HALF_DAY : DAY_MINUTES;
  const earliest = about === 'half' ? DAY_TURNS_AT : 0;
  const shift = start - step >= earliest ? -step : step;
  const time = formatMarkedClock(start + shift, cycle);
  return {
    label: about === 'day' && shift < 0 ? `Use ${time} that morning` : `Use ${time}`,
    patch: { start: start + shift, end: typeof end === 'number' ? end + shift : null },
  };
}
