import { z } from 'zod';
import { clientId, id, instant, line, optionalLine, optionalParagraph, timeZone } from '../fields';
import { pageOf } from '../paging';
import { repeatFields } from '../repeats';

export const ITEM_LIMIT = 500;
export const ITEM_NOTE_LIMIT = 1_000;
const DEPARTMENT_LIMIT = 20;
const PEOPLE_LIMIT = 100;
const SHIFT_LIMIT_MINUTES = 24 * 60;
export const PUSH_REASON_LIMIT = 200;
export const FEED_PAST_DAYS = 30;
export const FEED_SHOW_LIMIT = 500;

const itemFieldsSchema = z.object({
  label: z.string(),
  startsAt: z.string(),
  endsAt: z.string().nullable(),
  /** A locked item resists pushes. It can still be edited. */
  locked: z.boolean(),
  /** To be confirmed. */
  tbc: z.boolean(),
  stage: z.string().nullable(),
  note: z.string().nullable(),
  // The server always sends the rest. A copy that a device saved with version 0.1 lacks them.
  /** With a `from` or a `to`, the item is a journey. */
  from: z.string().nullish(),
  to: z.string().nullish(),
  /** The zones in which its start and its end are read. Null for the day's own. */
  startTimezone: z.string().nullish(),
  endTimezone: z.string().nullish(),
  /** Whom it is for. With neither, it is for everyone. Everyone on the day sees it either way. */
  departments: z.array(z.string()).optional(),
  memberIds: z.array(z.string()).optional(),
});
/** What a production manager can edit. */
export type ItemFields = z.infer<typeof itemFieldsSchema>;
export type ItemField = keyof ItemFields;
export const ITEM_FIELDS = itemFieldsSchema.keyof().options;

/** When an item really started and ended. They are facts, so neither a move of the day nor new zone rules shift them. */
const stampsSchema = z.object({ happenedAt: z.string().nullish(), endedAt: z.string().nullish() });
export type Stamps = z.infer<typeof stampsSchema>;

export const scheduleItemSchema = itemFieldsSchema.extend({
  ...stampsSchema.shape,
  id: z.string(),
  showId: z.string(),
  sortIndex: z.number(),
  /** Rises when a field changes, and not when the item only changes place. */
  version: z.number(),
});
export type ScheduleItem = z.infer<typeof scheduleItemSchema>;

export const scheduleSchema = pageOf(scheduleItemSchema).extend({
  /** Rises with every change to the schedule; 0 before the first. */
  revision: z.number(),
  revisedAt: z.string().nullable(),
});
export type Schedule = z.infer<typeof scheduleSchema>;

const distinct = (names: string[]): string[] => [...new Set(names)];

export const itemInput = z.object({
  label: line('Label'),
  startsAt: instant,
  endsAt: instant.nullish(),
  locked: z.boolean().optional(),
  tbc: z.boolean().optional(),
  stage: optionalLine('Stage'),
  note: optionalParagraph('Note', ITEM_NOTE_LIMIT),
  from: optionalLine('From'),
  to: optionalLine('To'),
  startTimezone: timeZone.nullish(),
  endTimezone: timeZone.nullish(),
  departments: z
    .array(line('Department'))
    .max(DEPARTMENT_LIMIT, `An item can be for at most ${DEPARTMENT_LIMIT} departments`)
    .overwrite(distinct)
    .optional(),
  memberIds: z
    .array(id)
    .max(PEOPLE_LIMIT, `An item can be for at most ${PEOPLE_LIMIT} people`)
    .overwrite(distinct)
    .optional(),
});
export type ItemInput = z.infer<typeof itemInput>;

export const newItemInput = itemInput.extend(repeatFields);
export type NewItemInput = z.infer<typeof newItemInput>;

const version = z.int('Send the version that this edit is based on').min(0);

/**
 * The fields as their writer saw them, with their own unsent edits. One that has changed since `version` is no
 * conflict while it has this value.
 */
const basedOn = itemFieldsSchema.partial().optional();

export const itemPatch = itemInput.partial().extend({ version, basedOn, clientId: clientId.optional() });
export type ItemPatch = z.infer<typeof itemPatch>;

/** With a `version`, an item that has changed since is kept. */
export const itemRemovalInput = z.object({ version: version.optional(), basedOn }).nullish();
export type ItemRemoval = NonNullable<z.infer<typeof itemRemovalInput>>;

export const positionInput = z
  .object({ beforeId: id.optional(), afterId: id.optional(), clientId: clientId.optional() })
  .refine((input) => (input.beforeId === undefined) !== (input.afterId === undefined), {
    error: 'Give either the item to go before or the item to go after',
  });
export type PositionInput = z.infer<typeof positionInput>;

/** A stamp that is left out stays, and null takes it back. */
export const stampPatch = z.object({
  happenedAt: instant.nullish(),
  endedAt: instant.nullish(),
  /** The stamps as their writer saw them. With it, one that has changed since is kept. */
  basedOn: stampsSchema.optional(),
  clientId: clientId.optional(),
});
export type StampPatch = z.infer<typeof stampPatch>;

const SHIFT_MESSAGE = 'Push by a whole number of minutes, up to 24 hours either way';

export const shiftInput = z.object({
  clientId,
  fromItemId: id,
  minutes: z
    .int(SHIFT_MESSAGE)
    .refine((minutes) => minutes !== 0 && Math.abs(minutes) <= SHIFT_LIMIT_MINUTES, SHIFT_MESSAGE),
  /** Leaves the later items where they are. */
  onlyThisItem: z.boolean().optional(),
  /** Widens a push from an item with a stage to the whole show. */
  allStages: z.boolean().optional(),
  /** Sent to talkback after the automatic post, as an announcement that the crew confirm. */
  reason: optionalLine('Reason', PUSH_REASON_LIMIT),
  /** With the schedule's revision, a schedule that has changed since is left alone. */
  revision: z.int().min(0).optional(),
  /** The start of each item that the sender saw it move, by id. A push that would move others is refused. */
  basedOn: z.record(id, instant).optional(),
});
export type ShiftInput = z.infer<typeof shiftInput>;

/** The items that a push, or its undoing, moved. */
export const shiftSchema = pageOf(scheduleItemSchema).extend({ shiftId: z.string() });
export type Shift = z.infer<typeof shiftSchema>;

const showDaySchema = z.object({ date: z.string(), timezone: z.string() });

const itemChangeSchema = z.object({
  kind: z.enum(['added', 'removed', 'changed', 'reordered']),
  itemId: z.string(),
  /** The label, the start and any zone of either end once the change was made. */
  label: z.string(),
  startsAt: z.string(),
  startTimezone: z.string().optional(),
  endTimezone: z.string().optional(),
  /** Only the fields that changed. */
  before: itemFieldsSchema.partial(),
  after: itemFieldsSchema.partial(),
});
export type ItemChange = z.infer<typeof itemChangeSchema>;

export const revisionSchema = z.object({
  revision: z.number(),
  createdAt: z.string(),
  authorName: z.string(),
  cause: z.enum(['edit', 'reorder', 'sort', 'push', 'undo', 'import', 'template', 'duplicate', 'move']),
  /** The show's date and zone at this revision. */
  day: showDaySchema,
  /** Set when this revision moved the show. */
  movedFrom: showDaySchema.nullable(),
  changes: z.array(itemChangeSchema),
});
export type Revision = z.infer<typeof revisionSchema>;
export type RevisionCause = Revision['cause'];

const netChangeSchema = z.object({
  /** `edited` kept its start but has another change, such as a new label or end. */
  kind: z.enum(['moved', 'added', 'removed', 'edited']),
  itemId: z.string(),
  label: z.string(),
  startsAt: z.string(),
  startTimezone: z.string().optional(),
  /** For `moved`, the start last seen, on the show's present date and zone. */
  previousStartsAt: z.string().nullable(),
});
export type NetChange = z.infer<typeof netChangeSchema>;

export const unseenChangesSchema = z.object({
  revision: z.number(),
  /** Null for someone who has never looked, who has no changes either. */
  seenRevision: z.number().nullable(),
  showMovedFrom: showDaySchema.nullable(),
  changes: z.array(netChangeSchema),
});
export type UnseenChanges = z.infer<typeof unseenChangesSchema>;

export const scheduleViewInput = z.object({ revision: z.int().min(0) });

export const scheduleViewSchema = z.object({
  memberId: z.string(),
  displayName: z.string(),
  phone: z.string().nullable(),
  seenAt: z.string().nullable(),
  /** Whether what they saw is the schedule as it now stands. */
  current: z.boolean(),
});
export type ScheduleView = z.infer<typeof scheduleViewSchema>;

export const calendarFeedSchema = z.object({ url: z.string() });

/** Only a hash of the address is kept, so it cannot be shown a second time. */
export const calendarFeedStatusSchema = z.object({ createdAt: z.string().nullable() });
export type CalendarFeedStatus = z.infer<typeof calendarFeedStatusSchema>;
