import { endDayOf, startDayOf } from '@crew/core/schedule/journeys';
import { eventEnd, eventNotes, eventPlace, eventTitle } from '@crew/core/schedule/calendar';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { Show } from '@crew/core/shows/schemas';
import type { Venue } from '@crew/core/venues/schemas';
import { queryOptions } from '@tanstack/react-query';
import { getCalendarPermissions, type ExpoCalendarEvent } from 'expo-calendar';
import { accountStorage } from '@/lib/device/storage';
import { venueQuery } from '@/lib/subjects/venues';
import { queryClient } from '@/lib/sync/queries';
import { declareQuery, TRANSIENT } from '@/lib/sync/queries/declaration';
import { chosenCalendar } from './chosen-calendar';
import { findEvent } from './find-event';

const PREFIX = 'calendar/';

type EventDetails = Record<'title' | 'location' | 'notes' | 'timeZone' | 'startDate' | 'endDate', string> & {
  endTimeZone?: string;
};

/** Ties an item to the event that was made for it on this device. */
interface CalendarLink {
  showId: string;
  itemId: string;
  eventId: string;
  /** What the event was last given, so that the person's own edits last until the item changes. */
  written: EventDetails;
}

async function readLinks(): Promise<CalendarLink[]> {
  return (await accountStorage().entries(PREFIX)).map(([, link]) => JSON.parse(link) as CalendarLink);
}

export const linksQuery = queryOptions({
  ...declareQuery(['calendar-links'], TRANSIENT),
  queryFn: readLinks,
});

function detailsOf(show: Show, item: ScheduleItem): EventDetails {
  const venue = show.venueId ? queryClient.getQueryData<Venue>(venueQuery(show.venueId).queryKey) : undefined;
  return {
    title: eventTitle(item.label, item.tbc, show.status),
    location: eventPlace(item, { ...show, addressText: venue?.addressText }),
    notes: eventNotes(item, show, 12),
    timeZone: startDayOf(item, show).timezone,
    // Android keeps a zone for each end. Elsewhere the notes give the arrival.
    ...((item.startTimezone ?? item.endTimezone) && { endTimeZone: endDayOf(item, show).timezone }),
    startDate: item.startsAt,
    endDate: eventEnd(item),
  };
}

function withDates(details: EventDetails): Partial<ExpoCalendarEvent> {
  return { ...details, startDate: new Date(details.startDate), endDate: new Date(details.endDate) };
}

async function saveLink(itemId: string, link: CalendarLink | null): Promise<void> {
  const storage = accountStorage();
  await (link ? storage.set(PREFIX + itemId, JSON.stringify(link)) : storage.remove(PREFIX + itemId));
  await queryClient.invalidateQueries({ queryKey: linksQuery.queryKey });
}

export async function addEvent(show: Show, item: ScheduleItem): Promise<void> {
  if (show.venueId) await queryClient.prefetchQuery(venueQuery(show.venueId));
  const written = detailsOf(show, item);
  const event = await (await chosenCalendar()).createEvent(withDates(written));
  await saveLink(item.id, { showId: show.id, itemId: item.id, eventId: event.id, written });
}

async function updateEvent(link: CalendarLink, wanted: EventDetails | undefined): Promise<void> {
  const event = await findEvent(link.eventId);
  if (!event || !wanted) {
    await event?.delete();
    await saveLink(link.itemId, null);
  } else if (JSON.stringify(wanted) !== JSON.stringify(link.written)) {
    await event.update(withDates(wanted));
    await saveLink(link.itemId, { ...link, written: wanted });
  }
}

/** Brings a show's events into line with its items. Without the show, as when access has ended, they go. */
export async function updateEvents(
  showId: string,
  show: Show | undefined,
  items: ScheduleItem[],
): Promise<void> {
  if (!(await getCalendarPermissions()).granted) return;
  for (const link of await readLinks()) {
    if (link.showId !== showId) continue;
    const item = items.find(({ id }) => id === link.itemId);
    await updateEvent(link, show && item && detailsOf(show, item));
  }
}
