import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { ShowDay } from '@crew/core/time/clock';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { space } from '@/constants/layout';
import { useSteadyCallback } from '@/lib/steady-callback';
import { DragHandle, StepContext, type StepItem } from './DragHandle';
import { ItemRow, type RowActions } from './ItemRow';
import type { ScheduleRow } from './rows';
import { useMounting } from './use-mounting';

/** Dragging needs every row mounted. A longer list recycles its rows, and is reordered from an item's sheet. */
const DRAG_LIMIT = 100;
const LAYOUT_SETTLES_MS = 250;

interface Props extends RowActions {
  rows: ScheduleRow[];
  day: ShowDay;
  header: ReactElement;
  /** Whether rows have handles. They work while `onStep` is given. */
  handles: boolean;
  onStep: StepItem | undefined;
  onDrop: (item: ScheduleItem, onto: ScheduleItem) => void;
  /** An item that I have just added. */
  addedId: string | undefined;
}

const NO_ROWS: ScheduleRow[] = [];
const keyOf = (row: ScheduleRow): string => row.item.id;

export function ItemList(props: Props): ReactElement {
  const { rows, day, header, handles, onOpen, onRetime, onStep, onDrop, addedId } = props;
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const long = rows.length > DRAG_LIMIT;
  const mounted = useMounting(long ? NO_ROWS : rows);
  const Handle = handles && !long ? DragHandle : undefined;
  const renderItem = useCallback(
    ({ item: row }: { item: ScheduleRow }) => (
      <ItemRow {...row} day={day} onOpen={onOpen} onRetime={onRetime} Handle={Handle} />
    ),
    [day, onOpen, onRetime, Handle],
  );
  const step = useSteadyCallback(onStep);

  // Typing a day in order keeps its latest line in view.
  const addedLast = addedId !== undefined && mounted.at(-1)?.item.id === addedId;
  useEffect(() => {
    if (!addedLast) return;
    const timer = setTimeout(() => scroller.current?.scrollToEnd(), LAYOUT_SETTLES_MS);
    return () => clearTimeout(timer);
  }, [addedLast, addedId, scroller]);

  function drop({ fromIndex, toIndex }: { fromIndex: number; toIndex: number }): void {
    const [dragged, onto] = [rows[fromIndex], rows[toIndex]];
    if (dragged && onto && dragged !== onto) onDrop(dragged.item, onto.item);
  }

  if (long) {
    return (
      <View style={[styles.list, styles.long]}>
        <FlashList
          data={rows}
          keyExtractor={keyOf}
          renderItem={(row) => <View style={styles.cell}>{renderItem(row)}</View>}
          ListHeaderComponent={<View style={[styles.cell, styles.header]}>{header}</View>}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      </View>
    );
  }
  return (
    <GestureHandlerRootView style={styles.list}>
      <Animated.ScrollView
        ref={scroller}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        {header}
        {Handle && rows.length > 0 ? (
          <StepContext value={onStep && step}>
            <Sortable.Grid
              data={mounted}
              keyExtractor={keyOf}
              renderItem={renderItem}
              rowGap={space.md}
              customHandle
              sortEnabled={Boolean(onStep)}
              scrollableRef={scroller}
              onDragEnd={drop}
              overDrag="vertical"
              dragActivationDelay={0}
              dragActivationFailOffset={Number.MAX_SAFE_INTEGER}
              enableActiveItemSnap={false}
              activeItemScale={1.01}
              inactiveItemOpacity={0.8}
              itemEntering={null}
              itemExiting={null}
            />
          </StepContext>
        ) : (
          mounted.map((row) => <View key={keyOf(row)}>{renderItem({ item: row })}</View>)
        )}
      </Animated.ScrollView>
    </GestureHandlerRootView>
  );
}

// The side padding leaves room for the cards' shadows.
const BLEED = space.gutter / 2;

const styles = StyleSheet.create({
  list: { flexShrink: 1, marginHorizontal: -BLEED },
  long: { flexGrow: 1000, flexBasis: 0 },
  content: { gap: space.md, paddingHorizontal: BLEED, paddingBottom: 2 },
  cell: { paddingHorizontal: BLEED, paddingBottom: space.md },
  header: { gap: space.md },
});
