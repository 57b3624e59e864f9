import { CANVAS, layerOf, nameOf, placeOf, sizeOf } from '@crew/core/plots/geometry';
import type { PlotItem } from '@crew/core/plots/schemas';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect } from 'react-native-svg';
import { Glyph } from '@/components/plots/PlotDrawing/Glyph';
import { useColors } from '@/constants/theme';
import { ZoomedSvg } from './ZoomedSvg';

/** Around a selected shape, in canvas units. */
const RING = 4;
const HANDLE = 14;

interface Props {
  item: PlotItem;
  scale: number;
  selected: boolean;
  /** Shows the corner by which it is resized. */
  hasHandle?: boolean;
}

/** Memoised, so that an edit redraws one shape of the two hundred. */
export const Shape = memo(function Shape({ item, scale, selected, hasHandle }: Props): ReactElement {
  const colors = useColors();
  const width = sizeOf(item).width + 2 * RING;
  const height = sizeOf(item).height + 2 * RING;
  const box = {
    left: (item.x * CANVAS.width - width / 2) * scale,
    top: (item.y * CANVAS.height - height / 2) * scale,
    width: width * scale,
    height: height * scale,
    zIndex: layerOf(item.type),
  };
  const corner = RING * scale - HANDLE / 2;
  const drawing = (
    <ZoomedSvg
      width={box.width}
      height={box.height}
      viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
    >
      <Glyph item={item} />
      {selected && (
        <Rect
          x={1 - width / 2}
          y={1 - height / 2}
          width={width - 2}
          height={height - 2}
          rx={RING}
          fill="none"
          stroke={colors.actionText}
          strokeWidth={1.5}
          strokeDasharray="4 2"
        />
      )}
    </ZoomedSvg>
  );
  return (
    <View accessible role="img" aria-label={`${nameOf(item)}, ${placeOf(item)}`} style={[styles.shape, box]}>
      <View style={item.rotation !== 0 && { transform: [{ rotate: `${item.rotation}deg` }] }}>
        {drawing}
        {hasHandle && (
          <View style={[styles.handle, { right: corner, bottom: corner, backgroundColor: colors.action }]} />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  shape: { position: 'absolute', pointerEvents: 'none' },
  handle: { position: 'absolute', width: HANDLE, height: HANDLE, borderRadius: HANDLE / 2 },
});
