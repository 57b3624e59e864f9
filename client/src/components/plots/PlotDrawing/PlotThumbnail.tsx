import { CANVAS, layerOf } from '@crew/core/plots/geometry';
import type { PlotItem } from '@crew/core/plots/schemas';
import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { AfterPaint } from '@/components/AfterPaint';
import { useColors } from '@/constants/theme';
import { Glyph } from './Glyph';

const WIDTH = 104;

export function PlotThumbnail({ items }: { items: PlotItem[] }): ReactElement {
  const { width, height } = CANVAS;
  const layered = [...items].sort((a, b) => layerOf(a.type) - layerOf(b.type));
  return (
    <Svg width={WIDTH} height={(WIDTH * height) / width} viewBox={`0 0 ${width} ${height}`} aria-hidden>
      <Rect width={width} height={height} rx={24} fill={useColors().inset} />
      <AfterPaint>
        {layered.map(({ type, x, y, rotation }, index) => (
          <Glyph
            key={index}
            type={type}
            strokeWidth={3}
            transform={`translate(${x * width} ${y * height}) rotate(${rotation})`}
          />
        ))}
      </AfterPaint>
    </Svg>
  );
}
