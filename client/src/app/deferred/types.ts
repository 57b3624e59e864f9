import type * as entry from './entry';

export type DeferredEntry = typeof entry;

export interface DeferredState {
  entry?: DeferredEntry;
  failed: boolean;
}
