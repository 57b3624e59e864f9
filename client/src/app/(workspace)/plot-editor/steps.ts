import type { DraftAction } from '@crew/core/plots/draft';
import { CANVAS } from '@crew/core/plots/geometry';

const NUDGE = CANVAS.grid / 4;
const TURN_DEGREES = 15;

/** What one press of a button or key does to the selected shape. */
export const STEPS = {
  left: { type: 'nudge', right: -NUDGE, down: 0 },
  right: { type: 'nudge', right: NUDGE, down: 0 },
  up: { type: 'nudge', right: 0, down: -NUDGE },
  down: { type: 'nudge', right: 0, down: NUDGE },
  clockwise: { type: 'turn', degrees: TURN_DEGREES },
  anticlockwise: { type: 'turn', degrees: -TURN_DEGREES },
  previous: { type: 'select-next', step: -1 },
  next: { type: 'select-next', step: 1 },
  remove: { type: 'remove' },
} satisfies Record<string, DraftAction>;
