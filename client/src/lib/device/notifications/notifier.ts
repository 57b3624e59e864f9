import * as Notifications from 'expo-notifications';
import { deviceStorage } from '@/lib/device/storage/device';
import type { Notifier, Target } from './types';

const CHANNEL = 'talkback';
const ASKED_KEY = 'notifications-asked';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android needs it before it asks or shows anything. Elsewhere the call does nothing. */
function createChannel(): Promise<unknown> {
  return Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Talkback',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

const targetOf = ({ request }: Notifications.Notification): Target => request.content.data as Target;

export const notifier: Notifier = {
  hint: 'Allow them for Crew Manager in this device’s Settings.',

  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    // Android gives the same answer before it has been asked as after a first refusal.
    return canAskAgain && !(await deviceStorage.get(ASKED_KEY)) ? 'unasked' : 'refused';
  },

  async askPermission() {
    await createChannel();
    await Notifications.requestPermissionsAsync();
    await deviceStorage.set(ASKED_KEY, 'yes');
  },

  async show({ id, title, body }, target) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: target, sound: true },
      trigger: { channelId: CHANNEL },
    });
  },

  shown: async () => (await Notifications.getPresentedNotificationsAsync()).map(targetOf),

  async dismiss(chosen) {
    for (const shown of await Notifications.getPresentedNotificationsAsync()) {
      const { identifier } = shown.request;
      if (chosen(identifier, targetOf(shown))) await Notifications.dismissNotificationAsync(identifier);
    }
  },

  onOpen(listener) {
    function open(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(targetOf(response.notification));
    }
    // The tap may be what started the app.
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
