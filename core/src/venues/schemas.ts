import { z } from 'zod';
import { basedOnSchema } from '../edits';
import { id, line, optionalLine, optionalParagraph, paragraph, timeZone } from '../fields';
import { pageQuery } from '../paging';
import { repeatFields } from '../repeats';
import { settledTimes } from '../time/settle';

export const venueSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  city: z.string(),
  addressText: z.string(),
  timezone: z.string(),
  capacity: z.number().nullable(),
  loadingInfo: z.string().nullable(),
  powerInfo: z.string().nullable(),
  contacts: z.string().nullable(),
});
export type Venue = z.infer<typeof venueSchema>;

const CAPACITY_MESSAGE = 'Capacity is a whole number up to 10,000,000';

export const venueInput = z.object({
  name: line('Venue name'),
  city: line('City'),
  // A date is often booked before anyone has the street address.
  addressText: optionalParagraph('Address', 500),
  timezone: timeZone,
  capacity: z.int(CAPACITY_MESSAGE).min(0, CAPACITY_MESSAGE).max(10_000_000, CAPACITY_MESSAGE).nullish(),
  loadingInfo: optionalParagraph('Dock and loading'),
  powerInfo: optionalParagraph('Power'),
  contacts: optionalParagraph('Contacts'),
});
export type VenueInput = z.infer<typeof venueInput>;

export const newVenueInput = venueInput.extend(repeatFields);
export type NewVenueInput = z.infer<typeof newVenueInput>;

export const VENUE_FIELDS = {
  name: 'name',
  city: 'city',
  timezone: 'time zone',
  addressText: 'address',
  capacity: 'capacity',
  loadingInfo: 'dock and loading',
  powerInfo: 'power',
  contacts: 'contacts',
};

export const venuePatch = venueInput
  .partial()
  .extend({ settled: settledTimes.optional(), basedOn: basedOnSchema(venueSchema, VENUE_FIELDS) });
export type VenuePatch = z.infer<typeof venuePatch>;

/** `intoId` is the venue that stays. */
export const venueMergeInput = z.object({ intoId: id, settled: settledTimes.optional() });
export type VenueMergeInput = z.infer<typeof venueMergeInput>;

export const venueQuery = pageQuery.extend({ search: optionalLine('Search') });
export type VenueQuery = z.infer<typeof venueQuery>;

export const venueNoteSchema = z.object({
  id: z.string(),
  venueId: z.string(),
  /** Null once the show has been deleted; the note and its `showDate` stay. */
  showId: z.string().nullable(),
  showDate: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  body: z.string(),
  createdAt: z.string(),
});
export type VenueNote = z.infer<typeof venueNoteSchema>;

export const venueNoteInput = z.object({
  showId: id,
  body: paragraph('Note'),
  ...repeatFields,
});
export type VenueNoteInput = z.infer<typeof venueNoteInput>;

/** How long load in and load out really took on one visit. */
export const timedVisitSchema = z.object({
  showId: z.string(),
  date: z.string(),
  timings: z.array(
    z.object({ label: z.string(), minutes: z.number(), plannedMinutes: z.number().nullable() }),
  ),
});
export type TimedVisit = z.infer<typeof timedVisitSchema>;
