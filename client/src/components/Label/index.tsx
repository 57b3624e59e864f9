import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { inked } from '@/constants/paints';
import { useColors } from '@/constants/theme';
import type { WordsProps } from './types';
import { Words } from './Words';

const VARIANT_COLORS = {
  page: 'strong',
  time: 'strong',
  sheet: 'strong',
  card: 'strong',
  strong: 'strong',
  body: 'text',
  button: 'strong',
  meta: 'muted',
  small: 'muted',
  caps: 'muted',
} satisfies Record<keyof typeof variants, ColorName>;

interface Props extends WordsProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  bold?: boolean;
}

/** All text. Directly on the gradient, pass `color="strong"`. */
export function Label({ variant = 'body', color, bold, style, ...text }: Props): ReactElement {
  const paint = inked(useColors()[color ?? VARIANT_COLORS[variant]]);
  return <Words {...text} style={[styles.breaking, variants[variant], paint, bold && styles.bold, style]} />;
}

const variants = StyleSheet.create({
  page: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  time: { fontSize: 22, lineHeight: 28, fontWeight: '700', fontVariant: ['tabular-nums'] },
  sheet: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  card: { fontSize: 18, lineHeight: 23, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  button: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  meta: { fontSize: 14, lineHeight: 19 },
  small: { fontSize: 12, lineHeight: 16 },
  caps: { fontSize: 12, lineHeight: 16, fontWeight: '700', letterSpacing: 0.4, textTransform: 'uppercase' },
});

const styles = StyleSheet.create({
  // In a row, a browser would keep text as wide as its longest word and push its neighbours out.
  breaking: { minWidth: 0 },
  bold: { fontWeight: '700' },
});
