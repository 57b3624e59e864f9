import { z } from 'zod';
import { basedOnSchema } from '../edits';
import { calendarDate, id, timeZone } from '../fields';
import { pageQuery } from '../paging';
import { repeatFields } from '../repeats';
import { settledTimes } from '../time/settle';

export const showStatus = z.enum(['draft', 'confirmed', 'done', 'cancelled'], 'Choose a status');
export type ShowStatus = z.infer<typeof showStatus>;

export const showSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  tourId: z.string().nullable(),
  venueId: z.string(),
  date: z.string(),
  timezone: z.string(),
  status: showStatus,
  threadId: z.string(),
  venueName: z.string(),
  city: z.string(),
  tourName: z.string().nullable(),
  /** When the show leaves Upcoming: its date is over in its own zone and its last item has ended. */
  overAt: z.string(),
  /** The caller's own call, if assigned. */
  myCallTime: z.string().nullable(),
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
});
export type ShowInput = z.infer<typeof showInput>;

export const newShowInput = showInput.extend(repeatFields);
export type NewShowInput = z.infer<typeof newShowInput>;

export const SHOW_FIELDS = {
  venueId: 'venue',
  date: 'date',
  tourId: 'tour',
  timezone: 'time zone',
  status: 'status',
};

/** A new venue brings its own zone unless one is given. */
export const showPatch = showInput
  .partial()
  .extend({ settled: settledTimes.optional(), basedOn: basedOnSchema(showSchema, SHOW_FIELDS) });
export type ShowPatch = z.infer<typeof showPatch>;

export const showQuery = pageQuery.extend({
  /** Past shows come latest first, all others earliest first. */
  when: z.enum(['upcoming', 'past']).optional(),
  /** Only shows the caller is assigned to or follows. */
  mine: z.stringbool().optional(),
  tourId: id.optional(),
  from: calendarDate.optional(),
  to: calendarDate.optional(),
});
export type ShowQuery = z.infer<typeof showQuery>;

/** As many as fit in an address. */
export const SHOW_IDS_LIMIT = 100;

/** The shows that a device holds, to learn which it may keep. */
export const showIdsQuery = z.object({
  among: z
    .string('Give the ids of the shows to check, with commas between them')
    .transform((ids) => ids.split(','))
    .pipe(z.array(id).max(SHOW_IDS_LIMIT, `Check at most ${SHOW_IDS_LIMIT} shows at a time`)),
});

export const duplicateInput = newShowInput.extend({
  withCrew: z.boolean().optional(),
  settled: settledTimes.optional(),
});
export type DuplicateInput = z.infer<typeof duplicateInput>;
