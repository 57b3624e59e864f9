// A browser cannot hold a notification for later. The calendar feed's alarm does that there.

export const HAS_REMINDERS: boolean = false;

export async function remindOfCalls(): Promise<void> {}

export function keepReminders(): () => void {
  return () => undefined;
}
