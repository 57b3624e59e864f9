import { LOCKED_MESSAGE, type TimeEntry } from '@crew/core/timesheets/schemas';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Sheet } from '@/components/Sheet';
import { STATE_BADGES } from '../wording';
import { EntryFacts } from './EntryFacts';

export function LockedEntrySheet({
  entry,
  onClose,
}: {
  entry: TimeEntry;
  onClose: () => void;
}): ReactElement {
  return (
    <Sheet title="Time entry" badge={STATE_BADGES.approved} onClose={onClose}>
      <Banner tone="success" icon="lock" message={LOCKED_MESSAGE} />
      <EntryFacts entry={entry} />
    </Sheet>
  );
}
