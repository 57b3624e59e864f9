import { dayParts, formatDay } from '@crew/core/time/dates';
import { formatShowTime, formatTimeAway, type HourCycle } from '@crew/core/time/format';
import type { WorkedDay } from '@crew/core/timesheets/schemas';
import type { DateRange } from '@crew/core/timesheets/sheet-schemas';
import type { Status } from '@/constants/colors';
import type { HoursRow } from '@/lib/subjects/timesheets/waiting';

export const STATE_BADGES: Record<HoursRow['state'], { label: string; status: Status }> = {
  sending: { label: 'sending', status: 'grey' },
  unsent: { label: 'Not sent', status: 'red' },
  pending: { label: 'Pending', status: 'amber' },
  approved: { label: 'Approved', status: 'green' },
  rejected: { label: 'Rejected', status: 'red' },
};

export const describeHours = (hours: number): string => hours.toFixed(2);

/** "Mar 8 to Mar 14, 2027" */
export function describeRange({ from, to }: DateRange): string {
  const [first, last] = [dayParts(from), dayParts(to)];
  const end = `${last.month} ${last.day}, ${last.year}`;
  if (from === to) return end;
  return `${first.month} ${first.day}${first.year === last.year ? '' : `, ${first.year}`} to ${end}`;
}

export const describeShow = ({ showDate, venueName }: WorkedDay): string =>
  `${formatDay(showDate)} · ${venueName}`;

/** "10:00 PM to 2:00 AM +1", with the show's zone when the device is in another. */
export function describeSpan({ start, end, showDate, timezone }: HoursRow, cycle: HourCycle): string {
  const day = { date: showDate, timezone };
  return `${formatShowTime(start, day, cycle)} to ${formatTimeAway(end, day, cycle)}`;
}

export const describeBreak = ({ breakMinutes }: HoursRow): string =>
  breakMinutes ? `${breakMinutes} min` : 'None';
