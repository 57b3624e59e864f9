import { sameValue } from '@crew/core/edits';
import { changedFields, pickFields, UNTIMED_FIELDS, untimedFields } from '@crew/core/schedule/items';
import { endDayOf, startDayOf } from '@crew/core/schedule/journeys';
import { itemInput, type ItemFields, type ItemInput, type ScheduleItem } from '@crew/core/schedule/schemas';
import { clockTimeOf, earliestInstant, type ClockTime, type ShowDay } from '@crew/core/time/clock';
import { DAY_MINUTES } from '@crew/core/time/dates';
import { formatClock, formatMarkedClock, type HourCycle } from '@crew/core/time/format';
import { addMinutes, minutesBetween } from '@crew/core/time/instants';
import {
  instantOf,
  NO_TIME,
  readField,
  typedSpan,
  typedTimeOf,
  type FieldContext,
  type FieldReading,
  type TypedTime,
} from '@crew/core/typed-time/field';
import { z } from 'zod';

/** A time is null until it is touched, and meanwhile shows what is saved. */
const touchedTime = z.custom<TypedTime | null>();
const itemValues = itemInput
  .omit({ startsAt: true, endsAt: true })
  .extend({ start: touchedTime, end: touchedTime });
export type ItemValues = z.infer<typeof itemValues>;

export interface FormSetting {
  day: ShowDay & { id: string };
  cycle: HourCycle;
  /** The item being edited. */
  saved: ScheduleItem | undefined;
  /** Where a new item runs forward from. */
  after: ClockTime | null;
}

interface ShownTime {
  value: TypedTime;
  context: FieldContext;
  reading: FieldReading;
}

interface ShownTimes {
  start: ShownTime;
  end: ShownTime;
  /** False while the end only follows the start. */
  endGiven: boolean;
}

export function valuesOf(item: Partial<ItemFields>): ItemValues {
  return { ...untimedFields(item), start: null, end: null };
}

function shown(value: TypedTime, context: FieldContext): ShownTime {
  return { value, context, reading: readField(value, context) };
}

/** Choosing another zone for a saved start says where that clock time is, so the time stays as it reads. */
function savedStartText(clock: ClockTime, context: FieldContext): TypedTime {
  const isFarOff = clock < 0 || clock >= 2 * DAY_MINUTES;
  return isFarOff
    ? { text: formatMarkedClock(clock, context.cycle) }
    : typedSpan({ start: clock, end: null }, context);
}

/** The same goes for a saved end. */
function savedEndText(endsAt: string, saved: ScheduleItem, { day, cycle }: FormSetting): TypedTime {
  const lastsDays = minutesBetween(saved.startsAt, endsAt) >= DAY_MINUTES;
  return {
    text: (lastsDays ? formatMarkedClock : formatClock)(clockTimeOf(endsAt, endDayOf(saved, day)), cycle),
  };
}

/** An untouched end comes from a range typed as the start, or else keeps the item's length. Each is in its own zone. */
export function shownTimes(
  values: Pick<ItemValues, 'start' | 'end' | 'startTimezone' | 'endTimezone'>,
  setting: FormSetting,
): ShownTimes {
  const { day, cycle, saved } = setting;
  const startDay = startDayOf(values, day);
  const savedStartDay = startDayOf(saved ?? values, day);
  const startRezoned = savedStartDay.timezone !== startDay.timezone;
  const near = saved && clockTimeOf(saved.startsAt, savedStartDay);
  const after =
    values.startTimezone && setting.after !== null
      ? clockTimeOf(earliestInstant(setting.after, day), startDay)
      : setting.after;
  const context = { day: startDay, cycle, near, after, takesRange: true };
  const savedStart =
    startRezoned && near !== undefined
      ? savedStartText(near, context)
      : typedTimeOf(saved?.startsAt ?? null, startDay, cycle);
  const start = shown(values.start ?? savedStart, context);
  const startsAt = instantOf(start.reading) ?? saved?.startsAt;
  const rangeEnd = start.reading.kind === 'set' ? start.reading.rangeEnd : null;

  const endDay = endDayOf(values, day);
  // The end follows a change of the start's clock time, and not a change of its zone.
  const followed =
    startsAt && startRezoned ? earliestInstant(clockTimeOf(startsAt, startDay), savedStartDay) : startsAt;
  const kept =
    followed && saved?.endsAt && addMinutes(followed, minutesBetween(saved.startsAt, saved.endsAt));
  const rezoned =
    saved && kept && (startRezoned || endDayOf(saved, day).timezone !== endDay.timezone)
      ? savedEndText(kept, saved, setting)
      : null;
  const given = values.end ?? (rangeEnd === null ? rezoned : { text: formatClock(rangeEnd, cycle) });
  const endValue = given ?? (kept ? typedTimeOf(kept, endDay, cycle) : NO_TIME);
  return { start, end: shown(endValue, { day: endDay, cycle, endOf: startsAt }), endGiven: given !== null };
}

/** Parses to the item as typed. `endsAt` is left out where the end only follows the start. */
export function itemForm(setting: FormSetting): z.ZodType<ItemInput, ItemValues> {
  return itemValues
    .superRefine((values, context) => {
      const times = shownTimes(values, setting);
      for (const name of ['start', 'end'] as const) {
        const { reading } = times[name];
        if (reading.kind === 'set' || (name === 'end' && reading.kind === 'empty')) continue;
        context.addIssue({ code: 'custom', path: [name], message: reading.message });
      }
    })
    .transform(({ start, end, ...details }) => {
      const times = shownTimes({ start, end, ...details }, setting);
      const endsAt = times.endGiven ? instantOf(times.end.reading) : undefined;
      return { ...details, startsAt: instantOf(times.start.reading) ?? z.NEVER, endsAt };
    });
}

/** Only what differs, so that someone else's edit of another field stands. */
export function editOf(saved: ScheduleItem, typed: ItemInput): Partial<ItemFields> {
  const fields = changedFields(saved, typed);
  // Left out, an end that was retyped as it stood would move with the start.
  if (fields.includes('startsAt') && typed.endsAt !== undefined) fields.push('endsAt');
  return pickFields(typed, fields);
}

/** The fields that the form would change. */
export function touchedFields(values: ItemValues, original: Partial<ItemFields>): (keyof ItemFields)[] {
  const before = valuesOf(original);
  return [
    ...UNTIMED_FIELDS.filter((field) => !sameValue(values[field] || null, before[field] || null)),
    ...(values.start ? (['startsAt'] as const) : []),
    ...(values.end ? (['endsAt'] as const) : []),
  ];
}
