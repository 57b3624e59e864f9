import { memo, type ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { ItemRow, type RowSetting } from '../ItemRow';
import type { ScheduleRow } from '../rows';
import { shiftOf, type RowDrag } from './row-drag';
import { Sliding } from './Sliding';

const SLIDE = { transitionProperty: 'transform', transitionDuration: '150ms' } as const;

interface Props extends ScheduleRow, RowSetting {
  drag: RowDrag;
  index: number;
  style?: ViewStyle;
}

/** A row's place in the list: empty while the row is held, and standing aside while another passes. */
export const RowSlot = memo(function RowSlot({ drag, index, style, ...row }: Props): ReactElement {
  const held = useStore(drag.state, ({ hold }) => hold?.from === index);
  const shift = useStore(drag.state, ({ hold }) => hold && shiftOf(hold, index));
  // A drop takes the transition away with the shift, so the new order appears at once.
  const aside = shift !== undefined && { ...SLIDE, transform: [{ translateY: shift }] };
  return (
    <Sliding style={[style, aside, held && styles.empty]}>
      <ItemRow {...row} />
    </Sliding>
  );
});

const styles = StyleSheet.create({ empty: { opacity: 0 } });
