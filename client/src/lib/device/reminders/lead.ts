import { CALL_REMINDER_MINUTES } from '@crew/core/reach/reminders';
import type { Preferences } from '@/lib/device/preferences';

export function reminderMinutesOf({ reminderMinutes = CALL_REMINDER_MINUTES }: Preferences): number {
  return reminderMinutes;
}
