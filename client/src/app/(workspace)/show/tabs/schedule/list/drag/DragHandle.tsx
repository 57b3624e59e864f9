import type { ScheduleItem } from '@crew/core/schedule/schemas';
import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { radius, target } from '@/constants/layout';
import { Grip } from './Grip';
import type { RowDrag } from './row-drag';
import { stepControls } from './step-controls';

export type StepItem = (item: ScheduleItem, places: -1 | 1) => void;

/** Undefined while the list cannot be reordered. */
export const StepContext = createContext<StepItem | undefined>(undefined);
/** Undefined then too, and until the list is on screen: the gesture libraries are not needed to read it. */
export const DragContext = createContext<RowDrag | undefined>(undefined);

export function DragHandle({ item }: { item: ScheduleItem }): ReactElement {
  const step = useContext(StepContext);
  const drag = useContext(DragContext);
  const controls = step && {
    ...stepControls((places) => step(item, places)),
    'aria-label': `Reorder ${item.label}`,
  };
  return (
    <Box {...controls} style={[styles.handle, controls?.style, !step && styles.off]}>
      <Icon name="menu" color="muted" />
      {drag && <Grip drag={drag} itemId={item.id} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'relative',
    width: target.normal,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  off: { opacity: 0.4 },
});
