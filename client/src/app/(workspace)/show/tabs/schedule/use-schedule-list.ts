import type { Assignment } from '@crew/core/crew/schemas';
import { stageKey, stagesOf } from '@crew/core/schedule/items';
import { sortedByTime } from '@crew/core/schedule/order';
import type { Schedule, ScheduleItem } from '@crew/core/schedule/schemas';
import type { Show } from '@crew/core/shows/schemas';
import { clockTimeOf, type ClockTime } from '@crew/core/time/clock';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { COUNTDOWN_TICK_MS } from '@/components/schedule/NowNextCard';
import { useHourCycle } from '@/lib/device/preferences';
import { useNow } from '@/lib/helpers/now';
import { useMe } from '@/lib/session';
import { crewQuery } from '@/lib/subjects/crew';
import { useUnseen, type Unseen } from './changes/use-unseen';
import { rowsOf, type ScheduleRow } from './list/rows';
import { usePendingEdits, type PendingEdits } from './use-pending-edits';

export interface ScheduleList extends PendingEdits {
  /** As the server has it. */
  saved: Schedule;
  /** The rows of the stage shown. */
  rows: ScheduleRow[];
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

/** The schedule as the tab shows it: with my pending edits, on the chosen stage, with what I have not seen marked. */
export function useScheduleList(show: Show, schedule: Schedule): ScheduleList {
  const pending = usePendingEdits(show, schedule.items);
  const { items } = pending;
  const { data: crew = [] } = useQuery(crewQuery(show.id));
  const unseen = useUnseen(show, schedule.revision);
  const [chosenStage, showStage] = useState<string | null>(null);
  const { member } = useMe();
  const cycle = useHourCycle();
  const now = useNow(COUNTDOWN_TICK_MS);

  const stages = useMemo(() => stagesOf(sortedByTime(items)), [items]);
  const stage = stages.find((name) => stageKey({ stage: name }) === stageKey({ stage: chosenStage })) ?? null;
  const myCall =
    show.status === 'cancelled' ? undefined : crew.find(({ memberId }) => memberId === member.id);
  const { changes } = unseen;
  const rows = useMemo(() => {
    // What has no stage, such as Doors or Curfew, concerns every stage.
    const shown = ({ item }: ScheduleRow): boolean =>
      !stage || !item.stage || stageKey(item) === stageKey({ stage });
    return rowsOf(items, { show, changes, myCall, now, cycle }).filter(shown);
  }, [items, stage, show, changes, myCall, now, cycle]);

  const last = rows.filter(({ item }) => !stage || item.stage).at(-1)?.item;
  return {
    ...pending,
    saved: schedule,
    rows,
    stages,
    stage,
    showStage,
    after: last ? clockTimeOf(last.startsAt, show) : null,
    crew,
    unseen,
    now,
    neighbourOf: ({ id }, places) => rows[rows.findIndex(({ item }) => item.id === id) + places]?.item,
  };
}
