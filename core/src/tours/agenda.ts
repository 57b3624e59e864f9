import type { Show } from '../shows/schemas';
import { utcDate } from '../time/dates';
import type { Tour } from './schemas';

export interface Lane {
  /** Null for the lane of one-offs. */
  tour: Tour | null;
  stops: Show[];
}

/** A lane for each tour that is out or has a date in these days, earliest first, then one for one-offs. */
export function lanesOf(tours: readonly Tour[], stops: readonly Show[], from: string, to: string): Lane[] {
  const stopsOf = (tourId: string | null): Show[] => stops.filter((stop) => stop.tourId === tourId);
  const touring = [...tours]
    .sort((a, b) => a.startDate.localeCompare(b.startDate))
    .map((tour) => ({ tour, stops: stopsOf(tour.id) }))
    .filter(({ tour, stops }) => stops.length > 0 || (tour.startDate <= to && tour.endDate >= from));
  const oneOffs = stopsOf(null);
  return oneOffs.length > 0 ? [...touring, { tour: null, stops: oneOffs }] : touring;
}

/** The first of the month that is `months` from that of `date`. */
export function firstOfMonth(date: string, months: number): string {
  const day = new Date(date);
  return utcDate(Date.UTC(day.getUTCFullYear(), day.getUTCMonth() + months, 1));
}
