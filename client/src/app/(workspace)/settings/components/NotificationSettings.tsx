export function NotificationSettings(): null {
  return null;
}
