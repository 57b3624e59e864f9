import type { Show } from '@crew/core/shows/schemas';
import { dayTitle } from '@crew/core/talkback/description';
import { daysAround } from '@crew/core/tours/itinerary';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ScreenProps } from '@/app/params';
import type { IconName } from '@/components/Icon';
import { heldShows, tourShowsQuery } from '@/lib/subjects/shows';
import { useOnline } from '@/lib/sync/connection';

interface DayStep {
  label: string;
  icon: IconName;
  disabled: boolean;
  onPress: () => void;
}

/** To the tour's day before and day after, on the same tab. There are none where this is my only day of it. */
export function useDaySteps(show: Show): DayStep[] {
  const navigation = useNavigation<ScreenProps<'Show'>['navigation']>();
  const { tourId } = show;
  const { data } = useQuery({ ...tourShowsQuery(tourId ?? ''), enabled: tourId !== null });
  const online = useOnline();
  if (!tourId) return [];
  // The coming days are on the device although their tour may never have been opened.
  const held = online ? [] : heldShows().filter((day) => day.tourId === tourId);
  const known = new Map([...(data ?? []), ...held].map((day) => [day.id, day]));
  const { before, after } = daysAround(show, [...known.values()]);
  if (!before && !after) return [];

  const stepTo = (day: Show | undefined, name: string, icon: IconName): DayStep => ({
    label: day ? `${name}: ${dayTitle(day)}` : name,
    icon,
    disabled: !day,
    onPress: () => navigation.setParams({ showId: day?.id, messageId: undefined }),
  });
  return [stepTo(before, 'Day before', 'chevron-up'), stepTo(after, 'Day after', 'chevron-down')];
}
