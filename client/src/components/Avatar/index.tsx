import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/Label';
import { radius } from '@/constants/layout';
import { useColors } from '@/constants/theme';

function initialsOf(name: string): string {
  const firstLetters = name.split(/\s+/).flatMap((word) => Array.from(word).slice(0, 1));
  return [firstLetters.shift(), firstLetters.pop()].join('').toUpperCase();
}

export function Avatar({ name, size = 36 }: { name: string; size?: number }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: colors.accent }]}>
      <Label variant="meta" color="onAccent" bold allowFontScaling={false}>
        {initialsOf(name)}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
