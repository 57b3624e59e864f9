import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { RowDrag } from './row-drag';

/** Lies over a handle, and takes the finger or the mouse. */
export function Grip({ drag, itemId }: { drag: RowDrag; itemId: string }): ReactElement {
  const grip = useRef<View>(null);
  useLayoutEffect(() => {
    const view = grip.current;
    if (!view) return;
    drag.grips.set(itemId, view);
    return () => void drag.grips.delete(itemId);
  }, [drag, itemId]);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .maxPointers(1)
    .onBegin(({ absoluteY }) => drag.lift(itemId, absoluteY))
    .onUpdate(({ absoluteY }) => drag.move(absoluteY))
    .onFinalize((_event, completed) => (completed ? drag.drop() : drag.letGo()));

  return (
    <GestureDetector gesture={pan}>
      <View ref={grip} collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
