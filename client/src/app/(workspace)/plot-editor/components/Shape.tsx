import { CANVAS, layerOf, nameOf, placeOf, SHAPES } from '@crew/core/plots/geometry';
import type { PlotItem } from '@crew/core/plots/schemas';
import { LABEL, labelOffset, RING } from '@crew/core/plots/symbols';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Label } from '@/components/Label';
import { Glyph } from '@/components/plots/PlotDrawing/Glyph';
import { useColors } from '@/constants/theme';

interface Props {
  item: PlotItem;
  scale: number;
  selected: boolean;
}

/** Memoised, so that an edit redraws one shape of the two hundred. */
export const Shape = memo(function Shape({ item, scale, selected }: Props): ReactElement {
  const colors = useColors();
  const width = SHAPES[item.type].width + 2 * RING;
  const height = SHAPES[item.type].height + 2 * RING;
  const box = {
    left: (item.x * CANVAS.width - width / 2) * scale,
    top: (item.y * CANVAS.height - height / 2) * scale,
    width: width * scale,
    height: height * scale,
    zIndex: layerOf(item.type),
  };
  const label = {
    top: (height / 2 + labelOffset(item)) * scale,
    left: ((width - LABEL.width) / 2) * scale,
    minWidth: LABEL.width * scale,
    maxWidth: LABEL.width * scale,
    fontSize: LABEL.fontSize * scale,
    lineHeight: LABEL.lineHeight * scale,
  };
  const drawing = (
    <Svg width={box.width} height={box.height} viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
      <Glyph type={item.type} />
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
    </Svg>
  );
  return (
    <View accessible role="img" aria-label={`${nameOf(item)}, ${placeOf(item)}`} style={[styles.shape, box]}>
      {item.rotation === 0 ? (
        drawing
      ) : (
        <View style={{ transform: [{ rotate: `${item.rotation}deg` }] }}>{drawing}</View>
      )}
      {item.label !== '' && (
        <Label
          color="strong"
          allowFontScaling={false}
          numberOfLines={3}
          style={[styles.shape, styles.label, label]}
        >
          {item.label}
        </Label>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  shape: { position: 'absolute', pointerEvents: 'none' },
  label: { textAlign: 'center', fontWeight: '600', userSelect: 'none' },
});
