import type { Assignment } from '../crew/schemas';
import { shiftedTimes, type Timed } from '../schedule/items';
import { endDayOf, startDayOf } from '../schedule/journeys';
import type { ScheduleItem } from '../schedule/schemas';
import { clockTimeOf, type ShowDay } from '../time/clock';
import { minutesBetween } from '../time/instants';
import type { TimeSettler } from '../time/settle';

export interface DayMove {
  from: ShowDay;
  to: ShowDay;
  settler: TimeSettler;
}

function carried(
  time: string,
  key: string,
  name: string,
  { from, to, settler }: DayMove,
  startsAt?: string,
): string {
  return settler.instantOf({ key, name, clock: clockTimeOf(time, from), day: to, startsAt });
}

/** An item's times on another date or in another zone, reading the same on the clock. */
export function movedItemTimes(
  item: Timed & Pick<ScheduleItem, 'id' | 'label' | 'startTimezone' | 'endTimezone'>,
  move: DayMove,
): Timed {
  const startMove = { ...move, from: startDayOf(item, move.from), to: startDayOf(item, move.to) };
  const endMove = { ...move, from: endDayOf(item, move.from), to: endDayOf(item, move.to) };
  const startsAt = carried(item.startsAt, `${item.id}:start`, item.label, startMove);
  const endsAt =
    item.endsAt && carried(item.endsAt, `${item.id}:end`, `End of ${item.label}`, endMove, startsAt);
  // Around a clock change the end can read earlier than the start; the length is then what is kept.
  if (endsAt && endsAt <= startsAt) return shiftedTimes(item, minutesBetween(item.startsAt, startsAt));
  return { startsAt, endsAt };
}

/** For a call that follows no item. One that does moves with it. */
export function movedCallTime(
  call: Pick<Assignment, 'id' | 'displayName'> & { callTime: string },
  move: DayMove,
): string {
  return carried(call.callTime, `${call.id}:call`, `${call.displayName}'s call`, move);
}
