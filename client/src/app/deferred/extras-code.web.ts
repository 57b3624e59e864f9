import { lazyCode } from '@/lib/helpers/lazy-code';
import { entryCode } from './code';

export const extrasCode = lazyCode(async () => {
  await entryCode.load();
  if (!entryCode.useState.getState().loaded) throw new Error('The extras cannot run without the entry');
  return import('./extras-chunk');
});
