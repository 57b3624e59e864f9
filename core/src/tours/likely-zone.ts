import { townOf } from '../places/town';
import type { Show } from '../shows/schemas';
import { daysBetween } from '../time/dates';

export type RoutedDay = Pick<Show, 'kind' | 'date' | 'city'>;
type ZonedDay = RoutedDay & Pick<Show, 'timezone'>;

/**
 * The zone that a day's times are probably in, going by the tour's other days. A travel day starts where the
 * party slept. Any other day is in its city, where the tour plays that, or else where the party last arrived.
 */
export function likelyZone(day: RoutedDay, others: readonly ZonedDay[]): string | undefined {
  const distance = ({ date }: RoutedDay): number => Math.abs(daysBetween(day.date, date));
  // Of two on one date, the show is where the night is spent.
  const nearest = [...others].sort(
    (a, b) => distance(a) - distance(b) || Number(b.kind === 'show') - Number(a.kind === 'show'),
  );
  const zoneIn = (city: string | null): string | undefined =>
    nearest.find((other) => city && other.kind === 'show' && townOf(other.city) === townOf(city))?.timezone;

  const before = nearest.find(({ date }) => date < day.date);
  const arrivedIn = before?.kind === 'travel' ? zoneIn(before.city) : undefined;
  const ownCity = day.kind === 'travel' ? undefined : zoneIn(day.city);
  return ownCity ?? arrivedIn ?? (before ?? nearest[0])?.timezone;
}
