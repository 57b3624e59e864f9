import type { Assignment } from '@crew/core/crew/schemas';
import { describeAudience, isForEveryone, singlesOut, type CrewPerson } from '@crew/core/schedule/audience';
import { findClashes } from '@crew/core/schedule/clashes';
import { stageKey } from '@crew/core/schedule/items';
import {
  formatItemTimes,
  formatOwnStart,
  formatRoute,
  readsAsJourney,
  startDayOf,
} from '@crew/core/schedule/journeys';
import { formatLocalStart, landingsOf } from '@crew/core/schedule/landings';
import { pastItems } from '@crew/core/schedule/now-next';
import type { NetChange, ScheduleItem } from '@crew/core/schedule/schemas';
import { changeovers, nowAndNextByStage, type Changeover } from '@crew/core/schedule/stages';
import { describeStamp } from '@crew/core/schedule/stamps';
import type { Show } from '@crew/core/shows/schemas';
import { DAY_MINUTES, formatDay } from '@crew/core/time/dates';
import { formatExactTime } from '@crew/core/time/exact-time';
import { formatCountdown, formatMinutes, type HourCycle } from '@crew/core/time/format';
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
  /** Its route and both ends, each in its own zone. */
  journey: string;
  detail: string;
  /** The gap on its stage just before it. */
  changeover: string | undefined;
  warning: string | undefined;
  past: boolean;
  /** It has yet to start. */
  coming: boolean;
  /** It names me or my department. */
  forMe: boolean;
}

export interface StageColumn {
  stage: string | null;
  rows: ScheduleRow[];
}

/** A long item, such as catering, must not hold the list at a time that has long gone. */
const ROWS_BEFORE_NEXT = 3;

/** Where a list opens: at what is on now, or at the top once all is over. */
export function indexOfNow(rows: readonly ScheduleRow[]): number {
  const firstLive = rows.findIndex(({ past }) => !past);
  return Math.max(0, firstLive, rows.findIndex(({ coming }) => coming) - ROWS_BEFORE_NEXT);
}

/** A line may break between a journey's times, and never inside one. */
const unbroken = (times: string): string =>
  times
    .split(/( to |, )/)
    .map((part, index) => (index % 2 ? part : nonBreaking(part)))
    .join('');

const lengthOf = (changeover: Changeover | undefined, kind: Changeover['kind']): string | undefined =>
  changeover?.kind === kind ? nonBreaking(formatMinutes(changeover.minutes)) : undefined;

interface Circumstances {
  show: Show;
  changes: readonly NetChange[];
  myCall: Assignment | undefined;
  me: CrewPerson;
  crew: readonly Assignment[];
  /** The stages that head a column, which their rows need not name. */
  headings: readonly (string | null)[];
  now: number;
  cycle: HourCycle;
}

export function rowsOf(items: readonly ScheduleItem[], circumstances: Circumstances): ScheduleRow[] {
  const { show, myCall, me, crew, now, cycle } = circumstances;
  const timeOf = (instant: string): string => nonBreaking(formatExactTime(instant, show, cycle));
  const held = show.status === 'cancelled' ? [] : items;
  const running = nowAndNextByStage(held, now);
  const underWay = new Set(running.flatMap((stage) => stage.now));
  const next = new Set(running.flatMap((stage) => stage.next));
  const past = new Set(pastItems(held, now));
  const headed = new Set(circumstances.headings.map((stage) => stageKey({ stage })));
  const gaps = changeovers(items);
  const landings = landingsOf(items, show);
  const changes = new Map(circumstances.changes.map((change) => [change.itemId, change]));
  const warnings = new Map<string, string>();
  for (const { item, message } of findClashes(items)) {
    warnings.set(item.id, warnings.has(item.id) ? `${warnings.get(item.id)}. ${message}` : message);
  }

  return items.map((item) => {
    const change = changes.get(item.id);
    const date = dateIn(item.startsAt, startDayOf(item, show).timezone);
    const soon = next.has(item) && minutesBetween(now, item.startsAt) < DAY_MINUTES;
    const travels = readsAsJourney(item, show);
    // Beside a departure on other clocks, a bare time would be read on those.
    const besideStart = (startsAt: string): string =>
      nonBreaking(formatOwnStart({ ...item, startsAt }, show, cycle, formatExactTime));
    const gap = lengthOf(gaps.get(item.id), 'gap');
    const details = [
      !headed.has(stageKey(item)) && item.stage?.replace(LONG_STAGE, '$1…'),
      date !== show.date && formatDay(date),
      soon && !item.happenedAt && formatCountdown(item.startsAt, now),
      lengthOf(gaps.get(item.id), 'item'),
      !travels && item.endsAt && `until ${timeOf(item.endsAt)}`,
      !isForEveryone(item) && `For ${describeAudience(item, crew)}`,
      myCall?.callTime && myCall.follows?.itemId === item.id && `your call ${besideStart(myCall.callTime)}`,
      item.locked && 'Locked',
      describeStamp(item, item.endedAt ? 'endedAt' : 'happenedAt', show, cycle).replace(
        / (?=[AP]M)/,
        nonBreaking,
      ),
    ];
    return {
      item,
      mark: underWay.has(item) ? 'Now' : change && CHANGE_MARKS[change.kind],
      was: change?.previousStartsAt ? besideStart(change.previousStartsAt) : undefined,
      journey: [
        formatRoute(item),
        travels && unbroken(formatItemTimes(item, show, cycle)),
        formatLocalStart(item, landings, show, cycle).replace(/ (?=[AP]M)/, nonBreaking),
      ]
        .filter(Boolean)
        .join('\n'),
      changeover: gap && `After a ${gap} changeover`,
      past: past.has(item),
      coming: !past.has(item) && !underWay.has(item) && held.length > 0,
      forMe: singlesOut(item, me),
      detail: details.filter(Boolean).join(' · '),
      warning: warnings.get(item.id),
    };
  });
}
