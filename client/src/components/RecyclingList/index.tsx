import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, RefAttributes } from 'react';

// By default FlashList holds the visible rows in place, which hides a new first row above the fold.
const LET_ROWS_MOVE = { disabled: true };

/** A long list that is read from the top. */
export function RecyclingList<Item>(
  props: FlashListProps<Item> & RefAttributes<FlashListRef<Item>>,
): ReactElement {
  return <FlashList maintainVisibleContentPosition={LET_ROWS_MOVE} {...props} />;
}
