import { z } from 'zod';
import { seatSchema } from '../crew/schemas';
import { basedOnSchema } from '../edits';
import { calendarDate, id } from '../fields';
import { dayKind } from '../shows/schemas';
import { daysBetween } from '../time/dates';
import { timeEntrySchema } from './schemas';

const RANGE_LIMIT_DAYS = 400;
/** A longer range is answered with totals alone. */
export const DETAIL_LIMIT_DAYS = 31;
export const APPROVAL_LIMIT = 500;

function threshold(most: number): z.ZodNullable<z.ZodNumber> {
  const message = `Enter up to ${most} hours, in quarters of an hour, or leave it empty`;
  return z.number(message).positive(message).max(most, message).multipleOf(0.25, message).nullable();
}

export const timeRulesSchema = z.object({
  /** 0 is Sunday. */
  weekStartsOn: z.int().min(0).max(6),
  /** Hours past these are overtime. Null for no such rule. */
  dailyHours: threshold(24),
  weeklyHours: threshold(168),
});
export type TimeRules = z.infer<typeof timeRulesSchema>;

export const RULE_FIELDS = {
  weekStartsOn: 'first day of the week',
  dailyHours: 'daily threshold',
  weeklyHours: 'weekly threshold',
};

export const timeRulesPatch = timeRulesSchema
  .partial()
  .extend({ basedOn: basedOnSchema(timeRulesSchema, RULE_FIELDS) });
export type TimeRulesPatch = z.infer<typeof timeRulesPatch>;

/** The dates that days were worked on, both included. */
export const dateRange = z
  .object({ from: calendarDate, to: calendarDate })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The last day cannot be before the first' })
  .refine(({ from, to }) => !(daysBetween(from, to) >= RANGE_LIMIT_DAYS), {
    path: ['to'],
    error: `A range can be at most ${RANGE_LIMIT_DAYS} days long`,
  });
export type DateRange = z.infer<typeof dateRange>;

export const approvalQuery = dateRange.safeExtend({ memberId: id.optional() });
export type ApprovalQuery = z.infer<typeof approvalQuery>;

export const exportQuery = dateRange.safeExtend({
  format: z.enum(['csv', 'xlsx'], 'Choose csv or xlsx').default('csv'),
  /** A workbook has both, with this one first. */
  by: z.enum(['entry', 'person'], 'Choose entry or person').default('entry'),
});
export type ExportQuery = z.infer<typeof exportQuery>;

/** When a day's schedule has one person working. */
const shiftSchema = z.object({
  start: z.string(),
  /** Null where the schedule gives no end that an entry could have. */
  end: z.string().nullable(),
  endIsReal: z.boolean(),
});
export type Shift = z.infer<typeof shiftSchema>;

/** A day that someone is on the crew of. */
export const crewDaySchema = z.object({
  showId: z.string(),
  date: z.string(),
  timezone: z.string(),
  venueName: z.string(),
  kind: dayKind,
  /** Null without a call, as on a day off. */
  shift: shiftSchema.nullable(),
  /** When its hours can be expected. Null without a call, and once it has an entry. */
  dueAt: z.string().nullable(),
});
export type CrewDay = z.infer<typeof crewDaySchema>;

const sheetEntrySchema = timeEntrySchema.extend({
  kind: dayKind,
  /** The part of `hours` that is overtime. */
  overtime: z.number(),
  /** Why it needs a look before it is approved. */
  remarks: z.array(z.string()),
});
export type SheetEntry = z.infer<typeof sheetEntrySchema>;

const sheetTotalsSchema = z.object({
  hours: z.number(),
  ordinary: z.number(),
  overtime: z.number(),
  approved: z.number(),
  pending: z.number(),
  showDays: z.number(),
  travelDays: z.number(),
  offDays: z.number(),
  workDays: z.number(),
  /** Days that they were called for, that are over, and that have no entry or only rejected ones. */
  unloggedDays: z.number(),
  pendingEntries: z.number(),
  /** Pending entries with a remark. */
  remarkedEntries: z.number(),
});
export type SheetTotals = z.infer<typeof sheetTotalsSchema>;

const sheetPersonSchema = z.object({
  memberId: z.string(),
  memberName: z.string(),
  department: z.string().nullable(),
  /** Worked on a day pass. */
  local: z.boolean(),
  totals: sheetTotalsSchema,
  days: z.array(crewDaySchema),
  entries: z.array(sheetEntrySchema),
});
export type SheetPerson = z.infer<typeof sheetPersonSchema>;

export const timeSheetSchema = z.object({ people: z.array(sheetPersonSchema), totals: sheetTotalsSchema });
export type TimeSheet = z.infer<typeof timeSheetSchema>;

export const approvalSummarySchema = z.object({
  entries: z.array(sheetEntrySchema),
  /** How many more are pending than one approval takes. */
  more: z.number(),
});
export type ApprovalSummary = z.infer<typeof approvalSummarySchema>;

export const approvalInput = z.object({
  entries: z
    .array(z.object({ id, version: z.int() }))
    .min(1, 'Choose at least one entry')
    .max(APPROVAL_LIMIT, `At most ${APPROVAL_LIMIT} entries can be approved at once`),
});
export type ApprovalInput = z.infer<typeof approvalInput>;

const workSchema = z.object({ showDate: z.string(), start: z.string(), hours: z.number() });
export type Work = z.infer<typeof workSchema>;

/** What a device needs to work out the overtime that a push would cause, with no further call. */
export const overtimeOutlookSchema = z.object({
  rules: timeRulesSchema,
  date: z.string(),
  /** Those on the day who have not logged it, each with the rest of their week: as logged, or else as planned. */
  people: z.array(z.object({ name: z.string(), seat: seatSchema, otherWork: z.array(workSchema) })),
});
export type OvertimeOutlook = z.infer<typeof overtimeOutlookSchema>;
