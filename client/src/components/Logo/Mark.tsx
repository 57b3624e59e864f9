import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '@/constants/theme';
import { MARK, type MarkProps } from './drawing';

export function Mark({ size }: MarkProps): ReactElement {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox={MARK.viewBox} aria-hidden>
      <Rect {...MARK.tile} fill={colors.accent} />
      <Path {...MARK.strokes} stroke={colors.onAccent} />
    </Svg>
  );
}
