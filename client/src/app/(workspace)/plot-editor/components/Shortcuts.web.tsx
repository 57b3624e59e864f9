import type { DraftAction } from '@crew/core/plots/draft';
import type { KeyboardEvent, ReactElement } from 'react';
import { ADJUSTMENTS } from '../adjustments';
import type { ShortcutsProps } from './Shortcuts.types';

const KEYS: Record<string, DraftAction> = {
  ArrowLeft: ADJUSTMENTS.left,
  ArrowRight: ADJUSTMENTS.right,
  ArrowUp: ADJUSTMENTS.up,
  ArrowDown: ADJUSTMENTS.down,
  r: ADJUSTMENTS.clockwise,
  R: ADJUSTMENTS.anticlockwise,
  w: ADJUSTMENTS.wider,
  W: ADJUSTMENTS.narrower,
  h: ADJUSTMENTS.deeper,
  H: ADJUSTMENTS.shallower,
  d: ADJUSTMENTS.duplicate,
  n: ADJUSTMENTS.next,
  N: ADJUSTMENTS.previous,
  Delete: ADJUSTMENTS.remove,
  Backspace: ADJUSTMENTS.remove,
};
const COMMAND_KEYS: Record<string, DraftAction> = { z: { type: 'undo' } };

/** Makes the canvas one tab stop that takes keys. */
export function Shortcuts({ dispatch, children }: ShortcutsProps): ReactElement {
  function press(event: KeyboardEvent): void {
    const action = (event.ctrlKey || event.metaKey ? COMMAND_KEYS : KEYS)[event.key];
    if (!action || event.altKey) return;
    event.preventDefault();
    dispatch(action);
  }

  return (
    <div
      role="application"
      aria-label="Plot. N selects the next shape, the arrow keys move it, R turns it, W and H resize it, D duplicates it and Delete removes it."
      tabIndex={0}
      onKeyDown={press}
      style={{
        position: 'absolute',
        inset: 0,
        outlineOffset: -2,
        borderRadius: '12px 12px 0 0',
        cursor: 'grab',
      }}
    >
      {children}
    </div>
  );
}
