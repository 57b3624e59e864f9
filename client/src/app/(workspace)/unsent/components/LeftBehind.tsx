import type { ReactElement } from 'react';
import { Label } from '@/components/Label';
import { useUnsent } from '@/lib/sync/unsent';
import { UnsentCard } from './UnsentCard';

/** For someone with no organisation open: what they had not sent to one that they were removed from. */
export function LeftBehind(): ReactElement {
  const items = useUnsent((unsent) => unsent.items) ?? [];
  return (
    <>
      <Label variant="card" role="heading" aria-level={2}>
        What you had not sent
      </Label>
      {items.map(
        (item) => item.standing === 'removed' && <UnsentCard key={item.scope + item.key} item={item} />,
      )}
    </>
  );
}
