import type { Show } from '@crew/core/shows/schemas';
import { zoneLabel } from '@crew/core/time/zones';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';

/** Everyone is told, since every time on the day depends on it. */
export function ZoneGuess({ show, managing }: { show: Show; managing: boolean }): ReactElement | null {
  const navigation = useNavigation();
  if (!show.zoneGuessed) return null;
  const check = { label: 'Check', onPress: () => navigation.navigate('EditShow', { showId: show.id }) };
  return (
    <Banner
      icon="globe"
      message={`This day’s time zone, ${zoneLabel(show.timezone)}, is a guess`}
      action={managing ? check : undefined}
    />
  );
}
