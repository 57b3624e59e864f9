import { groupedBy } from '@crew/core/grouped-by';
import { datedCaption } from '@crew/core/shows/names';
import { formatDay } from '@crew/core/time/dates';
import type { KeyTime } from '@crew/core/tours/key-times';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { Banner } from '@/components/Banner';
import { DetailsSheet } from '@/components/details/DetailsSheet';
import { DetailForm } from '@/components/details/DetailsSheet/DetailForm';
import { Label } from '@/components/Label';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/constants/theme';
import { useSteadyCallback } from '@/lib/helpers/steady-callback';
import { scheduleQueue } from '@/lib/subjects/schedule/queue';
import { useOnline } from '@/lib/sync/connection';
import { UnsentEdits } from '@/components/schedule/UnsentEdits';
import type { DayTime } from '../day-times';
import type { PlannedDay } from '../use-tour-days';
import { columns } from './Cell';
import type { OpenEditor } from './CellEditor';
import { DayRow, type DayPart } from './DayRow';
import { gridProps } from '@/lib/helpers/grid-keys';
import { hotelOf, TEXT_CELLS, type TextCell, type TextPart } from './text-cells';
import { TextCellEditor } from './TextCellEditor';
import { TimeEditor } from './TimeEditor';
import { ROW_PITCH, useDrawnRows } from './use-drawn-rows';
import { useTextSaves } from './use-text-saves';

/** How many days that are over stay in view when a tour opens at today. */
const DAYS_BEHIND = 2;
const ROOM_TO_EDIT = 140;

type Edit = { id: string; typed?: string; keyTimes: KeyTime[] } & (
  { place: number; time: DayTime } | { place: TextPart; cell: TextCell }
);

interface Props {
  days: PlannedDay[];
  keyTimes: KeyTime[];
  today: string;
}

/** A manager's whole tour on a wide screen, a day to a row. */
export function TourTable({ days, keyTimes, today }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const online = useOnline();
  const [editor, scroller] = [useRef<OpenEditor>(null), useRef<ScrollView>(null)];
  const [edit, setEdit] = useState<Edit>();
  const { saves, start, drop } = useTextSaves();
  const savesOf = groupedBy(saves, ({ dayId }) => dayId);
  const failed = saves.find(({ failure }) => failure);
  const failedDay = days.find(({ id }) => id === failed?.dayId);
  const [sheet, setSheet] = useState<{ day: PlannedDay; part: 'hotel' | 'details' }>();
  // Someone else's new item must not change the columns under an open editor.
  const times = edit?.keyTimes ?? keyTimes;
  const stopped = scheduleQueue.useEntries(() => true).filter(({ refusal }) => refusal);
  const asking = days.find(({ id }) => stopped.some(({ payload }) => payload.showId === id));

  const [firstRow] = useState(() =>
    Math.max(0, days.findIndex(({ show }) => show.date >= today) - DAYS_BEHIND),
  );
  useEffect(
    () => void scroller.current?.scrollTo({ y: firstRow * ROW_PITCH, animated: false }),
    [scroller, firstRow],
  );

  const { from, to, onScroll } = useDrawnRows(days.length, firstRow);

  const isFree = (): boolean => editor.current?.giveWay() ?? true;
  const onEdit = useSteadyCallback(({ id }: PlannedDay, time: DayTime, place: number, typed?: string) => {
    if (isFree()) setEdit({ id, time, place, typed, keyTimes });
  });
  const onEditText = useSteadyCallback((day: PlannedDay, place: TextPart, typed?: string) => {
    const unsaved = savesOf.get(day.id)?.find(({ part }) => part === place);
    if (!isFree() || (unsaved && !unsaved.failure)) return;
    if (unsaved) drop(unsaved);
    setEdit({ id: day.id, place, cell: TEXT_CELLS[place](day), typed: typed ?? unsaved?.text, keyTimes });
  });
  const onOpen = useSteadyCallback((day: PlannedDay, part: DayPart) => {
    if (!isFree()) return;
    if (part === 'place') navigation.navigate('EditShow', { showId: day.id });
    else if (part === 'schedule' || part === 'crew')
      navigation.navigate('Show', { showId: day.id, tab: part });
    else setSheet({ day, part: online ? part : 'details' });
  });

  function editorOf(day: PlannedDay, open: Edit): ReactElement {
    const shared = { ref: editor, typed: open.typed, onClose: () => setEdit(undefined) };
    if ('time' in open) return <TimeEditor {...shared} show={day.show} time={open.time} />;
    return (
      <TextCellEditor
        {...shared}
        cell={open.cell}
        onSave={(text) => start({ dayId: day.id, part: open.place, text }, open.cell)}
        onMore={() => onOpen(day, open.place === 'city' ? 'place' : 'hotel')}
      />
    );
  }

  const heading = (label: string, width: ViewStyle): ReactElement => (
    <View key={label} role="columnheader" style={[width, styles.heading]}>
      <Label variant="small" bold numberOfLines={1} style={styles.headingText}>
        {label}
      </Label>
    </View>
  );
  const opened = sheet?.day.details ?? [];
  const close = (): void => setSheet(undefined);

  return (
    <>
      {asking && (
        <>
          <Label variant="meta" color="strong" bold>
            {datedCaption(asking.show)}
          </Label>
          <UnsentEdits show={asking.show} items={asking.items} />
        </>
      )}
      {!asking && !online && days.some(({ unsentIds }) => unsentIds.length > 0) && (
        <Banner
          icon="clock"
          message="Times with a clock are waiting to be saved. The crew still see the old ones."
        />
      )}
      {failed && failedDay && (
        <Banner
          tone="danger"
          message={`The ${failed.part} of ${formatDay(failedDay.show.date)} was not saved. ${failed.failure}`}
          action={{ label: 'Edit', onPress: () => onEditText(failedDay, failed.part) }}
        />
      )}
      <View role="grid" aria-label="Days of the tour" style={styles.table} {...gridProps}>
        <View role="row" style={styles.head}>
          {heading('Date', columns.date)}
          {heading('City', columns.city)}
          {heading('Venue', columns.venue)}
          {times.map(({ label }) => heading(label, columns.time))}
          {heading('Hotel', columns.hotel)}
          {heading('Crew', columns.crew)}
          {heading('Still blank', columns.blank)}
          {heading('Warnings', columns.warning)}
        </View>
        <ScrollView
          ref={scroller}
          role="rowgroup"
          keyboardShouldPersistTaps="handled"
          onScroll={onScroll}
          scrollEventThrottle={50}
          contentContainerStyle={{
            paddingTop: from * ROW_PITCH,
            paddingBottom: (days.length - to) * ROW_PITCH + (edit ? ROOM_TO_EDIT : 0),
          }}
        >
          {days.slice(from, to).map((day, index) => (
            <DayRow
              key={day.id}
              day={day}
              keyTimes={times}
              isToday={day.show.date === today}
              isFirst={from + index === firstRow}
              editing={edit?.id === day.id ? { place: edit.place, editor: editorOf(day, edit) } : undefined}
              saves={savesOf.get(day.id)}
              onOpen={onOpen}
              onEdit={onEdit}
              onEditText={onEditText}
            />
          ))}
        </ScrollView>
      </View>
      {sheet?.part === 'details' && <DetailsSheet show={sheet.day.show} onClose={close} />}
      {sheet?.part === 'hotel' && (
        <DetailForm
          show={sheet.day.show}
          details={days.find(({ id }) => id === sheet.day.id)?.details ?? opened}
          detail={hotelOf(sheet.day)}
          newLabel="Hotel"
          onClose={close}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  table: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  head: { flexDirection: 'row', paddingHorizontal: 6, borderBottomWidth: 1, borderColor: colors.controlLine },
  heading: { paddingVertical: space.sm },
  headingText: { paddingHorizontal: 6 },
}));
