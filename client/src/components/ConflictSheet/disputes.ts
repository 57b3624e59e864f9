import {
  combinedLines,
  contestedFields,
  fieldsOf,
  type FieldNames,
  type RecordValues,
} from '@crew/core/edits';

/** One thing that two people changed, in words. */
export interface Dispute<Edit> {
  name: string;
  theirs: string;
  mine: string;
  /** What my edit gives up if theirs is kept. */
  fields: (keyof Edit)[];
  /** What my edit becomes if both are kept, where that makes sense. */
  both?: Partial<Edit>;
}

export type Side = 'theirs' | 'mine' | 'both';

export function editAfter<Edit extends object>(edit: Edit, disputes: Dispute<Edit>[], sides: Side[]): Edit {
  const settled = { ...edit };
  disputes.forEach(({ fields, both }, index) => {
    if (sides[index] === 'both') Object.assign(settled, both);
    if (sides[index] === 'theirs') for (const field of fields) delete settled[field];
  });
  return settled;
}

/** How a kind of record's fields are compared. */
export interface Comparison<Saved, Field extends string> {
  names: FieldNames<Field>;
  /** Words a value that does not read well as it is stored. */
  describe?: Partial<Record<NoInfer<Field>, (record: Saved, side: Side) => string>>;
  /** Fields of many lines, of which both can be kept. */
  paragraphs?: NoInfer<Field>[];
  /** Other fields that were set to go with this one. They are sent with it and given up with it. */
  tied?: NoInfer<Partial<Record<Field, Field[]>>>;
}

const textOf = (value: unknown): string =>
  typeof value === 'string' || typeof value === 'number' ? String(value) : '';

export function disputesOf<Field extends string, Saved extends RecordValues<Field>>(
  { names, describe, paragraphs, tied }: Comparison<Saved, Field>,
  edit: Partial<Saved>,
  base: Saved,
  theirs: Saved,
): Dispute<Partial<Saved>>[] {
  const contested = contestedFields(fieldsOf(names), theirs, edit, base);
  const carried = contested.flatMap((field) => tied?.[field] ?? []);
  return contested
    .filter((field) => !carried.includes(field))
    .map((field) => {
      const word = (record: Saved, side: Side): string =>
        (describe?.[field]?.(record, side) ?? textOf(record[field])) || 'None';
      const combined = combinedLines(textOf(base[field]), textOf(theirs[field]), textOf(edit[field]));
      const combines = paragraphs?.includes(field) && theirs[field] && combined !== theirs[field];
      return {
        name: names[field],
        theirs: word(theirs, 'theirs'),
        mine: word({ ...base, ...edit }, 'mine'),
        fields: [field, ...(tied?.[field] ?? [])],
        both: combines ? ({ [field]: combined } as Partial<Saved>) : undefined,
      };
    });
}
