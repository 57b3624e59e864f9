// A write may be sent any number of times under one client id. It is saved once, and a repeat changes nothing.
import { z } from 'zod';
import { clientId } from './fields';
import { Refusal } from './refusal';

/** Whose client id it is. Someone who is creating an organisation is not yet in it. */
export interface Author {
  orgId?: string;
  userId: string;
}

/** For a form that was changed after a try whose answer was lost. */
export const correction = z
  .object({
    /** Rises with each correction, so that a late one cannot undo the next. */
    number: z.int().min(1).max(1_000_000),
    /** Those that have changed since the first try. The record's other fields stay as they are. */
    fields: z.array(z.string().max(40)).max(40),
  })
  .optional();

/** Spread into the input of a create. */
export const repeatFields = { clientId: clientId.optional(), correction };
export type Repeatable = z.infer<z.ZodObject<typeof repeatFields>>;

export const GONE = 410;
export const gone = (thing: string): Refusal =>
  new Refusal(GONE, `That ${thing} was saved earlier and has since been deleted`);

export type MakeRepeatable = <Input extends object>(input: Input) => Input & Repeatable;

/** Marks each input that it is given as another try at one write, corrected where it differs from the last. */
export function triesOf(clientId: string): MakeRepeatable {
  let last: Record<string, unknown> | undefined;
  let correction: Repeatable['correction'];
  return (input) => {
    const [before, now] = [last ?? input, input] as Record<string, unknown>[];
    const changed = Object.keys({ ...before, ...now }).filter(
      (field) => JSON.stringify(before?.[field]) !== JSON.stringify(now?.[field]),
    );
    if (changed.length > 0) {
      const fields = [...new Set([...(correction?.fields ?? []), ...changed])];
      correction = { number: (correction?.number ?? 0) + 1, fields };
    }
    last = now;
    return { ...input, clientId, correction };
  };
}

export type NameChange = <Input extends object>(input: Input) => Input & { clientId: string };

/** For a write that takes no correction: the same input again is another try, and other input is a new write. */
export function changesNamedBy(newId: () => string): NameChange {
  let last: { json: string; clientId: string } | undefined;
  return (input) => {
    const json = JSON.stringify(input);
    if (last?.json !== json) last = { json, clientId: newId() };
    return { ...input, clientId: last.clientId };
  };
}
