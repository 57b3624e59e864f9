import { DAY_MS } from '@crew/core/time/dates';
import { millisecondsOf } from '@crew/core/time/instants';
import { listEvents, type ExpoCalendarEvent } from 'expo-calendar';
import { getEventAsync } from 'expo-calendar/legacy';

/**
 * An event's `id` is EventKit's item identifier, but `ExpoCalendarEvent.get` looks for an event identifier. The older
 * API looks for the right one. It only finds the event here, since its update drops the person's own alerts.
 */
export async function findEvent(id: string): Promise<ExpoCalendarEvent | undefined> {
  const found = await getEventAsync(id).catch(() => undefined);
  if (!found) return undefined;
  const start = millisecondsOf(found.startDate);
  const near = await listEvents([found.calendarId], new Date(start - DAY_MS), new Date(start + DAY_MS));
  return near.find((event) => event.id === id);
}
