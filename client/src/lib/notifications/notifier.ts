import * as Notifications from 'expo-notifications';
import type { Notifier, Target } from './types';

const CHANNEL = 'talkback';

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
    const { granted, status } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return status === Notifications.PermissionStatus.UNDETERMINED ? 'unasked' : 'refused';
  },

  async askPermission() {
    await createChannel();
    await Notifications.requestPermissionsAsync();
  },

  async show({ id, title, body }, target) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: target, sound: true },
      trigger: { channelId: CHANNEL },
    });
  },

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
