import type { KeyboardEvent } from 'react';
import type { ViewProps } from 'react-native';

const STEPS: Partial<Record<string, -1 | 1>> = { ArrowUp: -1, ArrowDown: 1 };

/** Lets the arrow keys move a row by one place. React Native's types have neither key events nor `touchAction`. */
export function stepControls(onStep: (places: -1 | 1) => void): ViewProps {
  const controls: object = {
    role: 'button',
    tabIndex: 0,
    'aria-keyshortcuts': Object.keys(STEPS).join(' '),
    // Without this a finger on the handle scrolls the page instead of dragging.
    style: { touchAction: 'none', cursor: 'grab' },
    onKeyDown(event: KeyboardEvent) {
      const step = STEPS[event.key];
      if (!step) return;
      event.preventDefault();
      onStep(step);
    },
  };
  return controls;
}
