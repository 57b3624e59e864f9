import type { FlashListRef } from '@shopify/flash-list';

/** Of a row too tall to show half of itself, this much counts. */
const ENOUGH_PIXELS = 120;

/** The indices of the rows that can be read now. The list's own report misses a row replaced in place. */
export function visibleRows<Item>(list: FlashListRef<Item>, count: number): number[] {
  const top = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  const bottom = top + list.getWindowSize().height;
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const rows: number[] = [];
  for (let index = Math.max(startIndex, 0); index <= Math.min(endIndex, count - 1); index += 1) {
    const { y = 0, height = 0 } = list.getLayout(index) ?? {};
    const shown = Math.min(y + height, bottom) - Math.max(y, top);
    if (shown >= Math.min(height / 2, ENOUGH_PIXELS)) rows.push(index);
  }
  return rows;
}
