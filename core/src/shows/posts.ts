import type { ShowDay } from '../time/clock';
import { formatDay } from '../time/dates';
import { zoneLabel } from '../time/zones';
import type { Show } from './schemas';

type ShowFacts = Pick<Show, 'date' | 'timezone' | 'status' | 'venueId' | 'venueName' | 'city'>;

const moved = (from: string, to: string): string => `Show moved ${from} to ${to}`;

export function describeDayChange(from: ShowDay, to: ShowDay): string[] {
  const lines: string[] = [];
  if (from.date !== to.date) lines.push(moved(formatDay(from.date), formatDay(to.date)));
  if (from.timezone !== to.timezone) lines.push(moved(zoneLabel(from.timezone), zoneLabel(to.timezone)));
  return lines;
}

/** What a change to a show posts: a line each for its standing, venue, date and zone. */
export function describeShowChange(before: ShowFacts, after: ShowFacts): string[] {
  const lines: string[] = [];
  if (before.status !== 'cancelled' && after.status === 'cancelled') lines.push('Show cancelled');
  if (before.status === 'cancelled' && after.status !== 'cancelled') lines.push('Show reinstated');
  if (before.venueId !== after.venueId) {
    const place = ({ venueName, city }: ShowFacts): string =>
      before.venueName === after.venueName ? `${venueName} (${city})` : venueName;
    lines.push(moved(place(before), place(after)));
  }
  return [...lines, ...describeDayChange(before, after)];
}
