import type { RefObject } from 'react';
import type { TextInput } from 'react-native';

/** The menu or sheet under a new sheet traps the focus for one frame more, and so undoes `autoFocus`. */
export function reclaimFocus(box: RefObject<TextInput | null>): void {
  requestAnimationFrame(() => {
    if (!document.activeElement?.matches('input, textarea')) box.current?.focus();
  });
}
