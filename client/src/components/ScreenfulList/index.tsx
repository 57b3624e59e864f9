import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { RecyclingList } from '@/components/RecyclingList';
import { DAY_FRAME_HEIGHT, SCREENFUL_AT_ONCE } from '@/constants/layout';
import { usePainted } from '@/lib/helpers/after-paint';

/** A list that opens with no more rows than this mounts them all. */
const SHORT = 25;
/** It stays so until it has more than this, since the change loses its place. */
const OUTGROWN = 45;
const SCROLLING = { keyboardShouldPersistTaps: 'handled', tabIndex: 0 } as const;

interface Props<Item> {
  items: Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  /** The least that a row takes, with its gap. */
  rowHeight: number;
  /** Must hold no field, because it is mounted anew when a short list becomes long. */
  header?: ReactNode;
  empty?: ReactNode;
  footer?: ReactElement;
  /** Given while there are more rows to fetch. */
  onEndReached?: () => void;
}

/**
 * The list of a day's tab. Its first frame has one screenful of rows, laid out once, where a recycling list would
 * measure and place them up to three times. The other rows follow after that frame, and are recycled if many.
 */
export function ScreenfulList<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { items, renderItem, rowHeight, header, empty, footer, onEndReached } = props;
  const { height } = useWindowDimensions();
  const [screenful] = useState(
    Math.min(SHORT, Math.max(1, Math.ceil((height - DAY_FRAME_HEIGHT) / rowHeight))),
  );
  const [long, setLong] = useState(items.length > SHORT);
  if (!long && (items.length > OUTGROWN || onEndReached)) setLong(true);
  const drawn = usePainted() ? items : items.slice(0, screenful);

  const top = (
    <>
      {header}
      {(long ? drawn.slice(0, screenful) : drawn).map((item, index) => (
        <Fragment key={item.id}>{renderItem(item, index)}</Fragment>
      ))}
      {items.length === 0 && empty}
    </>
  );
  if (!long) {
    return (
      <ScrollView {...SCROLLING} style={styles.fill}>
        {top}
        {footer}
      </ScrollView>
    );
  }
  return (
    <RecyclingList
      {...SCROLLING}
      data={drawn.slice(screenful)}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, screenful + index)}
      ListHeaderComponent={top}
      ListFooterComponent={footer}
      overrideProps={SCREENFUL_AT_ONCE}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
