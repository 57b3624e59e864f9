import type { Assignment } from '@crew/core/crew/schemas';
import { findClashes } from '@crew/core/schedule/clashes';
import { nowAndNext } from '@crew/core/schedule/now-next';
import type { NetChange, ScheduleItem } from '@crew/core/schedule/schemas';
import type { Show } from '@crew/core/shows/schemas';
import { DAY_MINUTES, formatDay } from '@crew/core/time/dates';
import { formatExactTime } from '@crew/core/time/exact-time';
import { formatCountdown, type HourCycle } from '@crew/core/time/format';
import { minutesBetween } from '@crew/core/time/instants';
import { dateIn } from '@crew/core/time/zones';
import type { Status } from '@/constants/colors';
import { nonBreaking } from '@/lib/helpers/non-breaking';

type Mark = 'Now' | 'Moved' | 'New' | 'Changed';

export const MARK_STATUS: Record<Mark, Status> = {
  Now: 'blue',
  Moved: 'amber',
  New: 'green',
  Changed: 'amber',
};

const CHANGE_MARKS: Partial<Record<NetChange['kind'], Mark>> = {
  moved: 'Moved',
  added: 'New',
  edited: 'Changed',
};

/** The item's sheet has the whole name. */
const LONG_STAGE = /^(.{30}).{2,}$/u;

/** What the list says about an item. All but the item are plain values, so that an unchanged row is not redrawn. */
export interface ScheduleRow {
  item: ScheduleItem;
  mark: Mark | undefined;
  /** The time that I last saw, if it has moved since. */
  was: string | undefined;
  detail: string;
  warning: string | undefined;
}

interface Circumstances {
  show: Show;
  changes: readonly NetChange[];
  myCall: Assignment | undefined;
  now: number;
  cycle: HourCycle;
}

export function rowsOf(items: readonly ScheduleItem[], circumstances: Circumstances): ScheduleRow[] {
  const { show, myCall, now, cycle } = circumstances;
  const timeOf = (instant: string): string => nonBreaking(formatExactTime(instant, show, cycle));
  const running = nowAndNext(show.status === 'cancelled' ? [] : items, now);
  const [underWay, next] = [new Set(running.now), new Set(running.next)];
  const changes = new Map(circumstances.changes.map((change) => [change.itemId, change]));
  const warnings = new Map<string, string>();
  for (const { item, message } of findClashes(items)) {
    warnings.set(item.id, warnings.has(item.id) ? `${warnings.get(item.id)}. ${message}` : message);
  }

  return items.map((item) => {
    const change = changes.get(item.id);
    const date = dateIn(item.startsAt, show.timezone);
    const soon = next.has(item) && minutesBetween(now, item.startsAt) < DAY_MINUTES;
    const details = [
      item.stage?.replace(LONG_STAGE, '$1…'),
      date !== show.date && formatDay(date),
      soon && formatCountdown(item.startsAt, now),
      item.endsAt && `until ${timeOf(item.endsAt)}`,
      myCall?.follows?.itemId === item.id && `your call ${timeOf(myCall.callTime)}`,
      item.locked && 'Locked',
    ];
    return {
      item,
      mark: underWay.has(item) ? 'Now' : change && CHANGE_MARKS[change.kind],
      was: change?.previousStartsAt ? timeOf(change.previousStartsAt) : undefined,
      detail: details.filter(Boolean).join(' · '),
      warning: warnings.get(item.id),
    };
  });
}
