import type * as entry from './entry';

export type DeferredEntry = Omit<typeof entry, 'warmUp'>;

export interface DeferredState {
  entry?: DeferredEntry;
  failed: boolean;
}
