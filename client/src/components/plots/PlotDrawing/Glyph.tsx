import type { PlotItem } from '@crew/core/plots/schemas';
import { outlineOf, STROKE_WIDTH, SYMBOLS } from '@crew/core/plots/symbols';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useColors } from '@/constants/theme';

interface Props {
  item: Pick<PlotItem, 'type' | 'width' | 'height'>;
  transform?: string;
  strokeWidth?: number;
}

export function Glyph({ item, transform, strokeWidth = STROKE_WIDTH }: Props): ReactElement | null {
  const colors = useColors();
  const { fill, ink } = SYMBOLS[item.type];
  const outline = outlineOf(item);
  if (!outline) return null;
  return (
    <Path
      d={outline}
      transform={transform}
      fill={fill ? colors[fill] : 'none'}
      stroke={colors[ink]}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
