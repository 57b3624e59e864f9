import type { Show } from '../shows/schemas';
import type { TourDay } from './schemas';

export type Stop = { id: string; date: string } & ({ show: Show } | { day: TourDay });

/** Shows, travel days and days off in one list by date. On a shared date the travel comes first. */
export function itineraryOf(shows: readonly Show[], days: readonly TourDay[]): Stop[] {
  const stops: Stop[] = [
    ...days.map((day) => ({ id: day.id, date: day.date, day })),
    ...shows.map((show) => ({ id: show.id, date: show.date, show })),
  ];
  return stops.sort((a, b) => a.date.localeCompare(b.date) || Number('show' in a) - Number('show' in b));
}
