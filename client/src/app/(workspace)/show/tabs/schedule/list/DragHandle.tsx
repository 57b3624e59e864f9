import type { ScheduleItem } from '@crew/core/schedule/schemas';
import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Icon } from '@/components/Icon';
import { radius, target } from '@/constants/layout';
import { stepControls } from './step-controls';

export type StepItem = (item: ScheduleItem, places: -1 | 1) => void;

/** Undefined while the list cannot be reordered. */
export const StepContext = createContext<StepItem | undefined>(undefined);

export function DragHandle({ item }: { item: ScheduleItem }): ReactElement {
  const step = useContext(StepContext);
  const controls = step && {
    ...stepControls((places) => step(item, places)),
    'aria-label': `Reorder ${item.label}`,
  };
  return (
    <Sortable.Handle style={styles.fill}>
      <View {...controls} style={[styles.handle, controls?.style, !step && styles.off]}>
        <Icon name="menu" color="muted" />
      </View>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  fill: { flexDirection: 'row', flexGrow: 0, alignSelf: 'stretch' },
  handle: {
    width: target.normal,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  off: { opacity: 0.4 },
});
