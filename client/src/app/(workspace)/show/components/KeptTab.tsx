import type { ReactElement } from 'react';
import type { KeptTabProps } from './KeptTab.types';

/** A phone cannot both keep a view's layout and hide it from a keyboard, so there the tab is drawn afresh. */
export function KeptTab({ shown, children }: KeptTabProps): ReactElement | null {
  return shown ? children : null;
}
