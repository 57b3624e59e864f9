import type { ReactElement } from 'react';
import { useColors } from '@/constants/theme';
import { MARK, type MarkProps } from './drawing';

/** The browser's own SVG, which keeps react-native-svg out of the first screen's download. */
export function Mark({ size }: MarkProps): ReactElement {
  const colors = useColors();
  return (
    <svg width={size} height={size} viewBox={MARK.viewBox} aria-hidden>
      <rect {...MARK.tile} fill={colors.accent} />
      <path {...MARK.strokes} stroke={colors.onAccent} />
    </svg>
  );
}
