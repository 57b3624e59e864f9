import type { TextInputKeyPressEvent } from 'react-native';

/** Enter sends on a computer. With Shift, on a touch keyboard or while composing a character, it does not. */
export function isSendKey(event: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
  return key === 'Enter' && !shiftKey && !isComposing && !matchMedia('(pointer: coarse)').matches;
}
