import type { RefObject } from 'react';
import type { TextInput } from 'react-native';

/** A device's modals leave `autoFocus` alone. */
export function reclaimFocus(_box: RefObject<TextInput | null>): void {}
