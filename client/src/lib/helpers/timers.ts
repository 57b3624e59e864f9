import type { StartTimer } from '@crew/core/outbox/retry';

/** The real clock, for the parts of core that wait. */
export const startTimer: StartTimer = (task, delayMs) => {
  const timer = setTimeout(task, delayMs);
  return () => clearTimeout(timer);
};
