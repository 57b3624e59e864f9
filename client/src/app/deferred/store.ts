import * as entry from './entry';
import type { DeferredState } from './types';

// A device has the whole bundle already.
const LOADED: DeferredState = { entry, failed: false };

export async function loadDeferred(): Promise<void> {}

export function useDeferred(_needed: boolean): DeferredState {
  return LOADED;
}
