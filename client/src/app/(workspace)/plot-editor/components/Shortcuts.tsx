import type { ReactNode } from 'react';
import type { ShortcutsProps } from './Shortcuts.types';

/** A device reports no key presses to a view. The buttons do all that the keys do on the web. */
export function Shortcuts({ children }: ShortcutsProps): ReactNode {
  return children;
}
