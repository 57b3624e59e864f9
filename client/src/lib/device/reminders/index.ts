// Reminders of my calls. The system holds them, so they sound with no signal and outlast a restart.
import { remindersOf, type Reminder } from '@crew/core/reach/reminders';
import type { Show } from '@crew/core/shows/schemas';
import { millisecondsOf } from '@crew/core/time/instants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { onPermissionChange } from '@/lib/device/notifications';
import { notifier } from '@/lib/device/notifications/notifier';
import { hourCycleOf, usePreferences } from '@/lib/device/preferences';
import { reminderMinutesOf } from './lead';

export const HAS_REMINDERS: boolean = true;

const PREFIX = 'reminder:';
const CHANNEL = 'calls';
/** iOS keeps 64 for an app. */
const HELD_LIMIT = 60;
/** iOS refuses a moment that has gone by when the request reaches it. */
const SOONEST_MS = 2_000;

/** Undefined until the server has been heard from, and what the system holds is left alone till then. */
let comingShows: readonly Show[] | undefined;
let isOpen = false;
/** Android drops an app's alarms when it is force-stopped, yet still lists them, so each start sets them again. */
let mayHaveLostAlarms = false;
let updating: Promise<void> = Promise.resolve();

async function schedule({ id, showId, at, title, body }: Reminder): Promise<void> {
  if (millisecondsOf(at) < Date.now() + SOONEST_MS) return;
  await Notifications.scheduleNotificationAsync({
    identifier: PREFIX + id,
    content: { title, body, data: { showId, at }, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: millisecondsOf(at),
      channelId: CHANNEL,
    },
  });
}

async function bringIntoLine(shows: readonly Show[]): Promise<void> {
  const preferences = usePreferences.getState();
  const minutes = reminderMinutesOf(preferences);
  const isOn = minutes > 0 && (await notifier.permission()) === 'granted';
  const reminders = isOn ? remindersOf(shows, minutes, hourCycleOf(preferences)).slice(0, HELD_LIMIT) : [];
  const wanted = new Map(reminders.map((reminder) => [PREFIX + reminder.id, reminder]));
  await notifier.dismiss((id) => id.startsWith(PREFIX) && !wanted.has(id));

  for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    const { at, title, body } = wanted.get(identifier) ?? {};
    const isTrue = content.data?.at === at && content.title === title && content.body === body;
    if (isTrue && !mayHaveLostAlarms) wanted.delete(identifier);
    else if (identifier.startsWith(PREFIX)) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (wanted.size === 0) return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Call reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
  for (const reminder of wanted.values()) await schedule(reminder);
  mayHaveLostAlarms = false;
}

function update(shows: readonly Show[] | undefined): Promise<void> {
  // One that fails is put right by the next sync.
  if (shows) updating = updating.then(() => bringIntoLine(shows)).catch(() => undefined);
  return updating;
}

/** Sets, moves and cancels reminders to match my coming days. Never rejects. */
export function remindOfCalls(shows: readonly Show[]): Promise<void> {
  if (isOpen) comingShows = shows;
  return update(comingShows);
}

/** For as long as an organisation is open. Leaving it cancels its reminders, which nothing could keep true. */
export function keepReminders(): () => void {
  isOpen = true;
  mayHaveLostAlarms = Platform.OS === 'android';
  const refresh = (): void => void update(comingShows);
  const stops = [usePreferences.subscribe(refresh), onPermissionChange(refresh)];
  return () => {
    stops.forEach((stop) => stop());
    isOpen = false;
    comingShows = undefined;
    void update([]);
  };
}
