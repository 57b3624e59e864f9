// The announcements that go with a push. The automatic post beside them gives every time.
import { formatMinutes } from '../time/format';

/** "20 min" or "5 min earlier" */
export function formatPushAmount(minutes: number): string {
  return `${formatMinutes(Math.abs(minutes))}${minutes < 0 ? ' earlier' : ''}`;
}

/** "Doors pushed 20 min: Storm overhead" */
export function reasonAnnouncement(label: string, minutes: number, reason: string): string {
  return `${label} pushed ${formatPushAmount(minutes)}: ${reason}`;
}

/** "Push undone: Doors moved back to 7:00 PM" */
export function undoAnnouncement(label: string, time: string): string {
  return `Push undone: ${label} moved back to ${time}`;
}
