import { startTransition, useEffect, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { DAY_FRAME_HEIGHT, space, target } from '@/constants/layout';
import { afterPaint } from '@/lib/helpers/after-paint';

const SHORTEST_ROW = target.glove + space.md;
const ROWS_AT_A_TIME = 6;

/** The most rows that can be in view at once. */
export function useScreenful(heightTaken: number): number {
  const { height } = useWindowDimensions();
  return Math.max(1, Math.ceil((height - DAY_FRAME_HEIGHT - heightTaken) / SHORTEST_ROW));
}

/** Some rows at first, then a few more each frame, so that a long day opens as fast as a short one. */
export function useMounting<Row>(rows: Row[], atFirst: number): Row[] {
  const [count, setCount] = useState(atFirst);
  if (count >= rows.length && count !== Infinity) setCount(Infinity);

  useEffect(() => {
    if (count !== Infinity) return afterPaint(() => startTransition(() => setCount(count + ROWS_AT_A_TIME)));
  }, [count]);

  return useMemo(() => rows.slice(0, count), [rows, count]);
}
