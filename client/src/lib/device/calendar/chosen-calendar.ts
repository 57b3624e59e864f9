import { getCalendars, type ExpoCalendar } from 'expo-calendar';

/** Android has no default calendar, so this is an account's main one, or else any that takes events. */
export async function chosenCalendar(): Promise<ExpoCalendar> {
  const writable = (await getCalendars()).filter((calendar) => calendar.allowsModifications);
  const calendar = writable.find(({ isPrimary }) => isPrimary) ?? writable[0];
  if (!calendar) throw new Error('This device has no calendar to add to. Set one up in its calendar app.');
  return calendar;
}
