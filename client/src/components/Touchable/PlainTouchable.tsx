import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { filled } from '@/constants/paints';
import { useColors } from '@/constants/theme';

interface Props extends PressableProps {
  style: StyleProp<ViewStyle>;
}

/** A button that is shaded when pressed, where a ripple costs too much: in each row of a list, or on a quick reply. */
export function PlainTouchable({ style, ...pressable }: Props): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      {...pressable}
      style={({ pressed, hovered }) => [
        style,
        hovered && filled(colors.inset),
        pressed && filled(colors.pressed),
      ]}
    />
  );
}
