import { useDeferredValue, useState } from 'react';
import { useWindowDimensions, type ScrollViewProps } from 'react-native';
import { ROW_HEIGHT } from './Cell';

/** With the line under it. */
export const ROW_PITCH = ROW_HEIGHT + 1;
/** Rows that are ready beyond each edge of the screen. It is more than Page Down moves. */
const MARGIN = 15;
/** More rows are drawn only once the table has moved this many. */
const STEP = 4;

interface DrawnRows {
  from: number;
  /** The first that is not drawn. */
  to: number;
  onScroll: ScrollViewProps['onScroll'];
}

/** A row is drawn when it first comes near the screen. It then stays, and so keeps its focus and its editor. */
export function useDrawnRows(count: number, firstRow: number): DrawnRows {
  const screenful = Math.ceil(useWindowDimensions().height / ROW_PITCH);
  const [seen, setSeen] = useState({ highest: firstRow, lowest: firstRow });
  const margin = useDeferredValue(MARGIN, 0);
  return {
    from: Math.max(0, Math.min(seen.highest, count - screenful) - margin),
    to: Math.min(count, seen.lowest + screenful + margin),
    onScroll({ nativeEvent }) {
      const top = Math.round(nativeEvent.contentOffset.y / ROW_PITCH);
      if (top <= seen.highest - STEP) setSeen({ ...seen, highest: top });
      else if (top >= seen.lowest + STEP) setSeen({ ...seen, lowest: top });
    },
  };
}
