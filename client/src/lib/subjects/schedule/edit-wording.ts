// The words by which a queued edit is known until it is sent.
import { listNames } from '@crew/core/list-names';
import { formatOwnStart } from '@crew/core/schedule/journeys';
import { changedFields, FIELD_NAMES } from '@crew/core/schedule/items';
import type { ItemFields, ItemInput, ScheduleItem } from '@crew/core/schedule/schemas';
import type { ShowDay } from '@crew/core/time/clock';
import type { HourCycle } from '@crew/core/time/format';

interface Clock {
  day: ShowDay;
  cycle: HourCycle;
}

export function describeNewItem(item: ItemInput, { day, cycle }: Clock): string {
  return `Add ${item.label} at ${formatOwnStart(item, day, cycle)}`;
}

export function describeEdit(item: ScheduleItem, edit: Partial<ItemFields>, { day, cycle }: Clock): string {
  const others = changedFields(item, edit).filter((field) => field !== 'startsAt');
  const names = listNames(others.map((field) => FIELD_NAMES[field]));
  if (!edit.startsAt) return `Change the ${names} of ${item.label}`;
  const move = `Move ${item.label} to ${formatOwnStart({ ...item, ...edit }, day, cycle)}`;
  return names ? `${move} and change its ${names}` : move;
}
