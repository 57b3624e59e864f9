import { addStyles, namedFiles } from '@/lib/device/web-app/page-files';
import { lazyCode } from '@/lib/helpers/lazy-code';

/** A browser's calendar and list of times. They are large, and a date or time can be typed without them. */
export const pickerCode = lazyCode(async () => {
  const [pickers] = await Promise.all([import('./pickers'), ...namedFiles('picker-styles').map(addStyles)]);
  return pickers;
});
