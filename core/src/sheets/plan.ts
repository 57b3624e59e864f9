import { changedFields, type Timed } from '../schedule/items';
import type { ItemFields, ItemInput, ScheduleItem } from '../schedule/schemas';
import { clockTimeOf, type ClockTime, type ShowDay } from '../time/clock';
import { addMinutes } from '../time/instants';
import type { TimeSettler } from '../time/settle';
import { matchRows } from './match';
import type { DayRow } from './schemas';

/** A row's instants on a day. A time that `current` already has needs no settling. */
export function timesOfRow(
  row: DayRow,
  key: string,
  day: ShowDay,
  settler: TimeSettler,
  current?: Timed,
): Timed {
  const instantOf = (
    clock: ClockTime,
    part: string,
    name: string,
    known?: string | null,
    after?: string,
  ): string =>
    known && clockTimeOf(known, day) === clock
      ? known
      : settler.instantOf({ key: `${key}:${part}`, name, clock, day, startsAt: after });
  const { label, start, end } = row;
  const startsAt = instantOf(start, 'start', label, current?.startsAt);
  if (typeof end !== 'number' || end <= start) return { startsAt, endsAt: null };
  const endsAt = instantOf(end, 'end', `End of ${label}`, current?.endsAt, startsAt);
  // A start that was settled past a clock change can overtake its end; the length is then what is kept.
  return { startsAt, endsAt: endsAt > startsAt ? endsAt : addMinutes(startsAt, end - start) };
}

export type RowOutcome =
  | { kind: 'add'; input: ItemInput }
  | { kind: 'move' | 'edit' | 'keep'; item: ScheduleItem; edit: Partial<ItemFields> };

export interface RowsPlan {
  /** One for each row, in order. */
  outcomes: RowOutcome[];
  /** The items that no row revises. */
  unmatched: ScheduleItem[];
}

/** What applying a sheet or template would do. What a row leaves blank, the item keeps. */
export function planRows(
  rows: readonly DayRow[],
  items: readonly ScheduleItem[],
  show: ShowDay & { id: string },
  settler: TimeSettler,
): RowsPlan {
  const matches = matchRows(rows, items, show);
  const outcomes = rows.map((row, index): RowOutcome => {
    const { label, stage, note, tbc, locked } = row;
    const item = matches[index];
    const { startsAt, endsAt } = timesOfRow(row, `${show.id}:${index}`, show, settler, item);
    if (!item) return { kind: 'add', input: { label, startsAt, endsAt, stage, note, tbc, locked } };

    const edit = {
      startsAt,
      endsAt: endsAt ?? undefined,
      stage: item.stage ?? stage,
      note: note ?? undefined,
      tbc,
      locked: locked || undefined,
    };
    const changed = changedFields(item, edit);
    if (changed.length === 0) return { kind: 'keep', item, edit };
    return { kind: changed.includes('startsAt') ? 'move' : 'edit', item, edit };
  });
  const matched = new Set(matches);
  return { outcomes, unmatched: items.filter((item) => !matched.has(item)) };
}
