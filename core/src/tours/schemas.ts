import { z } from 'zod';
import { crewRole, crewWarningSchema, minutesBefore } from '../crew/schemas';
import { basedOnSchema } from '../edits';
import { calendarDate, clientId, id, line, optionalParagraph, timeZone } from '../fields';
import { pageQuery } from '../paging';
import { repeatFields } from '../repeats';
import { scheduleItemSchema } from '../schedule/schemas';
import { dayInput, showInput, showSchema } from '../shows/schemas';
import { settledTimes } from '../time/settle';

/** How many shows one request can create, fill from a template or crew. */
export const SHOW_BATCH_LIMIT = 200;
/** How many items or calls one such request can write. */
export const WRITE_BATCH_LIMIT = 10_000;
const TOUR_CREW_LIMIT = 200;
const TOUR_DAY_NOTE_LIMIT = 500;

export const tourSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  /** For crew who are not in its party, the dates span only their own days. */
  startDate: z.string(),
  endDate: z.string(),
  /** Of the shows the caller can see. */
  showCount: z.number(),
  /** For those who may open the tour's thread. */
  threadId: z.string().optional(),
});
export type Tour = z.infer<typeof tourSchema>;

const tourFields = z.object({ name: line('Tour name'), startDate: calendarDate, endDate: calendarDate });

export const tourInput = tourFields.refine(({ startDate, endDate }) => startDate <= endDate, {
  error: 'A tour cannot end before it starts',
  path: ['endDate'],
});
export type TourInput = z.infer<typeof tourInput>;

export const newTourInput = tourInput.safeExtend(repeatFields);
export type NewTourInput = z.infer<typeof newTourInput>;

export const TOUR_FIELDS = { name: 'name', startDate: 'first day', endDate: 'last day' };

export const tourPatch = tourFields.partial().extend({ basedOn: basedOnSchema(tourSchema, TOUR_FIELDS) });
export type TourPatch = z.infer<typeof tourPatch>;

export const tourDayKind = z.enum(['travel', 'off', 'work'], 'Choose a travel day, a day off or a work day');
export type TourDayKind = z.infer<typeof tourDayKind>;

/** A day of a tour that is not a show. Its id works wherever a show's does. */
export const tourDaySchema = showSchema
  .pick({
    id: true,
    date: true,
    timezone: true,
    zoneGuessed: true,
    status: true,
    title: true,
    venueId: true,
    city: true,
    threadId: true,
  })
  .extend({
    tourId: z.string(),
    kind: tourDayKind,
    /** The text of its detail labelled Note. */
    note: z.string().nullable(),
  });
export type TourDay = z.infer<typeof tourDaySchema>;

export const tourDayInput = dayInput.pick({ date: true, title: true, venueId: true, city: true }).extend({
  kind: tourDayKind,
  /** When left out, its venue's, or else that of the day before. */
  timezone: timeZone.optional(),
  note: optionalParagraph('Note', TOUR_DAY_NOTE_LIMIT),
});
export type TourDayInput = z.infer<typeof tourDayInput>;

export const newTourDayInput = tourDayInput.extend(repeatFields);
export type NewTourDayInput = z.infer<typeof newTourDayInput>;

export const TOUR_DAY_FIELDS = {
  kind: 'kind of day',
  date: 'date',
  timezone: 'time zone',
  title: 'title',
  venueId: 'venue',
  city: 'city',
  note: 'note',
};

export const tourDayPatch = tourDayInput
  .partial()
  .extend({ settled: settledTimes.optional(), basedOn: basedOnSchema(tourDaySchema, TOUR_DAY_FIELDS) });
export type TourDayPatch = z.infer<typeof tourDayPatch>;

export const tourDayQuery = pageQuery.extend({
  tourId: id.optional(),
  from: calendarDate.optional(),
  to: calendarDate.optional(),
});
export type TourDayQuery = z.infer<typeof tourDayQuery>;

const BATCH_MESSAGE = `Choose from 1 to ${SHOW_BATCH_LIMIT} shows at a time`;
export const showIds = z.array(id).min(1, BATCH_MESSAGE).max(SHOW_BATCH_LIMIT, BATCH_MESSAGE);

const DATES_MESSAGE = `Add at most ${SHOW_BATCH_LIMIT} dates at a time`;

/** A show that the tour already has at that venue on that date is not added again, nor is such a day. */
export const tourDatesInput = z.object({
  shows: z.array(showInput.omit({ tourId: true })).max(SHOW_BATCH_LIMIT, DATES_MESSAGE),
  days: z.array(tourDayInput).max(SHOW_BATCH_LIMIT, DATES_MESSAGE).optional(),
  clientId: clientId.optional(),
});
export type TourDatesInput = z.infer<typeof tourDatesInput>;

export const tourCrewInput = z.object({
  crew: z
    .array(z.object({ memberId: id, role: crewRole }))
    .min(1, 'Choose someone to assign')
    .max(TOUR_CREW_LIMIT, `Assign at most ${TOUR_CREW_LIMIT} people at a time`),
  /** Before each day's first item. */
  minutesBefore,
  /** Every show of the tour that is not cancelled, when left out. */
  showIds: showIds.optional(),
  clientId: clientId.optional(),
});
export type TourCrewInput = z.infer<typeof tourCrewInput>;

export const tourCrewResultSchema = z.object({
  /** New assignments. Someone already on a show keeps their role and call there. */
  assigned: z.number(),
  /** Shows that have no first item for a call to follow. */
  unscheduled: z.array(showSchema.pick({ id: true, date: true })),
});
export type TourCrewResult = z.infer<typeof tourCrewResultSchema>;

export const dayOverviewSchema = z.object({
  showId: z.string(),
  /** A hash of the day's id and items. */
  mark: z.string(),
  /** Left out where the caller holds that mark. */
  items: z.array(scheduleItemSchema).optional(),
  crewCount: z.number(),
});
export type DayOverview = z.infer<typeof dayOverviewSchema>;

export const overviewQuery = pageQuery.extend({
  /** The marks of the days that the caller has, with commas between. */
  held: z.string().max(2_000).optional(),
});
export type OverviewQuery = z.infer<typeof overviewQuery>;

export const tourWarningSchema = crewWarningSchema.extend({ showId: z.string() });
export type TourWarning = z.infer<typeof tourWarningSchema>;
