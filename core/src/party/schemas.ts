import { z } from 'zod';
import { crewRole, minutesBefore } from '../crew/schemas';
import { id, optionalLine } from '../fields';
import { audienceKey } from './rules';

export const PARTY_LIMIT = 200;
const CALL_RULE_LIMIT = 300;

export const partyMemberSchema = z.object({
  memberId: z.string(),
  role: z.string(),
  displayName: z.string(),
  department: z.string().nullable(),
  phone: z.string().nullable(),
  /** In the party ahead of accepting their invite. */
  invited: z.boolean(),
});
export type PartyMember = z.infer<typeof partyMemberSchema>;

export const travellerInput = z.object({ memberId: id, role: crewRole });
export type Traveller = z.infer<typeof travellerInput>;

const allDiffer = (keys: string[]): boolean => new Set(keys).size === keys.length;

const travellers = z
  .array(travellerInput)
  .max(PARTY_LIMIT, `A party can have at most ${PARTY_LIMIT} people`)
  .refine((people) => allDiffer(people.map(({ memberId }) => memberId)), 'Someone is in the party twice');

export const partyInput = z.object({
  /** The whole party. Whoever is left out leaves it. */
  people: travellers,
  /** The party as the editor saw it. With it, a party that has changed since is kept. */
  basedOn: travellers.optional(),
});
export type PartyInput = z.infer<typeof partyInput>;

/** For one person, one department or, with neither, the whole party. */
export const callRuleSchema = z.object({
  memberId: z.string().nullable(),
  department: z.string().nullable(),
  /** The name of the item that it follows. Null for the day's first item. */
  label: z.string().nullable(),
  minutesBefore: z.number(),
});
export type CallRule = z.infer<typeof callRuleSchema>;

const callRuleInput = z
  .object({
    memberId: id.nullable().default(null),
    department: optionalLine('Department').default(null),
    label: optionalLine('Item').default(null),
    minutesBefore,
  })
  .refine((rule) => !(rule.memberId && rule.department), 'A call is for a department or a person, not both');

const callRules = z
  .array(callRuleInput)
  .max(CALL_RULE_LIMIT, `A tour can have at most ${CALL_RULE_LIMIT} calls`);

export const tourCallsInput = z.object({
  /** All of the tour's rules. */
  rules: callRules.refine((rules) => allDiffer(rules.map(audienceKey)), 'Two calls are for the same people'),
  /** The party's calls that were set on a coming day itself give way to the rules too. */
  replaceDayCalls: z.boolean().optional(),
  /** The rules as the editor saw them. With it, rules that have changed since are kept. */
  basedOn: callRules.optional(),
});
export type TourCallsInput = z.infer<typeof tourCallsInput>;

export const tourCallsSchema = z.object({
  rules: z.array(callRuleSchema),
  /** How many of the party's calls on coming days were set on the day itself, and so ignore the rules. */
  dayCallCount: z.number(),
  /** The names of the items on coming days, commonest first. */
  labels: z.array(z.string()),
});
export type TourCalls = z.infer<typeof tourCallsSchema>;
