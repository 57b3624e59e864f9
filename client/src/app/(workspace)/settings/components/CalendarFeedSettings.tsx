export function CalendarFeedSettings(): null {
  return null;
}
