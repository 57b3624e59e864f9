import { useQuery } from '@tanstack/react-query';
import { getCalendarPermissions, requestCalendarPermissions } from 'expo-calendar';
import { declareQuery, TRANSIENT } from '@/lib/sync/queries/declaration';
import { addEvent, linksQuery } from './events';
import type { UseCalendarEntry } from './types';

export const useCalendarEntry: UseCalendarEntry = (show, item) => {
  const links = useQuery(linksQuery);
  // Read again on coming back to the front, which is how the device's settings are left.
  const permission = useQuery({
    ...declareQuery(['calendar-permission'], TRANSIENT),
    queryFn: () => getCalendarPermissions(),
    staleTime: 0,
  });
  const added = links.data?.some((link) => link.itemId === item.id);

  return {
    state: permission.data?.status === 'denied' ? 'refused' : added ? 'added' : 'offered',
    async add() {
      const { granted } = await requestCalendarPermissions();
      await permission.refetch();
      if (!granted) return undefined;
      await addEvent(show, item);
      return `${item.label} is in your calendar`;
    },
  };
};
