import { z } from 'zod';
import { basedOnSchema } from '../edits';
import { calendarDate, id, optionalLine, timeZone } from '../fields';
import { pageQuery } from '../paging';
import { repeatFields } from '../repeats';
import { settledTimes } from '../time/settle';

export const showStatus = z.enum(['draft', 'confirmed', 'done', 'cancelled'], 'Choose a status');
export type ShowStatus = z.infer<typeof showStatus>;

export const dayKind = z.enum(['show', 'travel', 'off', 'work'], 'Choose a kind of day');
export type DayKind = z.infer<typeof dayKind>;

/** What a day is named from. Only a show must have a venue. */
export const dayLabelSchema = z.object({
  kind: dayKind,
  title: z.string().nullable(),
  venueName: z.string().nullable(),
  /** Its venue's, unless it has one of its own. */
  city: z.string().nullable(),
});
export type DayLabel = z.infer<typeof dayLabelSchema>;

/** A day of any kind. Travel days, days off and work days share every record and route of a show. */
export const showSchema = z.object({
  ...dayLabelSchema.shape,
  id: z.string(),
  orgId: z.string(),
  tourId: z.string().nullable(),
  venueId: z.string().nullable(),
  date: z.string(),
  timezone: z.string(),
  /** True while `timezone` is a guess. Patching the day with a `timezone`, even the same one, settles it. */
  zoneGuessed: z.boolean().optional(),
  status: showStatus,
  threadId: z.string(),
  tourName: z.string().nullable(),
  /** When the show leaves Upcoming: its date is over in its own zone and its last item has ended. */
  overAt: z.string(),
  /** The caller's own call, if they have one. */
  myCallTime: z.string().nullable(),
  /** The caller is assigned but has no call yet, as on a day of a tour that has no items. */
  awaitsCall: z.literal(true).optional(),
  /** Whether the caller, a production manager, follows it. */
  following: z.boolean(),
});
export type Show = z.infer<typeof showSchema>;

export const showInput = z.object({
  venueId: id,
  date: calendarDate,
  status: showStatus,
  tourId: id.nullish(),
  /** The venue's when left out. */
  timezone: timeZone.optional(),
  title: optionalLine('Title'),
});

export const newShowInput = showInput.extend(repeatFields);
export type NewShowInput = z.infer<typeof newShowInput>;

/** The same for a day of any kind. */
export const dayInput = showInput.extend({
  kind: dayKind.optional(),
  venueId: id.nullish(),
  /** A show is always in its venue's. */
  city: optionalLine('City'),
});
export type DayInput = z.infer<typeof dayInput>;

export const SHOW_FIELDS = {
  kind: 'kind of day',
  title: 'title',
  city: 'city',
  venueId: 'venue',
  date: 'date',
  tourId: 'tour',
  timezone: 'time zone',
  status: 'status',
};

/** A new venue brings its own zone and city unless they are given. */
export const showPatch = dayInput
  .partial()
  .extend({ settled: settledTimes.optional(), basedOn: basedOnSchema(showSchema, SHOW_FIELDS) });
export type ShowPatch = z.infer<typeof showPatch>;

export const showQuery = pageQuery.extend({
  /** Past shows come latest first, all others earliest first. */
  when: z.enum(['upcoming', 'past']).optional(),
  /** Only shows the caller is assigned to or follows. */
  mine: z.stringbool().optional(),
  /** Also travel days, days off and work days. */
  allDays: z.stringbool().optional(),
  tourId: id.optional(),
  from: calendarDate.optional(),
  to: calendarDate.optional(),
});
export type ShowQuery = z.infer<typeof showQuery>;

/** As many as fit in an address. */
export const SHOW_IDS_LIMIT = 100;

/** The shows or files that a device holds, to learn which it may keep. */
export function idsQuery(things: string): z.ZodObject<{ among: z.ZodType<string[], string> }> {
  return z.object({
    among: z
      .string(`Give the ids of the ${things} to check, with commas between them`)
      .transform((ids) => ids.split(','))
      .pipe(z.array(id).max(SHOW_IDS_LIMIT, `Check at most ${SHOW_IDS_LIMIT} ${things} at a time`)),
  });
}
export const showIdsQuery = idsQuery('shows');

/** The copy is the same kind of day unless `kind` is given. */
export const duplicateInput = dayInput.extend({
  ...repeatFields,
  withCrew: z.boolean().optional(),
  settled: settledTimes.optional(),
});
export type DuplicateInput = z.infer<typeof duplicateInput>;
