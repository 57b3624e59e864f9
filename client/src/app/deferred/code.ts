import { bundledCode } from '@/lib/helpers/lazy-code';
import * as entry from './entry';

export const entryCode = bundledCode(entry);
