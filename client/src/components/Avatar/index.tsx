import { isMarkedLocal, withoutLocalMark } from '@crew/core/passes/names';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar as PaperAvatar } from 'react-native-paper';
import { useColors } from '@/constants/theme';

function initialsOf(name: string): string {
  const firstLetters = withoutLocalMark(name)
    .split(/\s+/)
    .flatMap((word) => Array.from(word).slice(0, 1));
  return [firstLetters.shift(), firstLetters.pop()].join('').toUpperCase();
}

export function Avatar({ name, size = 36 }: { name: string; size?: number }): ReactElement {
  const colors = useColors();
  // A pass holder can type anyone's name, and so have their initials.
  const local = isMarkedLocal(name);
  return (
    <PaperAvatar.Text
      aria-hidden
      label={initialsOf(name)}
      size={size}
      color={local ? colors.strong : colors.onAccent}
      maxFontSizeMultiplier={1}
      labelStyle={[styles.initials, { lineHeight: size }]}
      style={{ backgroundColor: local ? colors.line : colors.accent }}
    />
  );
}

const styles = StyleSheet.create({
  initials: { fontSize: 14, fontWeight: '700' },
});
