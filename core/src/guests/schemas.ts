import { z } from 'zod';
import { SECTIONS, usualSections } from '../details/day-sheet';
import { id, optionalLine } from '../fields';
import { repeatFields } from '../repeats';
import { homeSchema } from '../tours/homes';

/** A link ends this long after its last day. */
export const GUEST_LINK_DAYS = 7;
export const PREVIEW_MINUTES = 30;
export const GUEST_LINK_LIMIT = 50;
const CHOSEN_LIMIT = 30;

const section = z.enum(SECTIONS, `A section is one of ${SECTIONS.join(', ')}`);
const clock = z.literal([12, 24], 'The clock is 12 or 24');
const chosen = (things: string): z.ZodDefault<z.ZodArray<typeof id>> =>
  z.array(id).max(CHOSEN_LIMIT, `A link can have at most ${CHOSEN_LIMIT} ${things}`).default([]);

/** What a link shows. */
export const guestChoices = z.object({
  /** Who it is for. Only production managers see it. */
  name: optionalLine('Name').transform((name) => name ?? null),
  sections: z
    .array(section)
    .max(SECTIONS.length, 'Give each section once')
    .default(() => usualSections('guests')),
  /** Keeps the schedule to the items on this stage. */
  stage: optionalLine('Stage').transform((stage) => stage ?? null),
  phones: z.boolean().default(false),
  clock: clock.default(12),
  fileIds: chosen('files'),
  plotIds: chosen('plots'),
});
export type GuestChoices = z.infer<typeof guestChoices>;

export const guestLinkInput = guestChoices.extend({
  ...repeatFields,
  /** A link only to look at. It is not listed, soon ends, and ends the caller's last preview. */
  preview: z.boolean().optional(),
});
export type GuestLinkInput = z.infer<typeof guestLinkInput>;

export const guestLinkSchema = z.object({
  id: z.string(),
  ...homeSchema.shape,
  url: z.string(),
  name: z.string().nullable(),
  sections: z.array(section),
  stage: z.string().nullable(),
  phones: z.boolean(),
  clock,
  fileIds: z.array(z.string()),
  plotIds: z.array(z.string()),
  createdAt: z.string(),
  lastOpenedAt: z.string().nullable(),
  /** It follows the last day, if that moves. */
  endsAt: z.string(),
});
export type GuestLink = z.infer<typeof guestLinkSchema>;

export const guestParams = z.object({ secret: z.string() });
export const guestRecordParams = guestParams.extend({ id });

export const guestPageQuery = z.object({
  /** The id of one of a tour's days. Without it the page follows the tour from day to day. */
  day: z.string().optional(),
  /** With it, the link does not count as opened. */
  preview: z.string().optional(),
  /** An open page adds it when it fetches itself again, which does not count either. */
  again: z.string().optional(),
});
export type GuestPageQuery = z.infer<typeof guestPageQuery>;

export const guestVersionSchema = z.object({
  /** It changes whenever the page would read differently. */
  version: z.string(),
  /** When that was checked, in the day's zone. */
  checked: z.string(),
});
export type GuestVersion = z.infer<typeof guestVersionSchema>;
