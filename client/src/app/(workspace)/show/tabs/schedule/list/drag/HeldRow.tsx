import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { radius } from '@/constants/layout';
import { themedStyles } from '@/constants/theme';
import type { ScheduleRow } from '../rows';
import type { RowDrag } from './row-drag';

interface Props {
  drag: RowDrag;
  renderRow: (row: ScheduleRow) => ReactElement;
}

/** A copy of the held row, over the list. It follows a shared value, so moving it renders nothing. */
export function HeldRow({ drag, renderRow }: Props): ReactElement {
  const styles = useStyles();
  const hold = useStore(drag.state, (state) => state.hold);
  const travel = useSharedValue(0);
  const following = useAnimatedStyle(() => ({ transform: [{ translateY: travel.get() }] }));
  useEffect(() => drag.state.subscribe((state) => travel.set(state.travel)), [drag, travel]);
  useEffect(() => () => drag.letGo(), [drag]);

  return (
    <Animated.View aria-hidden style={following}>
      {hold && <View style={[styles.lifted, { top: hold.top }]}>{renderRow(hold.row)}</View>}
    </Animated.View>
  );
}

const useStyles = themedStyles(({ surface, scrim }) => ({
  lifted: { borderRadius: radius.card, backgroundColor: surface, boxShadow: `0 4px 14px ${scrim}` },
}));
