import { z } from 'zod';
import { basedOnSchema } from '../edits';
import { calendarDate, clientId, id, instant, line, optionalParagraph, timeZone } from '../fields';
import { pageQuery } from '../paging';
import { correction } from '../repeats';

export const ENTRY_NOTE_LIMIT = 1_000;

const timeEntryStatus = z.enum(['pending', 'approved', 'rejected']);
export type TimeEntryStatus = z.infer<typeof timeEntryStatus>;

export const LOCKED_MESSAGE = 'This entry is approved, so it is locked';

export function isLocked({ status }: { status: string }): boolean {
  return status === 'approved';
}

/** The show as it was when the hours were worked. An entry keeps this, whatever happens to its show. */
const workedDaySchema = z.object({ venueName: z.string(), showDate: z.string(), timezone: z.string() });
export type WorkedDay = z.infer<typeof workedDaySchema>;

const overlapSchema = workedDaySchema.extend({ id: z.string(), start: z.string(), end: z.string() });
export type Overlap = z.infer<typeof overlapSchema>;

export const timeEntrySchema = workedDaySchema.extend({
  id: z.string(),
  clientId: z.string(),
  showId: z.string(),
  memberId: z.string(),
  start: z.string(),
  end: z.string(),
  breakMinutes: z.number(),
  hours: z.number(),
  status: timeEntryStatus,
  reviewerId: z.string().nullable(),
  note: z.string().nullable(),
  /** What the reviewer said. */
  reason: z.string().nullable(),
  /** Raised by each edit of the values, so that a review can name the ones it is about. */
  version: z.number(),
  memberName: z.string(),
  /** The manager who entered it for them. A copy that a device saved with version 0.1 lacks this. */
  enteredByName: z.string().nullish(),
  /** Another of this person's entries that counts some of the same time. No write can make one. */
  overlap: overlapSchema.nullable(),
});
export type TimeEntry = z.infer<typeof timeEntrySchema>;

const BREAK_MESSAGE = 'The break is a whole number of minutes';

export const timeEntryValues = z.object({
  showId: id,
  start: instant,
  end: instant,
  breakMinutes: z.int(BREAK_MESSAGE).min(0, BREAK_MESSAGE),
  note: optionalParagraph('Note', ENTRY_NOTE_LIMIT),
});
export type TimeEntryValues = z.infer<typeof timeEntryValues>;

export const ENTRY_FIELDS = {
  showId: 'show',
  start: 'start',
  end: 'end',
  breakMinutes: 'break',
  note: 'note',
};

export const timeEntryInput = timeEntryValues.extend({
  clientId,
  correction,
  /** Whose hours they are, when a manager enters them for someone else. */
  memberId: id.optional(),
  /** The show as the sender saw it. It counts only if the show has since moved from that date and zone. */
  workedOn: z
    .object({ venueName: line('Venue name'), showDate: calendarDate, timezone: timeZone })
    .optional(),
});
export type TimeEntryInput = z.infer<typeof timeEntryInput>;

export const timeEntryPatch = timeEntryInput
  .omit({ correction: true, memberId: true })
  .partial()
  .extend({ basedOn: basedOnSchema(timeEntrySchema, ENTRY_FIELDS) });
export type TimeEntryPatch = z.infer<typeof timeEntryPatch>;

export const reviewInput = z.object({
  status: z.enum(['approved', 'rejected'], 'Choose approved or rejected'),
  reason: optionalParagraph('Reason', ENTRY_NOTE_LIMIT),
  /** The version the reviewer saw. If the entry has been edited since, the review is refused. */
  version: z.int().optional(),
});
export type ReviewInput = z.infer<typeof reviewInput>;

export const timeEntryQuery = pageQuery.extend({
  status: timeEntryStatus.optional(),
  showId: id.optional(),
  /** Crew only ever get their own. */
  mine: z.stringbool().optional(),
});
export type TimeEntryQuery = z.infer<typeof timeEntryQuery>;

/** The dates that entries were worked on, both included. */
export const totalsQuery = pageQuery.extend({ from: calendarDate.optional(), to: calendarDate.optional() });
export type TotalsQuery = z.infer<typeof totalsQuery>;

export const timeTotalSchema = z.object({
  memberId: z.string(),
  memberName: z.string(),
  approvedHours: z.number(),
  pendingHours: z.number(),
  /** How many of the entries counted have an `overlap`. */
  overlappingEntries: z.number(),
});
export type TimeTotal = z.infer<typeof timeTotalSchema>;

/** A show that the caller may submit hours for, even one they can no longer open. */
export const workedShowSchema = z.object({
  id: z.string(),
  date: z.string(),
  timezone: z.string(),
  /** For a day without a venue, the day's own name. */
  venueName: z.string(),
  city: z.string().nullable(),
  myCallTime: z.string().nullable(),
});
export type WorkedShow = z.infer<typeof workedShowSchema>;
