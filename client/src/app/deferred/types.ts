import type * as entry from './entry';

export type DeferredEntry = typeof entry;

/** Components are the entry's names with a capital letter. */
export type DeferredScreen = Extract<keyof DeferredEntry, Capitalize<keyof DeferredEntry>>;

export interface DeferredState {
  entry?: DeferredEntry;
  failed: boolean;
}
