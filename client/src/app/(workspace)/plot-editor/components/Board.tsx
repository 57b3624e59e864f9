import { CANVAS } from '@crew/core/plots/geometry';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { radius, space, target } from '@/constants/layout';
import { useColors } from '@/constants/theme';

const ASPECT = CANVAS.width / CANVAS.height;
const PANEL = { width: 348, leastHeight: 190 };
const LEAST_WIDTH = 160;

interface Props {
  /** Draws the canvas, given the pixels to a canvas unit when all of it is in view. */
  children: (scale: number) => ReactNode;
  /** Beside the board on a wide screen, under it on an upright one. It scrolls, and the board stays in view. */
  panel: ReactNode;
  onZoomIn?: () => void;
  onZoomOut?: () => void;
}

/** The canvas and its audience edge, as large as fits. */
export function Board({ children, panel, onZoomIn, onZoomOut }: Props): ReactElement {
  const colors = useColors();
  const screen = useWindowDimensions();
  const [room, setRoom] = useState<{ width: number; height: number }>();
  const sideBySide = screen.width > screen.height && screen.width >= PANEL.width + 2 * LEAST_WIDTH;
  const widest = (room?.width ?? 0) - (sideBySide ? PANEL.width + space.md : 0);
  const tallest = (room?.height ?? 0) - target.normal - (sideBySide ? 0 : PANEL.leastHeight);
  const width = Math.max(LEAST_WIDTH, Math.min(widest, tallest * ASPECT));
  return (
    <View
      style={[styles.layout, sideBySide && styles.sideBySide, !room && styles.unmeasured]}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <View style={[styles.board, sideBySide && styles.atTop, { backgroundColor: colors.surface }]}>
        <View style={[styles.canvas, { width, height: width / ASPECT }]}>
          {room && children(width / CANVAS.width)}
        </View>
        <Row
          justify="space-between"
          style={[styles.edge, { borderColor: colors.text, backgroundColor: colors.inset }]}
        >
          <IconButton icon="zoom-out" label="Zoom out" disabled={!onZoomOut} onPress={() => onZoomOut?.()} />
          <Label variant="caps" color="text" style={styles.audience}>
            Audience
          </Label>
          <IconButton icon="zoom-in" label="Zoom in" disabled={!onZoomIn} onPress={() => onZoomIn?.()} />
        </Row>
      </View>
      <View style={[styles.panel, sideBySide && styles.beside]}>{panel}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, gap: space.md },
  unmeasured: { opacity: 0 },
  sideBySide: { flexDirection: 'row', justifyContent: 'center' },
  board: { borderRadius: radius.button, overflow: 'hidden' },
  atTop: { alignSelf: 'flex-start' },
  canvas: { alignSelf: 'center', overflow: 'hidden' },
  edge: { borderTopWidth: 2 },
  audience: { letterSpacing: 2 },
  panel: { flex: 1, gap: space.sm },
  beside: { maxWidth: 1.5 * PANEL.width },
});
