import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { useOnline } from '@/lib/connection';

export function Unreadable(): ReactElement {
  const hint = useOnline()
    ? 'It may be damaged or locked. The original may still open in another app.'
    : 'Files need a connection. Open it again when you have a signal.';
  return <EmptyState icon="eye-off" title="Could not show this file" hint={hint} />;
}
