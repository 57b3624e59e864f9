import type { DraftAction } from '@crew/core/plots/draft';
import { CANVAS, layerOf, movedBy, shapeAt } from '@crew/core/plots/geometry';
import type { PlotItem } from '@crew/core/plots/schemas';
import { startTransition, useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { target } from '@/constants/layout';
import { Shape } from './Shape';

/** A press that travels fewer pixels than this only selects. */
const TAP_SLOP = 4;
const AT_REST = { right: 0, down: 0 };

interface Props {
  items: PlotItem[];
  selected: number | null;
  scale: number;
  dispatch: (action: DraftAction) => void;
}

/**
 * One gesture serves every shape, so crowded shapes go to the nearest and not to the last drawn.
 * Nothing renders during a drag: the held shape follows a shared value until it is let go.
 */
export function DragSurface({ items, selected, scale, dispatch }: Props): ReactElement {
  const grip = useSharedValue<{ index: number; x: number; y: number } | null>(null);
  const travel = useSharedValue(AT_REST);
  const following = useAnimatedStyle(() => ({
    // Perspective changes nothing flat, but gives the shape a layer that moves without repainting the rest.
    transform: [
      { perspective: 1_000 },
      { translateX: travel.get().right },
      { translateY: travel.get().down },
    ],
  }));
  useLayoutEffect(() => travel.set(AT_REST), [items, travel]);

  // Drawn in slices between the finger's moves, since a full plot takes a while.
  const edit = (action: DraftAction): void => startTransition(() => dispatch(action));

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .maxPointers(1)
    .onBegin(({ x, y, absoluteX, absoluteY }) => {
      const point = { x: x / scale / CANVAS.width, y: y / scale / CANVAS.height };
      const index = shapeAt(items, point, target.normal / 2 / scale);
      grip.set(index === null ? null : { index, x: absoluteX, y: absoluteY });
      edit({ type: 'select', index });
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      const from = grip.get();
      if (from) travel.set({ right: absoluteX - from.x, down: absoluteY - from.y });
    })
    .onEnd(({ absoluteX, absoluteY }, completed) => {
      const from = grip.get();
      const item = from && items[from.index];
      if (!item) return;
      const [right, down] = [absoluteX - from.x, absoluteY - from.y];
      if (!completed || Math.hypot(right, down) < TAP_SLOP) travel.set(AT_REST);
      else edit({ type: 'place', position: movedBy(item, right / scale, down / scale) });
    });

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {items.map((item, index) =>
          index === selected ? (
            <Animated.View key={index} style={[styles.held, { zIndex: layerOf(item.type) }, following]}>
              <Shape item={item} scale={scale} selected />
            </Animated.View>
          ) : (
            <Shape key={index} item={item} scale={scale} selected={false} />
          ),
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ held: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
