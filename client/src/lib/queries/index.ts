import { Refusal } from '@crew/core/refusal';
import { QueryCache, QueryClient, type Query, type QueryKey } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist: false` keeps a query out of the device's copy. */
    queryMeta: { persist?: boolean };
  }
}

const FRESH_MS = 30_000;

const emptied = new WeakSet<object>();

function empty(query: Pick<Query, 'setState'>): void {
  emptied.add(query);
  query.setState({ data: undefined });
}

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      // What the server now hides must not linger on screen or on the device.
      const hidden = error instanceof Refusal && (error.status === 403 || error.status === 404);
      if (!hidden) return;
      const [subject, id, ...rest] = query.queryKey;
      empty(query);
      if (subject === 'shows' && typeof id === 'string' && rest.length === 0) forgetShow(id);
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

/** Drops what is held about a show: its own queries, and the lists out of view that name it. */
export function forgetShow(showId: string): void {
  const cache = queryClient.getQueryCache();
  for (const query of cache.getAll()) {
    const own = query.queryKey[1] === showId;
    if (query.getObserversCount() > 0) {
      if (own) empty(query);
    } else if (own || JSON.stringify(query.state.data ?? null).includes(`"${showId}"`)) {
      cache.remove(query);
    }
  }
}

/** Options for a record that starts from a list's copy, so that it opens at once and offline. */
export function startingFrom<Data>(
  queryKey: QueryKey,
  listed: () => Data | undefined,
): { queryKey: QueryKey; initialData: () => Data | undefined; initialDataUpdatedAt: number } {
  function initialData(): Data | undefined {
    // It is asked for again whenever the data is gone, and the list may still hold what the server hides.
    const query = queryClient.getQueryCache().find({ queryKey });
    return query && emptied.has(query) ? undefined : listed();
  }
  return { queryKey, initialData, initialDataUpdatedAt: 0 };
}
