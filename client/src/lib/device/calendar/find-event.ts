import { ExpoCalendarEvent } from 'expo-calendar';

/** Undefined once the person has deleted it. */
export function findEvent(id: string): Promise<ExpoCalendarEvent | undefined> {
  return ExpoCalendarEvent.get(id).catch(() => undefined);
}
