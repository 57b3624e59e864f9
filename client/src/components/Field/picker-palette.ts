import type { CSSProperties } from 'react';
import { useColors } from '@/constants/theme';

/** The theme, as the variables that the web's date and time pickers' style sheets read. */
export function usePickerPalette(): CSSProperties & Record<`--${string}`, string> {
  const colors = useColors();
  return {
    '--surface': colors.inset,
    '--text': colors.strong,
    '--muted': colors.muted,
    '--hover': colors.pressed,
    '--action': colors.action,
    '--on-action': colors.onAction,
  };
}
