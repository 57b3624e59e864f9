import { addScript, namedFiles } from '@/lib/device/web-app/page-files';
import { lazyCode } from '@/lib/helpers/lazy-code';

export const entryCode = lazyCode(async () => {
  await Promise.all(namedFiles('entry-chunk').map((file) => addScript(file)));
  return import('./entry');
});
