import { bundledCode } from '@/lib/helpers/lazy-code';
import * as extras from './extras';

export const extrasCode = bundledCode(extras);
