import { isOnline, useConnection } from '@/lib/sync/connection';
import { queryClient } from '@/lib/sync/queries';
import { useWebApp } from './store';

const isQuiet = (): boolean => queryClient.isFetching() === 0;

/** Has the service worker store one more file, and gives whether it has them all. */
function storeNext(worker: ServiceWorker): Promise<boolean | 'failed'> {
  const { port1, port2 } = new MessageChannel();
  worker.postMessage({ type: 'STORE_NEXT' }, [port2]);
  return new Promise((resolve) => (port1.onmessage = ({ data }) => resolve(data as boolean | 'failed')));
}

/**
 * Completes a first visit's copy of the app, a file at a time, whenever nothing has been fetched for `quietMs`.
 * Returns a function that stops.
 */
export function storeLaterFiles(quietMs: number, onQuiet: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let storing = false;

  async function store(): Promise<void> {
    if (!isQuiet()) return;
    onQuiet();
    const worker = useWebApp.getState().startsOffline && navigator.serviceWorker.controller;
    if (!worker || storing) return;
    storing = true;
    let complete: boolean | 'failed' = false;
    while (complete === false && isOnline() && isQuiet()) complete = await storeNext(worker);
    storing = false;
    if (complete === true) stop();
  }

  function wait(): void {
    clearTimeout(timer);
    timer = setTimeout(store, quietMs);
  }

  const stops = [
    queryClient.getQueryCache().subscribe(({ type }) => type === 'updated' && wait()),
    useConnection.subscribe(wait),
    useWebApp.subscribe(wait),
  ];
  function stop(): void {
    clearTimeout(timer);
    stops.forEach((unsubscribe) => unsubscribe());
  }
  wait();
  return stop;
}
