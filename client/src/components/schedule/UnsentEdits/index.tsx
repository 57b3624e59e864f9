import { counted } from '@crew/core/counted';
import { isStale } from '@crew/core/outbox/entry';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { Show } from '@crew/core/shows/schemas';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { scheduleQueue } from '@/lib/subjects/schedule/queue';
import { HeldEdits, RefusedEdit } from './StoppedEdits';
import { useWaitingCount } from './use-unsent';

interface Props {
  show: Show;
  items: ScheduleItem[];
}

/** Says which of my edits the crew do not have yet, and asks about those that have stopped, one at a time. */
export function UnsentEdits({ show, items }: Props): ReactElement {
  const stopped = scheduleQueue
    .useEntries(({ showId }) => showId === show.id)
    .filter(({ refusal }) => refusal);
  const held = stopped.filter(isStale);
  const [first] = stopped;
  const unsent = useWaitingCount(show.id);
  return (
    <>
      {held.length > 1 ? (
        <HeldEdits entries={held} />
      ) : (
        first && (
          <RefusedEdit key={first.id} entry={first} others={stopped.length - 1} show={show} items={items} />
        )
      )}
      {unsent > 0 && (
        <Banner
          icon="clock"
          message={`${counted(unsent, 'change')} waiting to be saved. Until then the crew still see the old times.`}
        />
      )}
    </>
  );
}
