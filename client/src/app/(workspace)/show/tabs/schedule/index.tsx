import type { Schedule, ScheduleItem } from '@crew/core/schedule/schemas';
import { millisecondsOf } from '@crew/core/time/instants';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ShowTabProps } from '@/app/params';
import { QueryState } from '@/components/QueryState';
import { space, target } from '@/constants/layout';
import { useIsManager } from '@/lib/session';
import { scheduleQuery } from '@/lib/subjects/schedule/queries';
import { useOnline } from '@/lib/sync/connection';
import { SinceYouLooked } from './changes/SinceYouLooked';
import { ItemList } from './list/ItemList';
import { StageFilter } from './list/StageFilter';
import { useUndo } from './push/use-undo';
import { ScheduleActions } from './ScheduleActions';
import { ScheduleHeader } from './ScheduleHeader';
import { ScheduleSheet, type OpenSheet } from './ScheduleSheet';
import { UnsentEdits } from './UnsentEdits';
import { useScheduleList } from './use-schedule-list';

/** A list of up to this many rows shows Now and Next without scrolling. */
const ROWS_AT_A_GLANCE = 8;
/** The least that each takes, with its gap. */
const QUICK_ENTRY_HEIGHT = target.normal + space.md;
const NOW_NEXT_HEIGHT = 95;

export function ScheduleTab({ show }: ShowTabProps): ReactElement {
  const query = useQuery(scheduleQuery(show.id));
  return (
    <QueryState query={query}>{(schedule) => <DaySchedule show={show} schedule={schedule} />}</QueryState>
  );
}

function DaySchedule({ show, schedule }: ShowTabProps & { schedule: Schedule }): ReactElement {
  const list = useScheduleList(show, schedule);
  const { items, rows, stages, stage, unseen, now } = list;
  const cancelled = show.status === 'cancelled';
  const managing = useIsManager() && !cancelled;
  const editable = useOnline() && managing;
  const [sheet, setSheet] = useState<OpenSheet>();
  const [addedId, setAddedId] = useState<string>();
  const { offer, undoLast } = useUndo();

  const openItem = useCallback((item: ScheduleItem) => setSheet({ name: 'item', item }), []);
  const retime = useCallback((item: ScheduleItem) => setSheet({ name: 'retime', item }), []);
  const onAdded = useCallback(({ id }: Pick<ScheduleItem, 'id'>) => setAddedId(id), []);

  function reorder(item: ScheduleItem, places: -1 | 1): void {
    const neighbour = list.neighbourOf(item, places);
    if (neighbour) list.moveTo(item, neighbour);
  }

  // A push from an item without a stage would move the stages that are filtered out.
  const pushable = rows.map(({ item }) => item).filter((item) => !item.locked && (!stage || item.stage));
  const pushFrom = pushable.find((item) => millisecondsOf(item.startsAt) > now) ?? pushable.at(-1);
  const callAhead = show.myCallTime !== null && millisecondsOf(show.myCallTime) > now;
  const longAndUnderWay = rows.length > ROWS_AT_A_GLANCE && rows.some(({ mark }) => mark === 'Now');
  const nowAndNext = !cancelled && (callAhead || longAndUnderWay);

  const shared = { show, managing, editable, onOpen: setSheet };
  return (
    <View style={styles.tab}>
      {unseen.lines.length > 0 && <SinceYouLooked {...unseen} />}
      {stages.length > 1 && <StageFilter stages={stages} value={stage} onChange={list.showStage} />}
      <ItemList
        key={stage}
        rows={rows}
        day={show}
        header={<ScheduleHeader {...shared} items={items} nowAndNext={nowAndNext} />}
        heightTaken={(managing ? QUICK_ENTRY_HEIGHT : 0) + (nowAndNext ? NOW_NEXT_HEIGHT : 0)}
        handles={managing}
        onOpen={openItem}
        onRetime={editable ? retime : undefined}
        onStep={editable ? reorder : undefined}
        onDrop={list.moveTo}
        addedId={addedId}
      />
      <UnsentEdits showId={show.id} items={items} />
      <ScheduleActions
        {...shared}
        stage={stage}
        after={list.after}
        pushFrom={pushFrom}
        undoLast={undoLast}
        onAdded={onAdded}
      />
      {sheet && (
        <ScheduleSheet
          show={show}
          list={list}
          sheet={sheet}
          editable={editable}
          onOpen={setSheet}
          onAdded={onAdded}
          onPushed={offer}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tab: { flex: 1, gap: space.md } });
