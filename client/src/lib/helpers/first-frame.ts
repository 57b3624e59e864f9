import { afterPaint } from './after-paint';

/** A window that is out of sight paints nothing, and must still catch up. */
const UNPAINTED_MS = 200;

let held: (() => void)[] | undefined;

/** For a start that is sure to draw. What its first frame does not need waits until `noteFirstRender`. */
export function holdUntilFirstFrame(): void {
  held = [];
}

export const isBeforeFirstFrame = (): boolean => held !== undefined;

/** Runs the task at once, unless the app's first frame is still to come. Held tasks keep their order. */
export function afterFirstFrame(task: () => void): void {
  if (held) held.push(task);
  else task();
}

export const firstFrame = (): Promise<void> => new Promise(afterFirstFrame);

function release(): void {
  const tasks = held ?? [];
  held = undefined;
  for (const task of tasks) task();
}

/** Call once what the device holds has been rendered. */
export function noteFirstRender(): void {
  if (!held) return;
  afterPaint(release);
  setTimeout(release, UNPAINTED_MS);
}
