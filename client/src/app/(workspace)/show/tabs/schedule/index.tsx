import type { Schedule, ScheduleItem } from '@crew/core/schedule/schemas';
import { millisecondsOf } from '@crew/core/time/instants';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ShowTabProps } from '@/app/params';
import { ActionMenu } from '@/components/ActionMenu';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { NowNextCard } from '@/components/NowNextCard';
import { QueryState } from '@/components/QueryState';
import { Row } from '@/components/Row';
import { space, target } from '@/constants/layout';
import { useOnline } from '@/lib/connection';
import { showFailure } from '@/lib/overlays';
import { useHourCycle } from '@/lib/preferences';
import { printDaySheet } from '@/lib/printing';
import { scheduleQuery } from '@/lib/schedule/queries';
import { useIsManager } from '@/lib/session';
import { SinceYouLooked } from './changes/SinceYouLooked';
import { QuickEntry } from './editor/QuickEntry';
import { ItemList } from './list/ItemList';
import { StageFilter } from './list/StageFilter';
import { ManagerNotices } from './ManagerNotices';
import { useUndo } from './push/use-undo';
import { ScheduleSheet, type OpenSheet } from './ScheduleSheet';
import { useScheduleList } from './use-schedule-list';

/** A list of up to this many rows shows Now and Next without scrolling. */
const ROWS_AT_A_GLANCE = 8;
/** Below this width the three actions fit only without their icons. */
const ROOM_FOR_ICONS = 360;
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
  const cycle = useHourCycle();
  const roomy = useWindowDimensions().width >= ROOM_FOR_ICONS;
  const manager = useIsManager();
  const cancelled = show.status === 'cancelled';
  const managing = manager && !cancelled;
  const editable = useOnline() && managing;
  const [sheet, setSheet] = useState<OpenSheet>();
  const [menuOpen, setMenuOpen] = useState(false);
  const [addedId, setAddedId] = useState<string>();
  const { offer, undoLast } = useUndo(show.id);
  const printing = useMutation({ mutationFn: () => printDaySheet(show, cycle), onError: showFailure });

  const openItem = useCallback((item: ScheduleItem) => setSheet({ name: 'item', item }), []);
  const retime = useCallback((item: ScheduleItem) => setSheet({ name: 'retime', item }), []);
  const onAdded = ({ id }: ScheduleItem): void => setAddedId(id);

  function step(item: ScheduleItem, places: -1 | 1): void {
    const neighbour = list.neighbourOf(item, places);
    if (neighbour) list.moveTo(item, neighbour);
  }

  // A push from an item without a stage would move the stages that are filtered out.
  const pushable = rows.map(({ item }) => item).filter((item) => !item.locked && (!stage || item.stage));
  const pushFrom = pushable.find((item) => millisecondsOf(item.startsAt) > now) ?? pushable.at(-1);
  const callAhead = show.myCallTime !== null && millisecondsOf(show.myCallTime) > now;
  const longAndUnderWay = rows.length > ROWS_AT_A_GLANCE && rows.some(({ mark }) => mark === 'Now');
  const nowAndNext = !cancelled && (callAhead || longAndUnderWay);

  const header = (
    <>
      {cancelled && (
        <Banner tone="danger" icon="slash" message="This show is cancelled, so its schedule is closed" />
      )}
      {managing && <ManagerNotices show={show} items={items} onWho={() => setSheet({ name: 'views' })} />}
      {nowAndNext && <NowNextCard show={show} />}
      {items.length === 0 && (
        <EmptyState
          icon="clock"
          title="No schedule yet"
          hint={
            managing
              ? 'Type the first item below, or start from a day sheet or a template.'
              : 'It appears here as soon as a production manager adds it.'
          }
        />
      )}
      {items.length === 0 && editable && (
        <Row wrap justify="center" style={styles.starters}>
          <Button
            label="Paste or import"
            icon="upload"
            variant="secondary"
            onPress={() => setSheet({ name: 'import' })}
          />
          <Button
            label="Apply a template"
            icon="copy"
            variant="secondary"
            onPress={() => setSheet({ name: 'template' })}
          />
        </Row>
      )}
    </>
  );
  const more = (
    <IconButton
      icon="more-horizontal"
      label="More for the schedule"
      variant="secondary"
      onPress={() => setMenuOpen(true)}
    />
  );

  return (
    <View style={styles.tab}>
      {unseen.lines.length > 0 && <SinceYouLooked {...unseen} />}
      {stages.length > 1 && <StageFilter stages={stages} value={stage} onChange={list.showStage} />}
      <ItemList
        key={stage}
        rows={rows}
        day={show}
        header={header}
        heightTaken={(managing ? QUICK_ENTRY_HEIGHT : 0) + (nowAndNext ? NOW_NEXT_HEIGHT : 0)}
        handles={managing}
        onOpen={openItem}
        onRetime={editable ? retime : undefined}
        onStep={editable ? step : undefined}
        onDrop={list.moveTo}
        addedId={addedId}
      />
      {managing && (
        <QuickEntry
          show={show}
          stage={stage}
          after={list.after}
          disabled={!editable}
          onAdded={onAdded}
          onUnsettled={(draft) => setSheet({ name: 'new', draft })}
        >
          {more}
        </QuickEntry>
      )}
      <Row style={styles.actions}>
        {managing && (
          <Button
            label="Push"
            icon={roomy ? 'fast-forward' : undefined}
            variant="secondary"
            grow
            disabled={!editable || !pushFrom}
            onPress={() => pushFrom && setSheet({ name: 'push', item: pushFrom })}
          />
        )}
        <Button
          label="Day sheet"
          icon={roomy ? 'printer' : undefined}
          variant="secondary"
          grow
          loading={printing.isPending}
          onPress={printing.mutate}
        />
        {managing && (
          <Button
            label="Add item"
            icon={roomy ? 'plus' : undefined}
            grow
            disabled={!editable}
            onPress={() => setSheet({ name: 'new' })}
          />
        )}
        {manager && cancelled && more}
      </Row>
      {menuOpen && (
        <ActionMenu
          title="Schedule"
          onClose={() => setMenuOpen(false)}
          actions={[
            undoLast !== undefined && {
              label: 'Undo the last push',
              icon: 'rotate-ccw',
              disabled: !editable,
              onPress: undoLast,
            },
            {
              label: 'Paste or import',
              icon: 'upload',
              disabled: !editable,
              onPress: () => setSheet({ name: 'import' }),
            },
            {
              label: 'Apply a template',
              icon: 'copy',
              disabled: !editable,
              onPress: () => setSheet({ name: 'template' }),
            },
            { label: 'Who has seen it', icon: 'eye', onPress: () => setSheet({ name: 'views' }) },
            { label: 'History', icon: 'list', onPress: () => setSheet({ name: 'history' }) },
          ]}
        />
      )}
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

const styles = StyleSheet.create({
  tab: { flex: 1, gap: space.md },
  starters: { marginTop: -space.xl, marginBottom: space.lg },
  actions: { marginTop: 'auto' },
});
