/** A browser keeps no calendar events up to date: the feed does that there. */
export function CalendarBackground(): null {
  return null;
}
