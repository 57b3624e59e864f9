import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { ClockTime } from '@crew/core/time/clock';
import { itemNamed, type KeyTime } from '@crew/core/tours/key-times';
import type { PlannedDay } from './use-tour-days';

export interface DayTime {
  label: string;
  /** Undefined while the day has no such item. */
  item?: ScheduleItem;
  usual?: ClockTime;
}

/** A show has the tour's key times. Another day has its first item and its last, or its first journey. */
export function timesOf({ show, items }: PlannedDay, keyTimes: KeyTime[]): DayTime[] {
  if (show.kind === 'show') return keyTimes.map((time) => ({ ...time, item: itemNamed(items, time.label) }));
  const [first, ...rest] = items;
  const second = rest.find(({ from, to }) => from ?? to) ?? rest.at(-1);
  return [first, second].flatMap((item) => (item ? { label: item.label, item } : []));
}
