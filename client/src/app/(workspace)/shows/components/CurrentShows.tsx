import { nameOfDay } from '@crew/core/shows/names';
import type { Show } from '@crew/core/shows/schemas';
import { daysBetween } from '@crew/core/time/dates';
import { dateIn } from '@crew/core/time/zones';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { NowNextCard } from '@/components/schedule/NowNextCard';

/** Tonight's show and tomorrow's call, without pushing the list off a phone. */
const CARD_LIMIT = 2;

function dayName(show: Show, now: number): string {
  const days = daysBetween(dateIn(now, show.timezone), show.date);
  if (days === 0) return 'Today';
  return days > 0 ? 'Tomorrow' : 'Tonight';
}

export function CurrentShows({ shows, now }: { shows: Show[]; now: number }): ReactElement[] {
  const navigation = useNavigation();
  return shows
    .slice(0, CARD_LIMIT)
    .map((show) => (
      <NowNextCard
        key={show.id}
        show={show}
        title={`${dayName(show, now)} · ${nameOfDay(show)}`}
        onPress={() => navigation.navigate('Show', { showId: show.id })}
      />
    ));
}
