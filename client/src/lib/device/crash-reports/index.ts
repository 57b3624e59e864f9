// Expo sets up `import()` in a browser, and this module runs before any other has asked for it.
import 'expo';

let reporter: Promise<typeof import('./sentry') | undefined> | undefined;

/**
 * Starts Sentry once, if this build or the server names a DSN. Without one, none of it is loaded. In a browser it
 * shares code with the deferred entry, which `loadShared` fetches.
 */
export function startCrashReports(loadShared: () => Promise<void>, serverDsn?: string | null): void {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN || serverDsn;
  if (!dsn) return;
  reporter ??= loadShared()
    .then(() => import('./sentry'))
    .then(
      (sentry) => {
        sentry.start(dsn);
        return sentry;
      },
      // Offline, the download fails. That is no reason to disturb anyone; the next call tries again.
      () => (reporter = undefined),
    );
}

/** For an error that a boundary caught. Uncaught ones are reported without this. */
export function reportCrash(error: unknown): void {
  void reporter?.then((sentry) => sentry?.captureException(error));
}
