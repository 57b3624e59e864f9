import type { ViewProps } from 'react-native';

export type BoxProps = Pick<
  ViewProps,
  'children' | 'style' | 'role' | 'accessible' | 'aria-label' | 'aria-hidden' | 'testID'
>;
