import { z } from 'zod';
import { crewRole, minutesBefore } from '../crew/schemas';
import { basedOnSchema } from '../edits';
import { clientId, id, instant, line } from '../fields';
import { withoutPiledMarks } from '../fold';
import { memberSchema } from '../members/schemas';
import { repeatFields } from '../repeats';

/** How long after the day is over its pass holders keep access, to log hours. */
export const PASS_DAYS = 3;
export const HEADCOUNT_LIMIT = 20;
export const HOLDER_NAME_LIMIT = 60;
const WANTED_LIMIT = 500;

export const dayPassSchema = z.object({
  id: z.string(),
  code: z.string(),
  /** What the QR code holds. */
  url: z.string(),
  admitsUntil: z.string(),
});
export type DayPass = z.infer<typeof dayPassSchema>;

export const dayPassInput = z.object({ clientId: clientId.optional() });

// Controls, blank letters and the marks that turn text around. The two joiners stay, since Persian and Indic names need them.
const UNSEEN = /(?![\u200c\u200d])[\p{Cc}\p{Cf}\u115f\u1160\u2800\u3164\uffa0]/gu;

export const acceptPassInput = z.object({
  code: line('Code', 64),
  displayName: line('Name', HOLDER_NAME_LIMIT)
    .overwrite((name) => withoutPiledMarks(name.replace(/\s+/g, ' ').replace(UNSEEN, '')).trim())
    .refine((name) => /\p{L}/u.test(name), 'Enter your name'),
  /** The call that they have come for. Without one, or if it is gone, the first that still has room. */
  headcountId: id.optional(),
  clientId: clientId.optional(),
});
export type AcceptPassInput = z.infer<typeof acceptPassInput>;

export const admittedSchema = z.object({ token: z.string(), member: memberSchema, showId: z.string() });
export type Admitted = z.infer<typeof admittedSchema>;

const WANTED_MESSAGE = `Enter a whole number from 1 to ${WANTED_LIMIT}`;

const headcountFields = z.object({
  role: crewRole,
  wanted: z.int(WANTED_MESSAGE).min(1, WANTED_MESSAGE).max(WANTED_LIMIT, WANTED_MESSAGE),
  /** The item that it follows. Null for a call with a fixed time, or none yet. */
  itemId: id.nullable(),
  minutesBefore,
  /** Its fixed time. Giving either this or an item takes the other away. */
  callTime: instant.nullish(),
});

/** A call for a number of local hands, whose names are not known until they join. */
export const headcountSchema = headcountFields.extend({
  id: z.string(),
  showId: z.string(),
  here: z.number(),
});
export type Headcount = z.infer<typeof headcountSchema>;

export const headcountInput = headcountFields.extend(repeatFields);
export type HeadcountInput = z.infer<typeof headcountInput>;

export const HEADCOUNT_FIELDS = {
  role: 'role',
  wanted: 'number',
  itemId: 'item',
  minutesBefore: 'minutes',
  callTime: 'time',
};

export const headcountPatch = headcountFields
  .partial()
  .extend({ basedOn: basedOnSchema(headcountFields, HEADCOUNT_FIELDS) });
export type HeadcountPatch = z.infer<typeof headcountPatch>;

const holderSchema = z.object({
  memberId: z.string(),
  displayName: z.string(),
  joinedAt: z.string(),
  headcountId: z.string().nullable(),
  /** They were removed, their days are up, or they have accepted an invite. */
  ended: z.boolean(),
  /** The invite that takes over their hours, once a production manager has added an address. */
  invite: memberSchema.nullable(),
});
export type Holder = z.infer<typeof holderSchema>;

export const localsSchema = z.object({
  /** Null until a code is made, and once it is closed. */
  pass: dayPassSchema.nullable(),
  headcounts: z.array(headcountSchema),
  holders: z.array(holderSchema),
});
export type Locals = z.infer<typeof localsSchema>;
