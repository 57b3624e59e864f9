import { Refusal } from '@crew/core/refusal';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { linksQuery, updateEvents } from '@/lib/device/calendar/events';
import { showToast } from '@/lib/helpers/overlays';
import { scheduleQuery } from '@/lib/subjects/schedule/queries';
import { useShow } from '@/lib/subjects/shows';

/** Watches each show that has an item in the device's calendar, and moves the event when the item moves. */
export function CalendarBackground(): ReactElement {
  const { data: links = [] } = useQuery(linksQuery);
  const showIds = [...new Set(links.map((link) => link.showId))];
  return (
    <>
      {showIds.map((showId) => (
        <ShowEvents key={showId} showId={showId} />
      ))}
    </>
  );
}

function ShowEvents({ showId }: { showId: string }): null {
  const { data: show, error } = useShow(showId);
  const items = useQuery(scheduleQuery(showId)).data?.items;
  const gone = error instanceof Refusal && error.status === 404;
  const { mutate: update } = useMutation({
    scope: { id: 'calendar' },
    mutationFn: (latest: Parameters<typeof updateEvents>) => updateEvents(...latest),
    onError: () => showToast('Your calendar could not be updated. Go by the schedule here.'),
  });

  useEffect(() => {
    if (gone) update([showId, undefined, []]);
    else if (show && items) update([showId, show, items]);
  }, [showId, show, items, gone, update]);
  return null;
}
