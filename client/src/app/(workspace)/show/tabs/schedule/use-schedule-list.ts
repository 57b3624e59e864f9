import type { Assignment } from '@crew/core/crew/schemas';
import { isForEveryone, isMeantFor } from '@crew/core/schedule/audience';
import { stageKey, stagesOf } from '@crew/core/schedule/items';
import { sortedByTime } from '@crew/core/schedule/order';
import type { Schedule, ScheduleItem } from '@crew/core/schedule/schemas';
import { nowAndNextByStage, runningOrders, type StageNowNext } from '@crew/core/schedule/stages';
import type { Show } from '@crew/core/shows/schemas';
import { clockTimeOf, type ClockTime } from '@crew/core/time/clock';
import { DAY_MINUTES } from '@crew/core/time/dates';
import { minutesBetween } from '@crew/core/time/instants';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { COUNTDOWN_TICK_MS } from '@/components/schedule/NowNextCard';
import { useBreakpoints } from '@/constants/layout';
import { useHourCycle } from '@/lib/device/preferences';
import { useNow } from '@/lib/helpers/now';
import { useMe } from '@/lib/session';
import { crewQuery } from '@/lib/subjects/crew';
import { useStamped } from '@/lib/subjects/schedule/stamps';
import { useUnseen, type Unseen } from './changes/use-unseen';
import { rowsOf, type ScheduleRow, type StageColumn } from './list/rows';
import { usePendingEdits, type PendingEdits } from './use-pending-edits';
import { useUnsentNotes } from '@/components/schedule/UnsentEdits/use-unsent';

/** More than these would be a wall of columns, so they stay one list. */
const COLUMN_LIMIT = 8;

const NO_CREW: Assignment[] = [];

export interface ScheduleList extends PendingEdits {
  /** As the server has it. */
  saved: Schedule;
  /** The rows of the stage shown. */
  rows: ScheduleRow[];
  /** The same rows by stage, where the screen is wide enough. Otherwise empty. */
  columns: StageColumn[];
  /** Now and Next on each stage shown, while a day with several is under way or near. */
  running: StageNowNext<ScheduleItem>[];
  /** Whether the Mine filter is on. Undefined where every item is for everyone. */
  mine: boolean | undefined;
  showMine: (mine: boolean) => void;
  stages: string[];
  stage: string | null;
  showStage: (stage: string | null) => void;
  /** Where a new item runs forward from. */
  after: ClockTime | null;
  crew: Assignment[];
  unseen: Unseen;
  now: number;
  /** The item in the row above or below. */
  neighbourOf: (item: ScheduleItem, places: -1 | 1) => ScheduleItem | undefined;
}

const withWarning = (row: ScheduleRow, note: string | undefined): ScheduleRow =>
  note ? { ...row, warning: row.warning ? `${note}. ${row.warning}` : note } : row;

/** The schedule as the tab shows it: with my pending edits, on the chosen stage, with what I have not seen marked. */
export function useScheduleList(show: Show, schedule: Schedule): ScheduleList {
  const pending = usePendingEdits(show, schedule.items);
  const items = useStamped(show.id, pending.items);
  const { data: crew = NO_CREW } = useQuery(crewQuery(show.id));
  const unseen = useUnseen(show, schedule.revision);
  const [chosenStage, showStage] = useState<string | null>(null);
  const [mineChosen, showMine] = useState(false);
  const { table: wide } = useBreakpoints();
  const { member } = useMe();
  const cycle = useHourCycle();
  const now = useNow(COUNTDOWN_TICK_MS);

  const stages = useMemo(() => stagesOf(sortedByTime(items)), [items]);
  const stage = stages.find((name) => stageKey({ stage: name }) === stageKey({ stage: chosenStage })) ?? null;
  const myCall =
    show.status === 'cancelled' ? undefined : crew.find(({ memberId }) => memberId === member.id);
  const { changes } = unseen;
  const unsent = useUnsentNotes(show, schedule.items, items);
  const me = useMemo(() => ({ memberId: member.id, department: member.department }), [member]);
  const mine = items.every(isForEveryone) ? undefined : mineChosen;
  const orders = useMemo(() => runningOrders(items), [items]);
  const inColumns = wide && !stage && orders.length > 1 && orders.length <= COLUMN_LIMIT;
  const rows = useMemo(() => {
    // What has no stage, such as Doors or Curfew, concerns every stage.
    const shown = ({ item }: ScheduleRow): boolean =>
      (!stage || !item.stage || stageKey(item) === stageKey({ stage })) && (!mine || isMeantFor(item, me));
    const headings = inColumns ? orders.map((order) => order.stage) : [];
    return rowsOf(items, { show, changes, myCall, me, crew, headings, now, cycle })
      .filter(shown)
      .map((row) => withWarning(row, unsent.get(row.item.id)));
  }, [items, unsent, stage, show, changes, myCall, me, mine, crew, inColumns, orders, now, cycle]);
  const columns = useMemo(
    () =>
      (inColumns ? orders : []).map((order) => {
        const own = new Set(order.items);
        return { stage: order.stage, rows: rows.filter(({ item }) => own.has(item)) };
      }),
    [inColumns, orders, rows],
  );
  const running = useMemo(() => {
    const near = items.some(({ startsAt }) => minutesBetween(now, startsAt) < DAY_MINUTES);
    if (orders.length < 2 || !near || show.status === 'cancelled') return [];
    return nowAndNextByStage(items, now).filter((each) => !stage || stageKey(each) === stageKey({ stage }));
  }, [items, orders, stage, show.status, now]);

  function neighbourOf({ id }: ScheduleItem, places: -1 | 1): ScheduleItem | undefined {
    const isIt = ({ item }: ScheduleRow): boolean => item.id === id;
    const list = columns.find((column) => column.rows.some(isIt))?.rows ?? rows;
    return list[list.findIndex(isIt) + places]?.item;
  }

  const last = rows.filter(({ item }) => !stage || item.stage).at(-1)?.item;
  return {
    ...pending,
    items,
    saved: schedule,
    rows,
    columns,
    running,
    mine,
    showMine,
    stages,
    stage,
    showStage,
    after: last ? clockTimeOf(last.startsAt, show) : null,
    crew,
    unseen,
    now,
    neighbourOf,
  };
}
