// Calendar dates are `YYYY-MM-DD` text and belong to no zone, so all of this is done in UTC.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_MINUTES = 24 * 60;

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

export function utcDate(milliseconds: number): string {
  return new Date(milliseconds).toISOString().slice(0, 10);
}

export function addDays(date: string, days: number): string {
  return utcDate(Date.parse(date) + days * DAY_MS);
}

/** Negative when `to` is the earlier date. */
export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

interface DayParts {
  weekday: string;
  month: string;
  day: number;
  year: number;
}

export function dayParts(date: string): DayParts {
  const midnight = new Date(date);
  return {
    weekday: WEEKDAYS[midnight.getUTCDay()] ?? '',
    month: MONTHS[midnight.getUTCMonth()] ?? '',
    day: midnight.getUTCDate(),
    year: midnight.getUTCFullYear(),
  };
}

/** "Fri Mar 12" */
export function formatDay(date: string): string {
  const { weekday, month, day } = dayParts(date);
  return `${weekday} ${month} ${day}`;
}

/** "Fri Mar 12, 2027" */
export function formatDayWithYear(date: string): string {
  return `${formatDay(date)}, ${dayParts(date).year}`;
}
