import { crewRole, minutesBefore, type Assignment, type CallInput } from '@crew/core/crew/schemas';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import { clockTimeOf, type ShowDay } from '@crew/core/time/clock';
import type { HourCycle } from '@crew/core/time/format';
import {
  NO_TIME,
  readField,
  typedTimeOf,
  type FieldContext,
  type TypedTime,
} from '@crew/core/typed-time/field';
import { z } from 'zod';

const USUAL_LEAD_MINUTES = 30;

export interface CallValues {
  role: string;
  kind: 'follows' | 'fixed';
  itemId: string | null;
  minutes: number | null;
  side: 'before' | 'after';
  time: TypedTime;
}

export interface ParsedCall {
  role: string;
  call: CallInput;
}

export interface CallSetting {
  day: ShowDay;
  cycle: HourCycle;
  items: ScheduleItem[];
  /** The assignment being edited. */
  saved?: Assignment;
}

export function callValuesOf({ day, cycle, items, saved }: CallSetting): CallValues {
  const [first] = items;
  const lead = saved?.follows?.minutesBefore ?? USUAL_LEAD_MINUTES;
  return {
    role: saved?.role ?? '',
    kind: (saved ? saved.follows : first) ? 'follows' : 'fixed',
    itemId: saved?.follows?.itemId ?? first?.id ?? null,
    minutes: Math.abs(lead),
    side: lead < 0 ? 'after' : 'before',
    time: saved?.callTime ? typedTimeOf(saved.callTime, day, cycle) : NO_TIME,
  };
}

export function callContext({ day, cycle, saved }: CallSetting): FieldContext {
  return { day, cycle, near: saved?.callTime ? clockTimeOf(saved.callTime, day) : undefined };
}

/** A blank role passes when assigning, where each person's department stands in for it. */
export function callForm(setting: CallSetting): z.ZodType<ParsedCall, CallValues> {
  return z.custom<CallValues>().transform((values, context): ParsedCall => {
    function refuse(field: keyof CallValues, message = ''): never {
      context.addIssue({ code: 'custom', path: [field], message });
      return z.NEVER;
    }
    function parse<Value>(field: keyof CallValues, schema: z.ZodType<Value>, value: unknown): Value {
      const result = schema.safeParse(value);
      return result.success ? result.data : refuse(field, result.error.issues[0]?.message);
    }

    const role = setting.saved || values.role.trim() ? parse('role', crewRole, values.role) : '';
    if (values.kind === 'fixed') {
      const reading = readField(values.time, callContext(setting));
      return {
        role,
        call: { callTime: reading.kind === 'set' ? reading.instant : refuse('time', reading.message) },
      };
    }
    const itemId =
      setting.items.find(({ id }) => id === values.itemId)?.id ?? refuse('itemId', 'Choose an item');
    const lead = (values.minutes ?? 0) * (values.side === 'before' ? 1 : -1);
    return { role, call: { follows: { itemId, minutesBefore: parse('minutes', minutesBefore, lead) } } };
  });
}
