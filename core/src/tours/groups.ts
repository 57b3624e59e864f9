import { groupedBy } from '../grouped-by';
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
  return [...groupedBy(shows, ({ tourId }) => tourId)].map(([tourId, group]) => ({
    tourId,
    name: group[0]?.tourName ?? 'One-offs',
    shows: group,
  }));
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
