import { useEffect, type ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { useOnline } from '@/lib/sync/connection';
import { probeServer } from '@/lib/sync/connection/watch';

export function Unreadable(): ReactElement {
  // What arrived may have been a portal's page.
  useEffect(probeServer, []);
  const hint = useOnline()
    ? 'It may be damaged or locked. The original may still open in another app.'
    : 'Open it again when you have a signal.';
  return <EmptyState icon="eye-off" title="Could not show this file" hint={hint} />;
}
