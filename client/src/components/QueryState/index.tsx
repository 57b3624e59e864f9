import { isTemporary, Refusal } from '@crew/core/refusal';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { useInterruption } from '@/lib/helpers/leave-guard/interrupted';
import { useSession } from '@/lib/session/store';
import { useOnline } from '@/lib/sync/connection';
import { Gone, type Thing } from './Gone';
import { Loading } from './Loading';

export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

interface Props<Data> {
  query: Loadable<Data>;
  /** The record that the screen is about, so that it can say what became of it. */
  of?: Thing;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, even stale, or else why there is none. */
export function QueryState<Data>({ query, of: thing, children }: Props<Data>): ReactNode {
  const client = useQueryClient();
  const online = useOnline();
  const { data, error } = query;
  const role = useSession((state) => state.me?.member?.role);
  const [seenAs, setSeenAs] = useState<typeof role>();
  if (data !== undefined && role && !seenAs) setSeenAs(role);
  useInterruption(data !== undefined);
  const retry = { label: 'Retry', icon: 'refresh-cw', onPress: query.refetch } as const;

  // A refetch joins a first load that is still under way, so the hung one has to be dropped.
  async function restartFirstLoads(): Promise<void> {
    const waiting = client.getQueryCache().findAll({ fetchStatus: 'fetching' });
    const hung = new Set(waiting.filter(({ state }) => state.data === undefined));
    await client.cancelQueries({ predicate: (each) => hung.has(each) });
    await client.refetchQueries({ predicate: (each) => hung.has(each) });
  }

  if (data !== undefined) return children(data);
  if (error instanceof Refusal && !isTemporary(error)) {
    // Asking again would get the same answer, so there is no Retry.
    if (!thing || error.status !== 404) return <EmptyState icon="slash" title={error.message} />;
    if (error.details.reason === 'unassigned') return <Gone thing={thing} because="unassigned" />;
    // It was there for this person, and they have the rights that they had.
    return <Gone thing={thing} because={seenAs === role ? 'deleted' : undefined} />;
  }
  if (!online) {
    const hint = 'This is not saved on this device yet. It loads when you are back online.';
    return <EmptyState icon="wifi-off" title="No connection" hint={hint} action={retry} />;
  }
  if (error) {
    return (
      <EmptyState icon="alert-triangle" title="Could not load this" hint={error.message} action={retry} />
    );
  }
  return <Loading onRetry={restartFirstLoads} />;
}
