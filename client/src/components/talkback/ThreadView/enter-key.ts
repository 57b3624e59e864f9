import type { TextInputKeyPressEvent } from 'react-native';

/** On a phone's keyboard, Enter starts a new line. */
export function isSendKey(_event: TextInputKeyPressEvent): boolean {
  return false;
}
