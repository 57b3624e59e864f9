import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { FlashListRef } from '@shopify/flash-list';
import {
  Fragment,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  useTransition,
  type ReactElement,
} from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { RecyclingList } from '@/components/RecyclingList';
import { SCREENFUL_AT_ONCE, space } from '@/constants/layout';
import { usePainted } from '@/lib/helpers/after-paint';
import { useSteadyCallback } from '@/lib/helpers/steady-callback';
import { DragContext, StepContext, type StepItem } from './drag/DragHandle';
import { HeldRow } from './drag/HeldRow';
import { RowDrag } from './drag/row-drag';
import { RowSlot } from './drag/RowSlot';
import type { RowSetting } from './ItemRow';
import { indexOfNow, type ScheduleRow } from './rows';
import { useMounting, useScreenful } from './use-mounting';
import { useOpeningRow } from './use-opening-row';

/** Up to this many rows are all mounted, in order, for the keyboard and screen readers. A longer list recycles them. */
const MOUNTED_LIMIT = 100;
const LAYOUT_SETTLES_MS = 250;

export interface ItemListProps extends RowSetting {
  rows: ScheduleRow[];
  header?: ReactElement;
  /** The least height that the header and the tab's other parts take from the rows. */
  heightTaken: number;
  /** The handles work while this is given. */
  onStep: StepItem | undefined;
  onDrop: (item: ScheduleItem, onto: ScheduleItem) => void;
  /** An item that I have just added. */
  addedId: string | undefined;
}

const NO_ROWS: ScheduleRow[] = [];
const keyOf = (row: ScheduleRow): string => row.item.id;

export function ItemList(props: ItemListProps): ReactElement {
  const { rows, header, heightTaken, onStep, onDrop, addedId, ...setting } = props;
  const frame = useRef<View>(null);
  const scroller = useRef<ScrollView>(null);
  const recycler = useRef<FlashListRef<ScheduleRow>>(null);
  const long = rows.length > MOUNTED_LIMIT;
  const [opensAt] = useState(() => indexOfNow(rows));
  const { top, marker, realign, release } = useOpeningRow(scroller);
  const firstFrameEnds = opensAt + useScreenful(heightTaken);
  const mounted = useMounting(long ? NO_ROWS : rows, firstFrameEnds);
  const step = useSteadyCallback(onStep);
  const painted = usePainted();
  const draggable = painted && onStep !== undefined;

  const [drag] = useState(() => new RowDrag());
  const [dropping, startDrop] = useTransition();
  const drop: ItemListProps['onDrop'] = (item, onto) => startDrop(() => onDrop(item, onto));
  useLayoutEffect(() => {
    if (!dropping) drag.letGo();
  }, [drag, dropping]);
  useLayoutEffect(() => {
    const view = scroller.current ?? recycler.current?.getNativeScrollRef();
    drag.follow({ rows, frame: frame.current, scroller: view, onDrop: drop });
  });

  // Typing a day in order keeps its latest line in view.
  const addedLast = addedId !== undefined && mounted.at(-1)?.item.id === addedId;
  useEffect(() => {
    if (!addedLast) return;
    const timer = setTimeout(() => scroller.current?.scrollToEnd(), LAYOUT_SETTLES_MS);
    return () => clearTimeout(timer);
  }, [addedLast, addedId]);

  const scrolling = {
    keyboardShouldPersistTaps: 'handled',
    scrollEventThrottle: 1,
    onScroll: ({ nativeEvent }) => drag.scrolled(nativeEvent.contentOffset.y),
  } satisfies ScrollViewProps;
  const headerCell = <View style={[styles.cell, styles.header]}>{header}</View>;
  const cellOf = (row: ScheduleRow, index: number): ReactElement => (
    <RowSlot {...row} {...setting} drag={drag} index={index} style={styles.cell} />
  );
  // A recycling list measures its rows three times before it shows any, so its first frame is drawn without it.
  const previewing = long && !painted && firstFrameEnds <= rows.length;
  return (
    <View ref={frame} style={[styles.list, long && styles.long]}>
      <StepContext value={onStep && step}>
        <DragContext value={draggable ? drag : undefined}>
          {previewing ? (
            <ScrollView>
              {opensAt === 0 && headerCell}
              {rows.slice(opensAt, firstFrameEnds).map((row, place) => (
                <Fragment key={keyOf(row)}>{cellOf(row, opensAt + place)}</Fragment>
              ))}
            </ScrollView>
          ) : long ? (
            <RecyclingList
              {...scrolling}
              ref={recycler}
              data={rows}
              keyExtractor={keyOf}
              renderItem={({ item, index }) => cellOf(item, index)}
              initialScrollIndex={opensAt > 0 ? opensAt : undefined}
              overrideProps={SCREENFUL_AT_ONCE}
              ListHeaderComponent={headerCell}
            />
          ) : (
            <ScrollView
              {...scrolling}
              ref={scroller}
              contentContainerStyle={styles.content}
              onLayout={realign}
              onContentSizeChange={realign}
              onTouchStart={release}
            >
              {opensAt > 0 && <View ref={top} style={styles.marker} />}
              {header}
              {mounted.map((row, index) => (
                <Fragment key={keyOf(row)}>
                  {opensAt > 0 && index === opensAt && <View ref={marker} style={styles.marker} />}
                  <RowSlot {...row} {...setting} drag={drag} index={index} />
                </Fragment>
              ))}
            </ScrollView>
          )}
        </DragContext>
        {draggable && (
          <View style={styles.over}>
            <HeldRow {...setting} drag={drag} />
          </View>
        )}
      </StepContext>
    </View>
  );
}

// The side padding leaves room for the cards' shadows.
const BLEED = space.gutter / 2;

const styles = StyleSheet.create({
  list: { flexShrink: 1, marginHorizontal: -BLEED },
  long: { flexGrow: 1000, flexBasis: 0 },
  content: { gap: space.md, paddingHorizontal: BLEED, paddingBottom: 2 },
  marker: { marginBottom: -space.md },
  cell: { paddingHorizontal: BLEED, paddingBottom: space.md },
  over: {
    position: 'absolute',
    inset: 0,
    paddingHorizontal: BLEED,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  header: { gap: space.md },
});
