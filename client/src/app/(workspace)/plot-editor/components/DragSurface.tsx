import type { DraftAction } from '@crew/core/plots/draft';
import {
  CANVAS,
  layerOf,
  movedBy,
  offset,
  shapeAt,
  sizeOf,
  turned,
  type Position,
} from '@crew/core/plots/geometry';
import type { PlacedLabel } from '@crew/core/plots/labels';
import { SHAPE_TYPES, type PlotItem } from '@crew/core/plots/schemas';
import { panned, positionUnder, zoomedAbout, type Viewport } from '@crew/core/plots/viewport';
import { startTransition, useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { target } from '@/constants/layout';
import { Grid } from './Grid';
import { Lettering } from './Lettering';
import { Shape } from './Shape';

/** A press that travels fewer pixels than this only selects. */
const TAP_SLOP = 4;
/** How many pixels from a corner's handle a press takes it. */
const HANDLE_REACH = 16;
const AT_REST = { right: 0, down: 0 };

interface Grip {
  act: 'pan' | 'move' | 'resize' | 'pinch';
  /** The shape under the press. */
  index: number | null;
  point: Position;
  absoluteX: number;
  absoluteY: number;
}

interface Props {
  items: PlotItem[];
  labels: PlacedLabel[];
  selected: number | null;
  /** The pixels to a canvas unit when all of it is in view. */
  scale: number;
  view: Viewport;
  onView: (view: Viewport) => void;
  onSelect: (index: number | null) => void;
  /** Left out for those who only look. */
  dispatch?: (action: DraftAction) => void;
  /** A shape whose size is set in another way. */
  fixed?: PlotItem;
}

/**
 * One gesture serves every shape, so crowded shapes go to the nearest and not to the last drawn.
 * Nothing renders during a drag or a pan: the held shape or the canvas follows a shared value until it is let go.
 */
export function DragSurface(props: Props): ReactElement {
  const { items, labels, selected, view, onView, onSelect, dispatch } = props;
  const { zoom } = view;
  const scale = props.scale * zoom;
  const frame = { width: CANVAS.width * props.scale, height: CANVAS.height * props.scale };
  // On a phone a shared value is set later, on another thread, so what the gestures read back is kept here.
  const grip = useRef<Grip | null>(null);
  const seen = useRef(view);
  const travel = useSharedValue(AT_REST);
  const looking = useSharedValue(view);
  const following = useAnimatedStyle(() => ({
    // Perspective changes nothing flat, but gives the shape a layer that moves without repainting the rest.
    transform: [
      { perspective: 1_000 },
      { translateX: travel.get().right },
      { translateY: travel.get().down },
    ],
  }));
  const sliding = useAnimatedStyle(() => {
    const live = looking.get();
    return {
      transform: [
        { translateX: (0.5 - live.x) * frame.width * live.zoom },
        { translateY: (0.5 - live.y) * frame.height * live.zoom },
        { scale: live.zoom / zoom },
      ],
    };
  });
  useLayoutEffect(() => travel.set(AT_REST), [items, travel]);
  useLayoutEffect(() => looking.set(view), [view, looking]);

  const chosen = items[selected ?? -1];
  const size = chosen && sizeOf(chosen);
  // On a shape that is smaller than a finger, the handle would be in the way of moving it.
  const hasHandle = Boolean(
    dispatch && size && chosen !== props.fixed && size.width * scale >= target.normal,
  );
  const inFrame = (x: number, y: number): Position => ({ x: x / frame.width, y: y / frame.height });

  function hold(held: Grip | null): void {
    grip.current = held;
    if (held) seen.current = view;
  }

  function look(live: Viewport): void {
    seen.current = live;
    looking.set(live);
  }

  function isOnHandle(point: Position): boolean {
    if (!hasHandle || !chosen || !size) return false;
    const [along, across] = turned(offset(chosen, point), -chosen.rotation);
    return Math.hypot(along - size.width / 2, across - size.height / 2) * scale <= HANDLE_REACH;
  }

  // Edits are transitions, drawn in slices between the finger's moves, since a full plot takes a while.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .maxPointers(1)
    .onBegin(({ x, y, absoluteX, absoluteY }) => {
      const point = positionUnder(view, inFrame(x, y));
      const press = { point, absoluteX, absoluteY };
      if (isOnHandle(point)) return hold({ ...press, act: 'resize', index: selected });
      const index = shapeAt(items, point, target.normal / 2 / scale);
      const isFloor = index === null || items[index]?.type === 'stage';
      const act = dispatch && !isFloor ? 'move' : 'pan';
      hold({ ...press, act, index });
      if (act === 'move') startTransition(() => onSelect(index));
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      const from = grip.current;
      if (!from) return;
      const [right, down] = [absoluteX - from.absoluteX, absoluteY - from.absoluteY];
      if (from.act === 'move') travel.set({ right, down });
      if (from.act === 'pan') look(panned(view, [right / scale, down / scale]));
      if (from.act === 'resize' && chosen) {
        const corner = movedBy(from.point, right / scale, down / scale);
        const [along, across] = turned(offset(chosen, corner), -chosen.rotation);
        startTransition(() => dispatch?.({ type: 'resize', size: { width: 2 * along, height: 2 * across } }));
      }
    })
    .onFinalize(({ absoluteX, absoluteY }, completed) => {
      const from = grip.current;
      if (!from || from.act === 'pinch') return;
      hold(null);
      const [right, down] = [absoluteX - from.absoluteX, absoluteY - from.absoluteY];
      const isTap = Math.hypot(right, down) < TAP_SLOP;
      const item = items[from.index ?? -1];
      if (from.act === 'move' && item && completed && !isTap) {
        const position = movedBy(item, right / scale, down / scale);
        startTransition(() => dispatch?.({ type: 'place', position }));
      } else travel.set(AT_REST);
      if (from.act === 'pan') onView(seen.current);
      if (from.act === 'pan' && isTap) onSelect(from.index);
    });

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(({ focalX, focalY }) => {
      hold({ act: 'pinch', index: null, point: inFrame(focalX, focalY), absoluteX: 0, absoluteY: 0 });
      travel.set(AT_REST);
    })
    .onUpdate((event) => {
      const from = grip.current;
      if (from) look(zoomedAbout(view, from.point, event.scale));
    })
    .onEnd(() => onView(seen.current));

  const canvas: ViewStyle = {
    position: 'absolute',
    left: (frame.width * (1 - zoom)) / 2,
    top: (frame.height * (1 - zoom)) / 2,
    width: frame.width * zoom,
    height: frame.height * zoom,
    pointerEvents: 'none',
  };
  const isHeld = ({ index }: PlacedLabel): boolean => index === selected;
  const lettering = (label: PlacedLabel): ReactElement => (
    <Lettering key={`${label.index} ${label.kind}`} label={label} scale={scale} marked={isHeld(label)} />
  );
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[canvas, sliding]}>
          <Grid scale={scale} />
          {items.map((item, index) =>
            index === selected ? (
              <Animated.View key={index} style={[styles.held, { zIndex: layerOf(item.type) }, following]}>
                <Shape item={item} scale={scale} selected hasHandle={hasHandle} />
              </Animated.View>
            ) : (
              <Shape key={index} item={item} scale={scale} selected={false} />
            ),
          )}
          {labels.filter((label) => !isHeld(label)).map(lettering)}
          <Animated.View style={[styles.held, styles.topmost, following]}>
            {labels.filter(isHeld).map(lettering)}
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  held: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  topmost: { zIndex: SHAPE_TYPES.length + 1 },
});
