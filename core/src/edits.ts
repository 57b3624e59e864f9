// Edits to different fields of a record both apply. A second edit to the same field is refused with the record.
import { z } from 'zod';
import { listNames } from './list-names';
import { conflict, type Refusal } from './refusal';

/** A record's editable fields, each as a sentence names it. */
export type FieldNames<Field extends string> = Record<Field, string>;
export type RecordValues<Field extends string> = Partial<Record<Field, unknown>>;

export function fieldsOf<Field extends string>(names: FieldNames<Field>): Field[] {
  return Object.keys(names) as Field[];
}

export function pick<Values, Field extends keyof Values>(
  values: Values,
  fields: readonly Field[],
): Pick<Values, Field> {
  return Object.fromEntries(fields.map((field) => [field, values[field]])) as Pick<Values, Field>;
}

/** The `basedOn` of a patch: these fields as its writer saw them. A field that it leaves out is overwritten. */
export function basedOnSchema<Shape extends z.ZodRawShape, Field extends keyof Shape & string>(
  record: z.ZodObject<Shape>,
  names: FieldNames<Field>,
): z.ZodOptional<z.ZodObject<{ [Key in Field]: z.ZodOptional<Shape[Key]> }>> {
  const fields = pick(record.shape, fieldsOf(names));
  return z.object(fields).partial().optional();
}

const comparable = (value: unknown): unknown =>
  Array.isArray(value) ? [...(value as string[])].sort().join('\n') : (value ?? '');

/** Blank text, an empty list and nothing are one value. A list is of names or ids, in any order. */
export const sameValue = (one: unknown, other: unknown): boolean => comparable(one) === comparable(other);

/** Those of `fields` to which `edit` gives a value that `record` does not have. */
export function differingFields<Field extends string>(
  fields: readonly Field[],
  record: RecordValues<NoInfer<Field>>,
  edit: RecordValues<NoInfer<Field>>,
): Field[] {
  return fields.filter((field) => edit[field] !== undefined && !sameValue(edit[field], record[field]));
}

/** What an edit would overwrite unseen. Repeating a value is no conflict. */
export function contestedFields<Field extends string>(
  fields: readonly Field[],
  current: RecordValues<NoInfer<Field>>,
  edit: RecordValues<NoInfer<Field>>,
  basedOn: RecordValues<NoInfer<Field>> = {},
): Field[] {
  return differingFields(differingFields(fields, current, edit), current, basedOn);
}

export function staleEdit(what: string, current: unknown): Refusal {
  return conflict(`Someone else has just changed ${what}`, current);
}

/** `current` goes to the caller as it is, and must stay locked until the edit is written. */
export function refuseOverwriting<Field extends string>(
  names: FieldNames<Field>,
  current: RecordValues<NoInfer<Field>>,
  patch: RecordValues<NoInfer<Field>> & { basedOn?: RecordValues<NoInfer<Field>> },
): void {
  const contested = contestedFields(fieldsOf(names), current, patch, patch.basedOn);
  if (contested.length > 0)
    throw staleEdit(`the ${listNames(contested.map((field) => names[field]))}`, current);
}

/** Their text, then each line that I wrote and they do not have. */
export function combinedLines(base: string, theirs: string, mine: string): string {
  const known = new Set([...base.split('\n'), ...theirs.split('\n')]);
  return [theirs, ...mine.split('\n').filter((line) => !known.has(line))].join('\n');
}
