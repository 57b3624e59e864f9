import { SHAPES } from '@crew/core/plots/geometry';
import type { ShapeType } from '@crew/core/plots/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Icon } from '@/components/Icon';
import { Glyph } from '@/components/plots/PlotDrawing/Glyph';

const SIZE = 32;

export function GlyphIcon({ type }: { type: ShapeType }): ReactElement {
  if (type === 'text') {
    return (
      <View style={styles.centred}>
        <Icon name="type" size={22} color="text" />
      </View>
    );
  }
  const shrink = Math.min(1, (SIZE - 2) / SHAPES[type].width);
  return (
    <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`} aria-hidden>
      <Glyph item={{ type }} transform={`scale(${shrink})`} strokeWidth={1.5 / shrink} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  centred: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
