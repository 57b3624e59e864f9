import { useEffect } from 'react';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { useOnline } from '@/lib/sync/connection';

export interface CodeState<Exports> {
  loaded?: Exports;
  failed: boolean;
}

/** Code that a browser fetches after the first screen. */
export interface LazyCode<Exports> {
  useState: UseBoundStore<StoreApi<CodeState<Exports>>>;
  /** It never rejects. A failure is in the state, and another call tries again. */
  load: () => Promise<void>;
}

// React.lazy would suspend each screen's first opening, and React holds a fallback for 300 ms.
export function lazyCode<Exports>(fetchCode: () => Promise<Exports>): LazyCode<Exports> {
  const useState = create<CodeState<Exports>>(() => ({ failed: false }));
  let loading: Promise<void> | undefined;
  function fail(): void {
    loading = undefined;
    useState.setState({ failed: true });
  }
  const load = (): Promise<void> =>
    (loading ??= fetchCode().then((loaded) => useState.setState({ loaded, failed: false }), fail));
  return { useState, load };
}

/** For a phone, which has the whole bundle already. */
export function bundledCode<Exports>(loaded: Exports): LazyCode<Exports> {
  return { useState: create<CodeState<Exports>>(() => ({ loaded, failed: false })), load: async () => {} };
}

/** Fetches the code, at once or after a delay, and again whenever the connection changes. */
export function useCode<Exports>(
  { useState, load }: LazyCode<Exports>,
  delayMs?: number,
): CodeState<Exports> {
  const state = useState();
  const online = useOnline();
  useEffect(() => {
    if (state.loaded) return;
    if (delayMs === undefined) return void load();
    const timer = setTimeout(load, delayMs);
    return () => clearTimeout(timer);
  }, [state.loaded, load, delayMs, online]);
  return state;
}
