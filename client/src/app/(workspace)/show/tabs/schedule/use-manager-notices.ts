import { isInTimeOrder } from '@crew/core/schedule/order';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import { nounOfDay } from '@crew/core/shows/names';
import type { Show } from '@crew/core/shows/schemas';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo, type ComponentProps } from 'react';
import type { ScreenProps } from '@/app/params';
import type { Banner } from '@/components/Banner';
import { showFailure } from '@/lib/helpers/overlays';
import { crewQuery } from '@/lib/subjects/crew';
import { sortByTime } from '@/lib/subjects/schedule/edits';
import { scheduleViewsQuery } from '@/lib/subjects/schedule/queries';
import { useOnline } from '@/lib/sync/connection';
import type { OpenSheet } from './ScheduleSheet';

export type Notice = Pick<ComponentProps<typeof Banner>, 'icon' | 'message' | 'action'>;

/** What a production manager should know about a schedule that can still be changed. */
export function useManagerNotices(
  show: Show,
  items: ScheduleItem[],
  managing: boolean,
  onOpen: (sheet: OpenSheet) => void,
): Notice[] {
  const navigation = useNavigation<ScreenProps<'Show'>['navigation']>();
  const { data: crew } = useQuery(crewQuery(show.id));
  const { data: views } = useQuery({ ...scheduleViewsQuery(show.id), enabled: managing });
  const online = useOnline();

  return useMemo(() => {
    // Each of these may be out of date, and acting on it needs the server.
    if (!managing || !online || items.length === 0) return [];
    const behind = views?.filter(({ current }) => !current) ?? [];
    const who =
      behind.length === 1 ? `${behind[0]?.displayName} has` : `${behind.length} of ${views?.length} have`;
    const notices: (Notice | false)[] = [
      crew?.length === 0 && {
        icon: 'users',
        message: `Nobody is on this ${nounOfDay(show)} yet`,
        action: { label: 'Add crew', onPress: () => navigation.setParams({ tab: 'crew' }) },
      },
      behind.length > 0 && {
        icon: 'eye-off',
        message: `${who} not seen this schedule`,
        action: { label: 'See who', onPress: () => onOpen({ name: 'views' }) },
      },
      !isInTimeOrder(items) && {
        icon: 'shuffle',
        message: 'The list is out of time order',
        action: { label: 'Sort by time', onPress: () => sortByTime(show.id).catch(showFailure) },
      },
    ];
    return notices.filter((notice) => notice !== false);
  }, [show, items, managing, online, crew, views, navigation, onOpen]);
}
