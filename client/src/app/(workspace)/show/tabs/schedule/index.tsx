import type { Schedule, ScheduleItem } from '@crew/core/schedule/schemas';
import { millisecondsOf } from '@crew/core/time/instants';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ShowTabProps } from '@/app/params';
import { Box } from '@/components/Box';
import { QueryState } from '@/components/QueryState';
import { NowNextCard } from '@/components/schedule/NowNextCard';
import { space, target } from '@/constants/layout';
import { useIsManager } from '@/lib/session';
import { scheduleQuery } from '@/lib/subjects/schedule/queries';
import { SinceYouLooked } from './changes/SinceYouLooked';
import { ItemList } from './list/ItemList';
import { ListFilters } from './list/ListFilters';
import { indexOfNow } from './list/rows';
import { StageColumns } from './list/StageColumns';
import { StageStrip } from './list/StageNowNext';
import { useUndo } from './push/use-undo';
import { ScheduleActions } from './ScheduleActions';
import { ScheduleHeader } from './ScheduleHeader';
import { ScheduleSheet, type OpenSheet } from './ScheduleSheet';
import { StampBar } from './stamps/StampBar';
import { useStamping } from './stamps/use-stamping';
import { UnsentEdits } from '@/components/schedule/UnsentEdits';
import { useManagerNotices } from './use-manager-notices';
import { useScheduleList } from './use-schedule-list';

/** The least that each takes, with its gap. */
const QUICK_ENTRY_HEIGHT = target.normal + space.md;
const HEADER_LINE_HEIGHT = target.normal + space.md;
const NOW_NEXT_HEIGHT = 95;

export function ScheduleTab({ show }: ShowTabProps): ReactElement {
  const query = useQuery(scheduleQuery(show.id));
  return (
    <QueryState query={query}>{(schedule) => <DaySchedule show={show} schedule={schedule} />}</QueryState>
  );
}

function DaySchedule({ show, schedule }: ShowTabProps & { schedule: Schedule }): ReactElement {
  const list = useScheduleList(show, schedule);
  const { items, rows, columns, running, stages, stage, mine, unseen, now } = list;
  const cancelled = show.status === 'cancelled';
  const managing = useIsManager() && !cancelled;
  const [sheet, setSheet] = useState<OpenSheet>();
  const [addedId, setAddedId] = useState<string>();
  const { offer, undoLast } = useUndo();
  const stamping = useStamping(show, list, setSheet);
  const notices = useManagerNotices(show, items, managing, setSheet);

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
  // A list that opens further down would take my call out of sight with its header.
  const opensAtTop = indexOfNow(rows) === 0;
  const callAbove = !cancelled && callAhead && !opensAtTop;
  const nowAndNext = !cancelled && callAhead && !callAbove;
  // A manager always has the line of details.
  const headerLines = managing && opensAtTop ? 1 + notices.length : 0;

  const shared = { show, managing, onOpen: setSheet };
  const filter = `${stage} ${mine === true}`;
  const listing = {
    day: show,
    header: <ScheduleHeader {...shared} items={items} notices={notices} nowAndNext={nowAndNext} />,
    heightTaken:
      (managing ? QUICK_ENTRY_HEIGHT : 0) +
      headerLines * HEADER_LINE_HEIGHT +
      (nowAndNext ? NOW_NEXT_HEIGHT : 0),
    handles: managing,
    onOpen: openItem,
    onRetime: managing ? retime : undefined,
    onStep: managing ? reorder : undefined,
    onDrop: list.moveTo,
    addedId,
  };
  return (
    <Box style={styles.tab}>
      {unseen.lines.length > 0 && <SinceYouLooked {...unseen} />}
      <ListFilters
        stages={stages}
        stage={stage}
        onStage={list.showStage}
        mine={mine}
        onMine={list.showMine}
      />
      {callAbove && <NowNextCard show={show} />}
      {columns.length === 0 && running.length > 0 && <StageStrip stages={running} day={show} />}
      {columns.length > 0 ? (
        <StageColumns key={filter} {...listing} columns={columns} running={running} />
      ) : (
        <ItemList key={filter} {...listing} rows={rows} />
      )}
      <UnsentEdits show={show} items={items} />
      {managing && <StampBar showId={show.id} list={list} stamping={stamping} />}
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
          editable={managing}
          stamping={stamping}
          onOpen={setSheet}
          onAdded={onAdded}
          onPushed={offer}
        />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({ tab: { flex: 1, gap: space.md } });
