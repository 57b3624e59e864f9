import { SHAPES } from '@crew/core/plots/geometry';
import type { ShapeType } from '@crew/core/plots/schemas';
import type { ReactElement } from 'react';
import Svg from 'react-native-svg';
import { Glyph } from '@/components/plots/PlotDrawing/Glyph';

const SIZE = 32;

export function GlyphIcon({ type }: { type: ShapeType }): ReactElement {
  const shrink = Math.min(1, (SIZE - 2) / SHAPES[type].width);
  return (
    <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`} aria-hidden>
      <Glyph type={type} transform={`scale(${shrink})`} strokeWidth={1.5 / shrink} />
    </Svg>
  );
}
