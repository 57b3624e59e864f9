import { z } from 'zod';
import { calendarDate, clientId, id, optionalLine, timeZone } from '../fields';
import { zoneChoiceSchema } from '../places/schemas';
import { dayKind, showInput } from '../shows/schemas';
import { listPreviewSchema, listQuery } from '../tables/lists';
import { SHOW_BATCH_LIMIT, tourDayInput } from '../tours/schemas';

const dateOrder = z.enum(['day-first', 'month-first']);
export type DateOrder = z.infer<typeof dateOrder>;

export const routingQuery = listQuery.extend({ dateOrder: dateOrder.optional() });
export type RoutingQuery = z.infer<typeof routingQuery>;

const readDaySchema = z.object({
  line: z.number(),
  date: z.string(),
  kind: dayKind,
  venueName: z.string().nullable(),
  city: z.string().nullable(),
  /** Null when it has to be chosen. */
  timezone: z.string().nullable(),
  /** Its line gives no zone, so it takes that of the days around it. Never true of a show. */
  zoneFollows: z.boolean(),
  /** Of a work day, such as "Rehearsal". */
  title: z.string().nullable(),
  /** The rest of its line. */
  note: z.string().nullable(),
  /** The places that its city could be. */
  zoneChoices: z.array(zoneChoiceSchema),
  /** What was not written outright, in sentences. */
  guesses: z.array(z.string()),
});
export type ReadDay = z.infer<typeof readDaySchema>;

const knownVenueSchema = z.object({
  /** Null for one that an earlier line adds. */
  id: z.string().nullable(),
  name: z.string(),
  city: z.string(),
  timezone: z.string().nullable(),
});
export type KnownVenue = z.infer<typeof knownVenueSchema>;

const routingDaySchema = readDaySchema.extend({
  /** Null when its venue is new. */
  venueId: z.string().nullable(),
  /** What it cannot be saved without. */
  missing: z.enum(['venue', 'city', 'zone']).nullable(),
  /** The tour, or an earlier line, has it already. */
  repeated: z.boolean(),
  /** A venue that its new one is probably another spelling of. */
  similarVenue: knownVenueSchema.nullable(),
  warnings: z.array(z.string()),
});
export type RoutingDay = z.infer<typeof routingDaySchema>;

export const routingPreviewSchema = listPreviewSchema.extend({
  days: z.array(routingDaySchema),
  /** How dates such as 3/4 were read. Null when they can be read only one way. */
  dateOrder: dateOrder.nullable(),
});
export type RoutingPreview = z.infer<typeof routingPreviewSchema>;

export const routingDayFields = z.object({
  date: calendarDate,
  kind: dayKind,
  venueId: id.nullish(),
  venueName: optionalLine('Venue name'),
  city: optionalLine('City'),
  timezone: timeZone.nullish(),
  title: tourDayInput.shape.title,
  note: tourDayInput.shape.note,
});

const routingDayInput = routingDayFields.superRefine((day, context) => {
  if (day.kind !== 'show' || day.venueId) return;
  for (const [field, message] of [
    ['venueName', 'A show needs a venue'],
    ['city', 'A new venue needs its city'],
    ['timezone', 'Choose a time zone'],
  ] as const) {
    if (!day[field]) context.addIssue({ code: 'custom', path: [field], message });
  }
});
export type RoutingDayInput = z.infer<typeof routingDayInput>;

export const TOO_MANY_DATES = `Add at most ${SHOW_BATCH_LIMIT} dates at a time`;

/** Takes a preview's days as they are. A venue or a day that is there already is not added again. */
export const routingImportInput = z.object({
  days: z.array(routingDayInput).max(SHOW_BATCH_LIMIT, TOO_MANY_DATES),
  /** Of the new shows. */
  status: showInput.shape.status.default('confirmed'),
  clientId: clientId.optional(),
});
export type RoutingImportInput = z.infer<typeof routingImportInput>;
