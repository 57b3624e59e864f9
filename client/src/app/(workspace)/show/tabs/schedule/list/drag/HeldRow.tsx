import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { radius } from '@/constants/layout';
import { themedStyles } from '@/constants/theme';
import { ItemRow, type RowSetting } from '../ItemRow';
import type { RowDrag } from './row-drag';

/** A copy of the held row, over the list. It follows a shared value, so moving it renders nothing. */
export function HeldRow({ drag, ...setting }: RowSetting & { drag: RowDrag }): ReactElement {
  const styles = useStyles();
  const hold = useStore(drag.state, (state) => state.hold);
  const travel = useSharedValue(0);
  const following = useAnimatedStyle(() => ({ transform: [{ translateY: travel.get() }] }));
  useEffect(() => drag.state.subscribe((state) => travel.set(state.travel)), [drag, travel]);
  useEffect(() => () => drag.letGo(), [drag]);

  return (
    <Animated.View aria-hidden style={following}>
      {hold && (
        <View style={[styles.lifted, { top: hold.top }]}>
          <ItemRow {...hold.row} {...setting} />
        </View>
      )}
    </Animated.View>
  );
}

const useStyles = themedStyles(({ surface, scrim }) => ({
  lifted: { borderRadius: radius.card, backgroundColor: surface, boxShadow: `0 4px 14px ${scrim}` },
}));
