import { crewRole, minutesBefore, type Assignment, type AssignmentPatch } from '@crew/core/crew/schemas';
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
import { leadValuesOf, minutesBeforeOf, type LeadValues } from '@/components/schedule/LeadFields';

export interface CallValues extends LeadValues {
  role: string;
  kind: 'tour' | 'follows' | 'fixed';
  itemId: string | null;
  time: TypedTime;
}

export interface ParsedCall {
  role: string;
  call: Pick<AssignmentPatch, 'callTime' | 'follows' | 'useTourCall'>;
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
  const ownKind = (saved ? saved.follows : first) ? 'follows' : 'fixed';
  return {
    role: saved?.role ?? '',
    kind: saved?.tourCall ? 'tour' : ownKind,
    itemId: saved?.follows?.itemId ?? first?.id ?? null,
    ...leadValuesOf(saved?.follows),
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
    if (values.kind === 'tour') return { role, call: setting.saved?.tourCall ? {} : { useTourCall: true } };
    if (values.kind === 'fixed') {
      const reading = readField(values.time, callContext(setting));
      return {
        role,
        call: { callTime: reading.kind === 'set' ? reading.instant : refuse('time', reading.message) },
      };
    }
    const itemId =
      setting.items.find(({ id }) => id === values.itemId)?.id ?? refuse('itemId', 'Choose an item');
    return {
      role,
      call: { follows: { itemId, minutesBefore: parse('minutes', minutesBefore, minutesBeforeOf(values)) } },
    };
  });
}
