import { Refusal } from '@crew/core/refusal';
import { QueryCache, QueryClient } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist: false` keeps a query out of the device's copy. */
    queryMeta: { persist?: boolean };
  }
}

const FRESH_MS = 30_000;

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      // What the server now hides must not linger on screen or on the device.
      const hidden = error instanceof Refusal && (error.status === 403 || error.status === 404);
      if (hidden) query.setState({ data: undefined });
    },
  }),
  defaultOptions: {
    queries: {
      // Always try: a call that fails at once can be shown, while a paused one looks like a hang.
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: FRESH_MS,
      gcTime: Infinity,
      retry: false,
    },
    mutations: { networkMode: 'always' },
  },
});
