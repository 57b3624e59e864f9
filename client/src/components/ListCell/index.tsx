import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A FlashList's `CellRendererComponent`. The web reports a layout a moment late, to the handler the cell had
 * before it was recycled, and FlashList throws if the list has shrunk past that row meanwhile.
 */
export function ListCell({ onLayout, ...view }: ViewProps): ReactElement {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
  });
  return <View {...view} onLayout={(event) => latest.current?.(event)} />;
}
