import { z } from 'zod';
import { clientId, id, instant, line } from '../fields';
import { showSchema } from '../shows/schemas';

export const CREW_LIMIT = 1_000;
const FOLLOW_LIMIT_MINUTES = 24 * 60;

const FOLLOW_MESSAGE = 'A call can be a whole number of minutes, up to 24 hours, from its item';

/** A negative number puts the call after the item's start. */
export const minutesBefore = z
  .int(FOLLOW_MESSAGE)
  .min(-FOLLOW_LIMIT_MINUTES, FOLLOW_MESSAGE)
  .max(FOLLOW_LIMIT_MINUTES, FOLLOW_MESSAGE);

const followsSchema = z.object({ itemId: id, minutesBefore });
export type Follows = z.infer<typeof followsSchema>;

/** A call that follows whichever item has this name, or else the day's first. */
const tourCallSchema = z.object({ label: z.string().nullable(), minutesBefore: z.number() });
export type TourCall = z.infer<typeof tourCallSchema>;

export const assignmentSchema = z.object({
  id: z.string(),
  showId: z.string(),
  memberId: z.string(),
  role: z.string(),
  /** Null while a call for the whole tour has no item to follow, or a pass holder has been given none. */
  callTime: z.string().nullable(),
  follows: followsSchema.nullable(),
  /** The tour's rule that chooses `follows`. A call that was set on the day has none. */
  tourCall: tourCallSchema.optional(),
  /** On this day with the tour's party. Anyone else on a tour's day is local. */
  party: z.literal(true).optional(),
  displayName: z.string(),
  department: z.string().nullable(),
  phone: z.string().nullable(),
  /** Assigned ahead of accepting their invite. */
  invited: z.boolean(),
  /** Holds a day pass. */
  pass: z.literal(true).optional(),
  /** Never signs in, and so owes no confirmation. */
  listed: z.literal(true).optional(),
  /** Worked this show and has since left the organisation. The call is a record, and cannot be changed. */
  removed: z.literal(true).optional(),
});
export type Assignment = z.infer<typeof assignmentSchema>;

export const crewRole = line('Role');

const callFields = z.object({ callTime: instant.optional(), follows: followsSchema.nullish() });
export type CallInput = z.infer<typeof callFields>;

export const ONE_CALL = {
  error: 'Give either a call time or an item for the call to follow',
  path: ['callTime'],
};

const assignmentInput = callFields
  .extend({ memberId: id, role: crewRole })
  .refine((input) => Boolean(input.callTime) !== Boolean(input.follows), ONE_CALL);

export const newAssignmentInput = assignmentInput.safeExtend({ clientId: clientId.optional() });
export type NewAssignmentInput = z.infer<typeof newAssignmentInput>;

/** All are assigned, or none. */
export const assignmentBatchInput = z.object({
  assignments: z.array(assignmentInput).min(1, 'Choose someone to assign').max(CREW_LIMIT),
  clientId: clientId.optional(),
});
export type AssignmentBatchInput = z.infer<typeof assignmentBatchInput>;

/** A `callTime` unties the call from its item. So does `follows: null`, leaving it where it is. */
export const assignmentPatch = callFields
  .extend({
    role: crewRole.optional(),
    /** Gives someone in the party the tour's call again. */
    useTourCall: z.literal(true).optional(),
    /** The assignment as the editor saw it. With it, a role or call that has changed since is kept. */
    basedOn: assignmentSchema
      .pick({ role: true, follows: true })
      .extend({ callTime: instant.nullable() })
      .optional(),
  })
  .refine(
    (input) => [input.callTime, input.follows, input.useTourCall].filter(Boolean).length <= 1,
    ONE_CALL,
  );
export type AssignmentPatch = z.infer<typeof assignmentPatch>;

export const crewWarningSchema = z.object({
  kind: z.enum(['double-booked', 'short-rest']),
  memberId: z.string(),
  displayName: z.string(),
  otherShowId: z.string(),
  message: z.string(),
});
export type CrewWarning = z.infer<typeof crewWarningSchema>;

const dutySchema = z.object({
  memberId: z.string(),
  displayName: z.string(),
  showId: z.string(),
  date: z.string(),
  venueName: z.string(),
  callTime: z.string(),
  scheduleEndsAt: z.string().nullable(),
});

export const seatSchema = z.object({
  memberId: z.string(),
  department: z.string().nullable(),
  kind: showSchema.shape.kind,
  callTime: z.string().nullable(),
  hasTourCall: z.boolean(),
  isLocal: z.boolean(),
});

/** One person's work and travel on a day, what decides it, and their nearest on other days. */
export const dutyInContextSchema = z.object({
  duty: dutySchema,
  seat: seatSchema,
  others: z.array(dutySchema),
});
export type DutyInContext = z.infer<typeof dutyInContextSchema>;
