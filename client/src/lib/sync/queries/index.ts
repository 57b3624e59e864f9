import type { Page } from '@crew/core/paging';
import { Refusal } from '@crew/core/refusal';
import {
  QueryClient,
  type InfiniteData,
  type Query,
  type QueryKey,
  type QueryOptions,
} from '@tanstack/react-query';
import type { DeclaredQuery } from './declaration';
import { RestoringCache } from './restoring-cache';

const FRESH_MS = 30_000;

const emptied = new WeakSet<object>();

function empty(query: Pick<Query, 'setState'>): void {
  emptied.add(query);
  query.setState({ data: undefined });
}

/** Whether the server no longer has something, or no longer lets me see it. */
export function isHidden(error: unknown): boolean {
  return error instanceof Refusal && (error.status === 403 || error.status === 404);
}

export const queryCache = new RestoringCache({
  onError(error, query) {
    // What the server now hides must not linger on screen or on the device.
    if (isHidden(error)) empty(query);
  },
});

export const queryClient: QueryClient = new QueryClient({
  queryCache,
  defaultOptions: {
    queries: {
      // Always try: a call that fails at once can be shown, while a paused one looks like a hang.
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: FRESH_MS,
      gcTime: Infinity,
      retry: false,
      // Left to itself, the library reports only the fields that a component has read. A sheet or list reads them a
      // moment after its parent has run the hook, and would stay loading if the fetch failed in between.
      notifyOnChangeProps: ['data', 'error', 'isPlaceholderData', 'isFetchingNextPage'],
    },
    mutations: { networkMode: 'always' },
  },
});

/** Puts data that came by another way than its own fetch into a query. */
export function keepData<Data>(
  declared: QueryOptions<Data> & { queryKey: DeclaredQuery['queryKey'] },
  data: Data,
): void {
  const options = queryClient.defaultQueryOptions(declared);
  // A query that was read from the device has the declaration that it was stored with.
  queryClient.getQueryCache().build(queryClient, options).setOptions(options);
  queryClient.setQueryData(declared.queryKey, data);
}

/** The shows that some query on this device belongs to, or some query under this key. */
export function heldShowIds(queryKey?: QueryKey): string[] {
  const queries = queryCache.findAll({ queryKey });
  return [...new Set(queries.flatMap(({ meta }) => meta?.showId ?? []))];
}

interface Row {
  id?: string;
  showId?: string;
  show?: { id: string };
}

function listsShow({ meta, state }: Query, showId: string): boolean {
  const [field, data] = [meta?.showField, state.data as Row[] | InfiniteData<Page<Row>> | undefined];
  if (!field || !data) return false;
  const rows = Array.isArray(data) ? data : data.pages.flatMap((page) => page.items);
  return rows.some((row) => (field === 'show.id' ? row.show?.id : row[field]) === showId);
}

/** Drops what is held about a show: its own queries, and the lists out of view that name it. */
export function forgetShow(showId: string): void {
  const cache = queryClient.getQueryCache();
  for (const query of cache.getAll()) {
    const own = query.meta?.showId === showId;
    if (query.getObserversCount() > 0) {
      if (own) empty(query);
    } else if (own || listsShow(query, showId)) {
      cache.remove(query);
    }
  }
}

/** Options for a record that starts from a list's copy, so that it opens at once and offline. */
export function startingFrom<Data>(
  declared: DeclaredQuery,
  listed: () => Data | undefined,
): DeclaredQuery & { initialData: () => Data | undefined; initialDataUpdatedAt: number } {
  function initialData(): Data | undefined {
    // It is asked for again whenever the data is gone, and the list may still hold what the server hides.
    const query = queryClient.getQueryCache().find({ queryKey: declared.queryKey });
    return query && emptied.has(query) ? undefined : listed();
  }
  return { ...declared, initialData, initialDataUpdatedAt: 0 };
}
