import type { TextInputKeyPressEvent } from 'react-native';

/** Enter sends on a computer. With Shift or on a touch keyboard, it does not. */
export function isSendKey(event: TextInputKeyPressEvent): boolean {
  const { key, shiftKey } = event.nativeEvent as unknown as KeyboardEvent;
  return key === 'Enter' && !shiftKey && !matchMedia('(pointer: coarse)').matches;
}
