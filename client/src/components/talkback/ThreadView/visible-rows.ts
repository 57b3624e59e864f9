import type { FlashListRef } from '@shopify/flash-list';

/** Of a row too tall to show half of itself, this much counts. */
const ENOUGH_PIXELS = 120;

/**
 * The indices of the rows that can be read now. The list's own report misses a row replaced in place, and
 * takes a thread too short to scroll for one scrolled to its last row.
 */
export function visibleRows<Item>(list: FlashListRef<Item>, count: number): number[] {
  const { height: windowHeight } = list.getWindowSize();
  const furthest = Math.max(0, list.getChildContainerDimensions().height - windowHeight);
  const top = Math.min(list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset(), furthest);
  const rows: number[] = [];
  for (let index = count - 1; index >= 0; index -= 1) {
    const layout = list.getLayout(index);
    if (!layout) continue;
    const { y, height } = layout;
    if (y + height <= top) break;
    const shown = Math.min(y + height, top + windowHeight) - Math.max(y, top);
    if (shown >= Math.min(height / 2, ENOUGH_PIXELS)) rows.unshift(index);
  }
  return rows;
}
