import type { ShapeType } from '@crew/core/plots/schemas';
import { SYMBOLS } from '@crew/core/plots/symbols';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useColors } from '@/constants/theme';

interface Props {
  type: ShapeType;
  transform?: string;
  strokeWidth?: number;
}

export function Glyph({ type, transform, strokeWidth = 1.4 }: Props): ReactElement {
  const colors = useColors();
  const { outline, fill, ink } = SYMBOLS[type];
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
