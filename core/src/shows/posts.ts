import type { ShowDay } from '../time/clock';
import { formatDay } from '../time/dates';
import { zoneLabel } from '../time/zones';
import { DAY_KIND_NAMES, nounOfDay } from './names';
import type { DayKind, Show } from './schemas';

type ShowFacts = Pick<Show, 'kind' | 'date' | 'timezone' | 'status' | 'venueId' | 'venueName' | 'city'>;

const moved = (kind: DayKind, from: string, to: string): string =>
  `${DAY_KIND_NAMES[kind]} moved ${from} to ${to}`;

export function describeDayChange(from: ShowDay, to: ShowDay & { kind?: DayKind }): string[] {
  const { kind = 'show' } = to;
  const lines: string[] = [];
  if (from.date !== to.date) lines.push(moved(kind, formatDay(from.date), formatDay(to.date)));
  if (from.timezone !== to.timezone)
    lines.push(moved(kind, zoneLabel(from.timezone), zoneLabel(to.timezone)));
  return lines;
}

function describePlaceChange(before: ShowFacts, after: ShowFacts): string[] {
  if (before.venueId === after.venueId && (after.venueId || before.city === after.city)) return [];
  const [from, to] = [before, after].map(({ venueName, city }) =>
    venueName && before.venueName === after.venueName ? `${venueName} (${city ?? ''})` : (venueName ?? city),
  );
  if (from && to) return [moved(after.kind, from, to)];
  const name = DAY_KIND_NAMES[after.kind];
  if (after.venueName) return [`${name} is now at ${after.venueName}`];
  // Filling in or clearing a city moves nobody.
  return before.venueName ? [`${name} is no longer at ${before.venueName}`] : [];
}

/** What a change to a day posts: a line each for its kind, standing, place, date and zone. */
export function describeShowChange(before: ShowFacts, after: ShowFacts): string[] {
  const name = DAY_KIND_NAMES[after.kind];
  const lines: string[] = [];
  if (before.kind !== after.kind) lines.push(`${DAY_KIND_NAMES[before.kind]} is now a ${nounOfDay(after)}`);
  if (before.status !== 'cancelled' && after.status === 'cancelled') lines.push(`${name} cancelled`);
  if (before.status === 'cancelled' && after.status !== 'cancelled') lines.push(`${name} reinstated`);
  return [...lines, ...describePlaceChange(before, after), ...describeDayChange(before, after)];
}
