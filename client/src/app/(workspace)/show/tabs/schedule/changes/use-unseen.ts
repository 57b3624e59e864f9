import type { NetChange } from '@crew/core/schedule/schemas';
import { describeUnseen } from '@crew/core/schedule/unseen';
import type { Show } from '@crew/core/shows/schemas';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useHourCycle } from '@/lib/device/preferences';
import { useInFront } from '@/lib/helpers/in-front';
import { markSeen } from '@/lib/subjects/schedule/edits';
import { unseenChangesQuery } from '@/lib/subjects/schedule/queries';
import { useOnline } from '@/lib/sync/connection';

const NO_CHANGES: NetChange[] = [];

export interface Unseen {
  changes: NetChange[];
  lines: string[];
  acknowledge: () => void;
}

/** What has changed since I last looked. With nothing to acknowledge, having the list in view counts as seeing it. */
export function useUnseen(show: Show, shownRevision: number): Unseen {
  const { data } = useQuery(unseenChangesQuery(show.id));
  const cycle = useHourCycle();
  const online = useOnline();
  const inView = useInFront();
  const [acknowledged, setAcknowledged] = useState<number>();

  const unseen = data?.revision === acknowledged ? undefined : data;
  const lines = unseen ? describeUnseen(unseen, show, cycle) : [];
  const behind = data?.revision === shownRevision && data.seenRevision !== shownRevision;
  const seenNow = behind && lines.length === 0 && inView && online;

  useEffect(() => {
    // A failure leaves it unseen, to be sent again when the connection returns.
    if (seenNow) markSeen(show.id, shownRevision).catch(() => undefined);
  }, [seenNow, show.id, shownRevision]);

  return {
    changes: unseen?.changes ?? NO_CHANGES,
    lines,
    acknowledge: () => setAcknowledged(data?.revision),
  };
}
