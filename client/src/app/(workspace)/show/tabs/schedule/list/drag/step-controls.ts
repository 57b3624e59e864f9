import type { ViewProps } from 'react-native';

/** Lets a screen reader's swipe up or down move a row by one place. */
export function stepControls(onStep: (places: -1 | 1) => void): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? -1 : 1),
  };
}
