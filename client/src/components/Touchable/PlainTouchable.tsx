import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { filled } from '@/constants/paints';
import { useColors } from '@/constants/theme';
import type { PlainTouchableProps } from './types';

/** A button that is shaded when pressed, where a ripple costs too much: in a list's rows, a tab or a quick reply. */
export function PlainTouchable({
  children,
  style,
  onPress,
  ...pressable
}: PlainTouchableProps): ReactElement {
  const shade = filled(useColors().pressed);
  return (
    <Pressable role="button" {...pressable} onPress={() => onPress?.()} style={[styles.clipped, style]}>
      {({ pressed }) => (
        <>
          {pressed && <View style={[StyleSheet.absoluteFill, shade]} />}
          {children}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({ clipped: { overflow: 'hidden' } });
