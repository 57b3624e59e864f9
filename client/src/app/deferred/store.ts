import * as entry from './entry';
import type { DeferredEntry, DeferredState } from './types';

// A device has the whole bundle already.
const LOADED: DeferredState = { entry, failed: false };

export async function loadDeferred(): Promise<void> {}

export function onDeferredLoaded(listener: (loaded: DeferredEntry) => void): void {
  listener(entry);
}

export function useDeferred(_needed: boolean): DeferredState {
  return LOADED;
}
