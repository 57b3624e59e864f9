import { differingFields } from '../edits';
import { changedFields, pickFields, UNTIMED_FIELDS, untimedFields, type Timed } from '../schedule/items';
import { endDayOf, startDayOf, type ItemZones } from '../schedule/journeys';
import type { ItemFields, ItemInput, ScheduleItem } from '../schedule/schemas';
import { clockTimeOf, type ShowDay } from '../time/clock';
import { addMinutes } from '../time/instants';
import type { TimeSettler } from '../time/settle';
import { offsetMinutes } from '../time/zones';
import { matchRows } from './match';
import type { DayRow } from './schemas';

/** A row's instants on a day. A time that `current` already has needs no settling. */
export function timesOfRow(
  row: DayRow,
  key: string,
  day: ShowDay,
  settler: TimeSettler,
  current?: Timed & ItemZones,
): Timed {
  const { label, start, end } = row;
  // A file names no zones, so it may well give a journey's departure or arrival as the ticket does.
  const asOnTicket =
    current &&
    row.startTimezone === undefined &&
    clockTimeOf(current.startsAt, startDayOf(current, day)) === start;
  const startDay = startDayOf(asOnTicket ? current : row, day);
  const startsAt =
    current && clockTimeOf(current.startsAt, startDay) === start
      ? current.startsAt
      : settler.instantOf({ key: `${key}:start`, name: label, clock: start, day: startDay });
  if (typeof end !== 'number') return { startsAt, endsAt: null };

  const endDay = endDayOf(row, day);
  const endDays = current && row.endTimezone === undefined ? [endDay, endDayOf(current, day)] : [endDay];
  const known = current?.endsAt;
  const isKnown = known && endDays.some((each) => clockTimeOf(known, each) === end);
  if (isKnown && known > startsAt) return { startsAt, endsAt: known };

  const ahead = offsetMinutes(startsAt, endDay.timezone) - offsetMinutes(startsAt, startDay.timezone);
  const length = end - ahead - start;
  if (length <= 0) return { startsAt, endsAt: null };
  const endsAt = isKnown
    ? known
    : settler.instantOf({ key: `${key}:end`, name: `End of ${label}`, clock: end, day: endDay, startsAt });
  // A start that was settled past a clock change can overtake its end; the length is then what is kept.
  return { startsAt, endsAt: endsAt > startsAt ? endsAt : addMinutes(startsAt, length) };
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

const BLANK = untimedFields({});

function filledFields(row: DayRow): Partial<ItemFields> {
  return pickFields(row, differingFields(UNTIMED_FIELDS, BLANK, row));
}

/** What applying a file or template would do. What a row leaves blank, the item keeps. */
export function planRows(
  rows: readonly DayRow[],
  items: readonly ScheduleItem[],
  show: ShowDay & { id: string },
  settler: TimeSettler,
): RowsPlan {
  const matches = matchRows(rows, items, show);
  const outcomes = rows.map((row, index): RowOutcome => {
    const item = matches[index];
    const { startsAt, endsAt } = timesOfRow(row, `${show.id}:${index}`, show, settler, item);
    if (!item) return { kind: 'add', input: { ...untimedFields(row), startsAt, endsAt } };

    const edit = {
      ...filledFields(row),
      // The item keeps its own spelling of what it was matched by.
      label: undefined,
      stage: item.stage ?? row.stage,
      tbc: row.tbc,
      startsAt,
      endsAt: endsAt ?? undefined,
      startTimezone: row.startTimezone,
      endTimezone: endsAt ? row.endTimezone : undefined,
    };
    const changed = changedFields(item, edit);
    if (changed.length === 0) return { kind: 'keep', item, edit };
    return { kind: changed.includes('startsAt') ? 'move' : 'edit', item, edit };
  });
  const matched = new Set(matches);
  return { outcomes, unmatched: items.filter((item) => !matched.has(item)) };
}
