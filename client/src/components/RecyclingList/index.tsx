import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, RefAttributes } from 'react';
import { Cell } from './Cell';
import { RowKeys } from './row-keys';

// By default FlashList holds the visible rows in place, which hides a new first row above the fold.
const LET_ROWS_MOVE = { disabled: true };

/** A long list, which mounts only the rows near those in view. */
export function RecyclingList<Item>(
  props: FlashListProps<Item> & RefAttributes<FlashListRef<Item>>,
): ReactElement {
  function keyAt(index: number): string | undefined {
    const item = props.data?.[index];
    return item === undefined ? undefined : (props.keyExtractor?.(item, index) ?? String(index));
  }
  return (
    <RowKeys value={keyAt}>
      <FlashList maintainVisibleContentPosition={LET_ROWS_MOVE} CellRendererComponent={Cell} {...props} />
    </RowKeys>
  );
}
