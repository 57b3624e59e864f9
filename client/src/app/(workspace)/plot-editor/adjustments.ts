import type { DraftAction } from '@crew/core/plots/draft';
import { CANVAS } from '@crew/core/plots/geometry';

const MOVE_UNITS = CANVAS.grid / 4;
const GROW_UNITS = 4;
const TURN_DEGREES = 15;

/** What one press of a button or key does to the selected shape. */
export const ADJUSTMENTS = {
  left: { type: 'moveBy', right: -MOVE_UNITS, down: 0 },
  right: { type: 'moveBy', right: MOVE_UNITS, down: 0 },
  up: { type: 'moveBy', right: 0, down: -MOVE_UNITS },
  down: { type: 'moveBy', right: 0, down: MOVE_UNITS },
  clockwise: { type: 'turn', degrees: TURN_DEGREES },
  anticlockwise: { type: 'turn', degrees: -TURN_DEGREES },
  wider: { type: 'growBy', wider: GROW_UNITS, deeper: 0 },
  narrower: { type: 'growBy', wider: -GROW_UNITS, deeper: 0 },
  deeper: { type: 'growBy', wider: 0, deeper: GROW_UNITS },
  shallower: { type: 'growBy', wider: 0, deeper: -GROW_UNITS },
  duplicate: { type: 'duplicate' },
  previous: { type: 'select-next', step: -1 },
  next: { type: 'select-next', step: 1 },
  remove: { type: 'remove' },
} satisfies Record<string, DraftAction>;
