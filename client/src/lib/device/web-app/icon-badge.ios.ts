import { setBadgeCountAsync } from 'expo-notifications';

/** Without permission to notify, the system shows no badge, and this does not ask for it. */
export function setIconBadge(count: number): void {
  setBadgeCountAsync(count).catch(() => undefined);
}
