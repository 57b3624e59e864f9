import { nameOfDay } from '../shows/names';
import type { Show } from '../shows/schemas';
import { daysBetween } from '../time/dates';
import { zoneLabel, zonesDiffer } from '../time/zones';
import { likelyZone } from '../tours/likely-zone';
import type { Tour } from '../tours/schemas';
import type { KnownVenue, ReadDay, RoutingDay } from './schemas';
import { VenueIndex } from './venues';

export type BookedDay = Pick<
  Show,
  'date' | 'kind' | 'title' | 'venueId' | 'venueName' | 'city' | 'timezone' | 'status'
>;

export interface Known {
  tour: Pick<Tour, 'startDate' | 'endDate'>;
  venues: readonly KnownVenue[];
  /** The tour's days so far. */
  booked: readonly BookedDay[];
}

/** A longer gap than this is more likely a wrong month or year than a break. */
const FAR_DAYS = 45;

export const MISSING_MESSAGES = {
  venue: 'Name its venue',
  city: 'Give the city of this venue',
  zone: 'Choose its time zone',
};

function withVenue(day: ReadDay, venues: VenueIndex): RoutingDay {
  const plain = { ...day, venueId: null, missing: null, repeated: false, similarVenue: null, warnings: [] };
  const { kind, venueName, city, timezone, date } = day;
  if (kind !== 'show') return plain;
  if (!venueName) return { ...plain, missing: 'venue' };
  const same = venues.same(day);
  if (same) {
    const isOtherClock =
      timezone && same.timezone && zonesDiffer(`${date}T12:00:00Z`, timezone, same.timezone);
    const zone = same.timezone ?? timezone;
    return {
      ...plain,
      venueId: same.id,
      venueName: same.name,
      city: same.city,
      timezone: zone,
      missing: zone ? null : 'zone',
      warnings:
        isOtherClock && zone
          ? [`The venue keeps ${zoneLabel(zone)}, but ${city} seems to be on ${zoneLabel(timezone)}`]
          : [],
    };
  }
  if (!city) return { ...plain, missing: 'city' };
  const similarVenue = venues.similar(day) ?? null;
  venues.add({ id: null, name: venueName, city, timezone });
  const warnings = similarVenue ? [`This may be ${similarVenue.name}, ${similarVenue.city} again`] : [];
  return { ...plain, missing: timezone ? null : 'zone', similarVenue, warnings };
}

/** The dates that no chain of short gaps joins to the tour. */
function farDates(days: ReadDay[], { startDate, endDate }: Known['tour']): Set<string> {
  const dates = days.map(({ date }) => date).sort();
  let [first, last] = [startDate, endDate];
  for (const date of dates) if (date > last && daysBetween(last, date) <= FAR_DAYS) last = date;
  for (const date of [...dates].reverse())
    if (date < first && daysBetween(date, first) <= FAR_DAYS) first = date;
  return new Set(dates.filter((date) => date < first || date > last));
}

type Standing = Pick<RoutingDay, 'date' | 'kind' | 'title' | 'venueId' | 'venueName' | 'city'>;

const isSameDay = (a: Standing, b: Standing): boolean =>
  a.kind === b.kind &&
  (a.kind !== 'show' ||
    (a.venueId ? a.venueId === b.venueId : a.venueName === b.venueName && a.city === b.city));

/** Sets a routing's days against the saved venues and the tour. The app runs it again after each correction. */
export function checkRouting(read: ReadDay[], { tour, venues, booked }: Known): RoutingDay[] {
  const index = new VenueIndex(venues);
  const days = read.map((day) => withVenue(day, index));
  const standing = booked.filter(({ status }) => status !== 'cancelled');
  const zoned = [
    ...standing,
    ...days.flatMap(({ timezone, ...day }) => (timezone && !day.zoneFollows ? { ...day, timezone } : [])),
  ];
  const far = farDates(read, tour);

  return days.map((day, position) => {
    const onDate = <Day extends Standing>(others: readonly Day[]): Day[] =>
      others.filter(({ date }) => date === day.date);
    const earlier = onDate(days.slice(0, position));
    const twin = onDate(booked).find((other) => isSameDay(day, other));
    const repeated = Boolean(twin) || earlier.some((other) => isSameDay(day, other));
    const [clash, lineClash, above] = [onDate(standing)[0], earlier[0], days[position - 1]];
    // A whole leg that is far away is warned of once.
    const followsFarDate =
      above && far.has(above.date) && Math.abs(daysBetween(above.date, day.date)) <= FAR_DAYS;
    const warnings = [
      far.has(day.date) &&
        !followsFarDate &&
        'This date is far from the rest of the tour. Check its month and year',
      above && day.date < above.date && !far.has(above.date) && 'This date is earlier than the one above it',
      twin?.status === 'cancelled' && 'The tour has this day, cancelled. Reinstate it there',
      !repeated && clash && `The tour already has ${nameOfDay(clash)} on this date`,
      !repeated && lineClash && `Line ${lineClash.line} is on this date too`,
    ].filter((warning) => typeof warning === 'string');
    const timezone = day.zoneFollows ? (likelyZone(day, zoned) ?? null) : day.timezone;
    if (day.zoneFollows && timezone) zoned.push({ ...day, timezone });
    return { ...day, timezone, repeated, warnings: [...warnings, ...day.warnings] };
  });
}
