/** Reports joining or leaving a network. Returns a function that stops. */
export function onNetworkChange(listener: (connected: boolean) => void): () => void {
  const report = (): void => listener(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  return () => {
    window.removeEventListener('online', report);
    window.removeEventListener('offline', report);
  };
}
