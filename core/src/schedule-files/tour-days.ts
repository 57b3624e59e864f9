import type { Show } from '../shows/schemas';
import type { Preview } from './schemas';

type Day = Pick<Show, 'id' | 'date' | 'status'>;

export interface MatchedDay<Matched> {
  day: Matched;
  /** The tab to read for it. */
  tab: number;
  /** The names of any other tabs with its date. */
  otherTabs: string[];
  /** Another day of the tour has the same date, so a person must say which is meant. */
  sharesDate: boolean;
}

export interface TourMatch<Matched> {
  days: MatchedDay<Matched>[];
  /** The file's dates on which the tour has no day. */
  strayDates: string[];
}

/** The tour's days that a file has items for. A tab that names no date is for none of them. */
export function matchTourDays<Matched extends Day>(
  tabs: Preview['tabs'],
  tour: readonly Matched[],
): TourMatch<Matched> {
  const held = tour.filter(({ status }) => status !== 'cancelled');
  const days = held.flatMap((day) => {
    // A tab for that date alone is likelier than an overview, or than a night that runs into it.
    const [best, ...others] = tabs
      .flatMap(({ name, dates }, index) =>
        dates.includes(day.date) ? { name, index, span: dates.length } : [],
      )
      .sort((a, b) => a.span - b.span);
    if (!best) return [];
    const sharesDate = held.some((other) => other !== day && other.date === day.date);
    return { day, tab: best.index, otherTabs: others.map(({ name }) => name), sharesDate };
  });
  const dates = new Set(tabs.flatMap(({ dates }) => dates));
  return { days, strayDates: [...dates].filter((date) => !held.some((day) => day.date === date)).sort() };
}
