import type { ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

export interface PlainTouchableProps extends Pick<
  PressableProps,
  'aria-label' | 'aria-busy' | 'aria-expanded' | 'aria-selected' | 'testID'
> {
  children: ReactNode;
  role?: 'button' | 'tab';
  disabled?: boolean;
  onPress?: () => void;
  style: StyleProp<ViewStyle>;
}
