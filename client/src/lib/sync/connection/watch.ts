import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { serverUrl } from '@/lib/session/server-address';
import { call } from '@/lib/sync/api';
import { isOnline, noteServerSilent, useConnection } from '.';
import { onNetworkChange } from './network';
import { probeSilenceWith } from './silence';

const PROBE_EVERY_MS = 5_000;

/** The outcome of any call sets the connection's state, so there is nothing to do with this one's. */
export function probeServer(): void {
  if (serverUrl()) call('GET /health', {}, { timeout: PROBE_EVERY_MS }).catch(() => undefined);
}

/** Looks for the server while it is out of reach, and tells react-query when it is back. */
export function watchConnection(): void {
  let probing: ReturnType<typeof setInterval> | undefined;

  probeSilenceWith((signal) => void call('GET /health', {}, { signal }).catch(() => undefined));

  onlineManager.setEventListener((setOnline) =>
    useConnection.subscribe(({ online }, previous) => {
      if (online === previous.online) return;
      setOnline(online);
      clearInterval(probing);
      if (!online) probing = setInterval(() => focusManager.isFocused() && probeServer(), PROBE_EVERY_MS);
    }),
  );

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state === 'active');
      if (state === 'active' && !isOnline()) probeServer();
    });
    return () => subscription.remove();
  });

  onNetworkChange((connected) => (connected ? probeServer() : noteServerSilent()));
}
