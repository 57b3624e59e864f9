import { CANVAS } from '@crew/core/plots/geometry';
import type { PlotItem } from '@crew/core/plots/schemas';
import { inDrawingOrder, transformOf } from '@crew/core/plots/symbols';
import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { AfterPaint } from '@/components/AfterPaint';
import { useColors } from '@/constants/theme';
import { Glyph } from './Glyph';

const WIDTH = 104;

export function PlotThumbnail({ items }: { items: PlotItem[] }): ReactElement {
  const { width, height } = CANVAS;
  return (
    <Svg width={WIDTH} height={(WIDTH * height) / width} viewBox={`0 0 ${width} ${height}`} aria-hidden>
      <Rect width={width} height={height} rx={24} fill={useColors().inset} />
      <AfterPaint>
        {inDrawingOrder(items).map((item, index) => (
          <Glyph key={index} item={item} strokeWidth={3} transform={transformOf(item)} />
        ))}
      </AfterPaint>
    </Svg>
  );
}
