import { CANVAS } from '@crew/core/plots/geometry';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Label } from '@/components/Label';
import { radius, space, useBreakpoints } from '@/constants/layout';
import { useColors } from '@/constants/theme';

const { width, height, grid } = CANVAS;
const GRID_LINES = [
  ...Array.from({ length: width / grid - 1 }, (_, column) => `M${(column + 1) * grid} 0v${height}`),
  ...Array.from({ length: height / grid - 1 }, (_, row) => `M0 ${(row + 1) * grid}h${width}`),
].join('');
/** What the bar, the audience edge and the buttons take of the window's height. */
const FRAME_HEIGHT = 180;

interface Props {
  /** Draws the shapes, given the pixels to a canvas unit. */
  children: (scale: number) => ReactNode;
  /** Beside the board on a wide screen, under it on a narrow or upright one. */
  panel: ReactNode;
}

/** The grid and its audience edge, as large as fits. */
export function Board({ children, panel }: Props): ReactElement {
  const colors = useColors();
  const screen = useWindowDimensions();
  const sideBySide = useBreakpoints().twoColumns && screen.width > screen.height;
  const tallest = Math.max(height, screen.height - FRAME_HEIGHT);
  const [scale, setScale] = useState(0);
  return (
    <View style={[styles.layout, sideBySide && styles.sideBySide]}>
      <View
        style={[
          styles.board,
          sideBySide && styles.share,
          { maxWidth: (tallest * width) / height, backgroundColor: colors.surface },
        ]}
      >
        <View
          style={styles.canvas}
          onLayout={({ nativeEvent }) => setScale(nativeEvent.layout.width / width)}
        >
          <Svg
            viewBox={`0 0 ${width} ${height}`}
            width="100%"
            height="100%"
            style={StyleSheet.absoluteFill}
            aria-hidden
          >
            <Path d={GRID_LINES} stroke={colors.line} strokeWidth={0.5} />
            <Path
              d={`M${width / 2} 0v${height}`}
              stroke={colors.inputBorder}
              strokeWidth={0.5}
              strokeDasharray="4 4"
            />
          </Svg>
          {scale > 0 && children(scale)}
        </View>
        <Label variant="caps" color="surface" style={[styles.audience, { backgroundColor: colors.text }]}>
          Audience
        </Label>
      </View>
      <View style={[styles.layout, sideBySide && styles.panel]}>{panel}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { gap: space.md },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'center' },
  board: { borderRadius: radius.button, overflow: 'hidden' },
  share: { flex: 1 },
  canvas: { aspectRatio: width / height, overflow: 'hidden' },
  audience: { textAlign: 'center', paddingVertical: space.xs, letterSpacing: 2 },
  panel: { width: 332 },
});
