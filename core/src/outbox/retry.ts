/** Runs `task` after a delay, and returns what cancels it. */
export type StartTimer = (task: () => void, delayMs: number) => () => void;

const FIRST_RETRY_MS = 500;
export const LONGEST_RETRY_MS = 15_000;

export function retryDelay(failures: number): number {
  return Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
}
