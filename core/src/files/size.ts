// Kept apart from the schemas, so that the service worker can have them without zod.
export const FILE_LIMIT_BYTES = 209_715_200;
export const FILE_TOO_LARGE = 'A file can be at most 200 MB';

const UNITS = ['KB', 'MB', 'GB'];
const STEP = 1024;

/** In steps of 1,024, so that the largest file allowed reads "200 MB". */
export function formatSize(bytes: number): string {
  if (bytes < STEP) return bytes === 1 ? '1 byte' : `${bytes} bytes`;
  let amount = bytes / STEP;
  let unit = 0;
  for (; Math.round(amount) >= STEP && unit < UNITS.length - 1; unit += 1) amount /= STEP;
  return `${amount < 100 ? Number(amount.toFixed(1)) : Math.round(amount)} ${UNITS[unit]}`;
}
