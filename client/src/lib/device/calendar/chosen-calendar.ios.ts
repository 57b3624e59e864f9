import { getDefaultCalendarSync, type ExpoCalendar } from 'expo-calendar';

export async function chosenCalendar(): Promise<ExpoCalendar> {
  return getDefaultCalendarSync();
}
