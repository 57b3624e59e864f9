import { useEffect } from 'react';
import { create } from 'zustand';
import { useOnline } from '@/lib/sync/connection';
import type { DeferredEntry, DeferredState } from './types';

/** Long enough for the first screen to be drawn and to have asked for its data. */
const HEAD_START_MS = 500;

// React.lazy would suspend each screen's first opening, and React holds a fallback for 300 ms.
const useLoaded = create<DeferredState>(() => ({ failed: false }));

export function loadDeferred(): Promise<void> {
  return import('./entry').then(
    (entry) => {
      useLoaded.setState({ entry, failed: false });
      entry.warmUp();
    },
    () => useLoaded.setState({ failed: true }),
  );
}

/** Call it before the entry is loaded. The listener then runs once, before any of the entry's screens is drawn. */
export function onDeferredLoaded(listener: (loaded: DeferredEntry) => void): void {
  useLoaded.subscribe(({ entry }, previous) => entry && !previous.entry && listener(entry));
}

/** Fetches the rest of the app: at once when it is needed, and otherwise after the first screen. */
export function useDeferred(needed: boolean): DeferredState {
  const state = useLoaded();
  const online = useOnline();
  useEffect(() => {
    if (state.entry) return;
    if (needed) return void loadDeferred();
    const timer = setTimeout(loadDeferred, HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [state.entry, needed, online]);
  return state;
}
