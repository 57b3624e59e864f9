import type { Show } from '../shows/schemas';
import { dayParts } from '../time/dates';
import type { Tour } from './schemas';

export interface ShowGroup {
  tourId: string | null;
  name: string;
  shows: Show[];
}

/** A group for each tour and one for one-offs, in the order of their first shows. */
export function groupByTour(shows: readonly Show[]): ShowGroup[] {
  const groups = new Map<string | null, ShowGroup>();
  for (const show of shows) {
    const group = groups.get(show.tourId) ?? {
      tourId: show.tourId,
      name: show.tourName ?? 'One-offs',
      shows: [],
    };
    group.shows.push(show);
    groups.set(show.tourId, group);
  }
  return [...groups.values()];
}

/** "Mar 12 to Apr 18", with the year where it is not that of `today`. */
export function formatTourDates(
  { startDate, endDate }: Pick<Tour, 'startDate' | 'endDate'>,
  today: string,
): string {
  const [start, end] = [dayParts(startDate), dayParts(endDate)];
  const spansYears = start.year !== end.year;
  const last = `${end.month} ${end.day}${spansYears || end.year !== dayParts(today).year ? `, ${end.year}` : ''}`;
  if (startDate === endDate) return last;
  return `${start.month} ${start.day}${spansYears ? `, ${start.year}` : ''} to ${last}`;
}
