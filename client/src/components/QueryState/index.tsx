import { isTemporary } from '@crew/core/refusal';
import { useQueryClient, type FetchStatus } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { useOnline } from '@/lib/connection';
import { Loading } from './Loading';

export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  fetchStatus: FetchStatus;
  refetch: () => unknown;
}

interface Props<Data> {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, even stale, or else why there is none. */
export function QueryState<Data>({ query, children }: Props<Data>): ReactNode {
  const client = useQueryClient();
  const online = useOnline();
  const { data, error, fetchStatus } = query;
  const refused = error !== null && !isTemporary(error);
  const retry = { label: 'Retry', icon: 'refresh-cw', onPress: query.refetch } as const;

  // A refetch joins a first load that is still under way, so the hung one has to be dropped.
  async function restartFirstLoads(): Promise<void> {
    const waiting = client.getQueryCache().findAll({ fetchStatus: 'fetching' });
    const hung = new Set(waiting.filter(({ state }) => state.data === undefined));
    await client.cancelQueries({ predicate: (each) => hung.has(each) });
    await client.refetchQueries({ predicate: (each) => hung.has(each) });
  }

  if (data !== undefined) return children(data);
  if (!refused && !online) {
    const hint = 'This is not saved on this device yet. It loads when you are back online.';
    return <EmptyState icon="wifi-off" title="No connection" hint={hint} action={retry} />;
  }
  if (error && fetchStatus === 'idle') {
    return (
      <EmptyState icon="alert-triangle" title="Could not load this" hint={error.message} action={retry} />
    );
  }
  return <Loading onRetry={restartFirstLoads} />;
}
