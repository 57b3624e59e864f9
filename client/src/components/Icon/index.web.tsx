import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { unstable_createElement } from 'react-native-web';
import { inked, lettered } from '@/constants/paints';
import { useColors } from '@/constants/theme';
import type { IconProps } from './types';

// It rejects only when it tires of waiting, and the browser carries on fetching.
Feather.loadFont().catch(() => undefined);

/** Plain text, which a browser redraws when its font arrives. Feather's component checks the font for each icon. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  return unstable_createElement('div', {
    'aria-hidden': true,
    'data-words': '',
    style: [styles.glyph, lettered(size), inked(useColors()[color])],
    children: String.fromCodePoint(Number(Feather.glyphMap[name])),
  });
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Feather.getFontFamily(), fontWeight: 'normal', userSelect: 'none' },
});
