import { nounOfDay } from '@crew/core/shows/names';
import { isInTimeOrder } from '@crew/core/schedule/order';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { Show } from '@crew/core/shows/schemas';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/params';
import { Banner } from '@/components/Banner';
import { ZoneCheckNotice } from '@/components/shows/ZoneCheckNotice';
import { showFailure } from '@/lib/helpers/overlays';
import { crewQuery } from '@/lib/subjects/crew';
import { sortByTime } from '@/lib/subjects/schedule/edits';
import { scheduleViewsQuery } from '@/lib/subjects/schedule/queries';
import { useOnline } from '@/lib/sync/connection';

interface Props {
  show: Show;
  items: ScheduleItem[];
  onWho: () => void;
}

/** What a production manager should know about a schedule that can still be changed. */
export function ManagerNotices({ show, items, onWho }: Props): ReactElement | null {
  const navigation = useNavigation<ScreenProps<'Show'>['navigation']>();
  const { data: crew } = useQuery(crewQuery(show.id));
  const { data: views = [] } = useQuery(scheduleViewsQuery(show.id));
  const behind = views.filter(({ current }) => !current);
  // Each of these may be out of date, and acting on it needs the server.
  if (!useOnline()) return null;

  const who =
    behind.length === 1 ? `${behind[0]?.displayName} has` : `${behind.length} of ${views.length} have`;
  return (
    <>
      <ZoneCheckNotice showId={show.id} />
      {crew?.length === 0 && items.length > 0 && (
        <Banner
          tone="info"
          icon="users"
          message={`Nobody is on this ${nounOfDay(show)} yet`}
          action={{ label: 'Add crew', onPress: () => navigation.setParams({ tab: 'crew' }) }}
        />
      )}
      {behind.length > 0 && items.length > 0 && (
        <Banner
          tone="info"
          icon="eye-off"
          message={`${who} not seen this schedule`}
          action={{ label: 'See who', onPress: onWho }}
        />
      )}
      {!isInTimeOrder(items) && (
        <Banner
          tone="info"
          icon="shuffle"
          message="The list is out of time order"
          action={{ label: 'Sort by time', onPress: () => sortByTime(show.id).catch(showFailure) }}
        />
      )}
    </>
  );
}
