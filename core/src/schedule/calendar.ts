import type { DayLabel, ShowStatus } from '../shows/schemas';
import type { ShowDay } from '../time/clock';
import type { HourCycle } from '../time/format';
import { addMinutes } from '../time/instants';
import { crossesZones, formatItemTimes, formatRoute } from './journeys';
import type { ItemFields } from './schemas';

const OPEN_ENDED_EVENT_MINUTES = 30;

/** An event with no length is drawn as a sliver that is easy to miss. */
export function eventEnd({ startsAt, endsAt }: EventItem): string {
  return endsAt ?? addMinutes(startsAt, OPEN_ENDED_EVENT_MINUTES);
}

/** Several calendars ignore an event's status, so its title says it too. */
export function eventTitle(label: string, tbc: boolean, status: ShowStatus): string {
  return `${status === 'cancelled' ? 'Cancelled: ' : ''}${label}${tbc ? ' (TBC)' : ''}`;
}

/** A journey is where it leaves from. A travel day's city is where it ends, so the lobby call is not there. */
export function eventPlace(
  { stage, from }: EventItem,
  place: Pick<DayLabel, 'kind' | 'venueName' | 'city'> & { addressText?: string | null },
): string {
  const city = place.kind === 'travel' && !place.venueName ? null : place.city;
  return from ?? [stage, place.venueName, place.addressText, city].filter(Boolean).join(', ');
}

export type EventItem = Pick<ItemFields, 'startsAt'> &
  Partial<Pick<ItemFields, 'endsAt' | 'startTimezone' | 'endTimezone' | 'stage' | 'note' | 'from' | 'to'>>;

/** A calendar shows both ends on one clock, so a journey between zones says how each reads where it is. */
export function eventNotes(item: EventItem, day: ShowDay, cycle: HourCycle): string {
  const times = crossesZones(item, day) && formatItemTimes(item, day, cycle);
  return [formatRoute(item), times, item.note].filter(Boolean).join('\n');
}
