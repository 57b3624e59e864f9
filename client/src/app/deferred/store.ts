import * as entry from './entry';
import type { DeferredState } from './types';

// A device has the whole bundle already.
const LOADED: DeferredState = { entry, failed: false };

export function useDeferred(_needed: boolean): DeferredState {
  return LOADED;
}
