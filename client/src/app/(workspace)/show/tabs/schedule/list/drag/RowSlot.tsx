import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { shiftOf, type RowDrag } from './row-drag';
import { Sliding } from './Sliding';

const SLIDE = { transitionProperty: 'transform', transitionDuration: '150ms' } as const;

interface Props {
  drag: RowDrag;
  index: number;
  style?: ViewStyle;
  children: ReactNode;
}

/** A row's place in the list: empty while the row is held, and standing aside while another passes. */
export function RowSlot({ drag, index, style, children }: Props): ReactElement {
  const held = useStore(drag.state, ({ hold }) => hold?.from === index);
  const shift = useStore(drag.state, ({ hold }) => hold && shiftOf(hold, index));
  // A drop takes the transition away with the shift, so the new order appears at once.
  const aside = shift !== undefined && { ...SLIDE, transform: [{ translateY: shift }] };
  return <Sliding style={[style, aside, held && styles.empty]}>{children}</Sliding>;
}

const styles = StyleSheet.create({ empty: { opacity: 0 } });
