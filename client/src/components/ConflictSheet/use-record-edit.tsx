import { differingFields, fieldsOf, pick, sameValue, type RecordValues } from '@crew/core/edits';
import { listNames } from '@crew/core/list-names';
import { useEffect, useState, type ReactElement } from 'react';
import {
  useFormState,
  type FieldValues,
  type Path,
  type PathValue,
  type UseFormReturn,
} from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { disputesOf, type Comparison } from './disputes';
import { useConflictChoice } from './use-conflict-choice';

interface Options<Values extends FieldValues, Parsed, Saved, Field extends string> extends Comparison<
  Saved,
  Field
> {
  /** Its fields are named as the record's are. */
  form: UseFormReturn<Values, unknown, Parsed>;
  /** The record as this device now knows it. Undefined in a form that makes a new one. */
  live: Saved | undefined;
  /** What a sentence calls the record: "this venue". */
  subject: string;
}

type Patch<Parsed, Saved> = Partial<Parsed> & { basedOn: Partial<Saved> };

interface RecordEdit<Parsed, Saved> {
  /** Sends only what was changed here, and asks before it would overwrite someone else's change. */
  saveEdit: <Result>(
    parsed: Parsed,
    send: (patch: Patch<Parsed, Saved>) => Promise<Result>,
  ) => Promise<Result>;
  /** The warning and the choice. Render them inside the form. */
  conflicts: ReactElement;
}

/** For a form that edits a saved record. Someone else's change to a field that is untouched here flows into it. */
export function useRecordEdit<
  Values extends FieldValues,
  Parsed extends RecordValues<Field>,
  Field extends Path<Values>,
  Saved extends RecordValues<Field>,
>(options: Options<Values, Parsed, Saved, Field>): RecordEdit<Parsed, Saved> {
  const { form, live, subject, names, tied } = options;
  const fields = fieldsOf(names);
  // For each field, the value that the form last took from the record.
  const [base, setBase] = useState(() => live && { ...live, ...pick(form.getValues(), fields) });
  const { isSubmitting } = useFormState({ control: form.control });
  const { withChoice, conflictSheet } = useConflictChoice(`Someone else changed ${subject}`);

  const changed = base && live && !isSubmitting ? differingFields(fields, base, live) : [];
  const contested = changed.filter((field) =>
    [base, live].every((record) => !sameValue(form.getValues(field), record?.[field])),
  );
  const adopted = changed.filter((field) => !contested.includes(field));

  function take(values: RecordValues<Field>, taken: Field[]): void {
    for (const field of taken)
      form.resetField(field, { defaultValue: values[field] as PathValue<Values, Field> });
    setBase((before) => before && { ...before, ...pick(values, taken) });
  }

  useEffect(() => {
    if (live && adopted.length > 0) take(live, adopted);
  });

  const saveEdit: RecordEdit<Parsed, Saved>['saveEdit'] = async (parsed, send) => {
    if (!base) throw new Error('There is no saved record to edit');
    const edited = differingFields(fields, base, parsed).flatMap((field) => [
      field,
      ...(tied?.[field] ?? []),
    ]);
    const result = await withChoice({
      edit: pick<RecordValues<Field>, Field>(parsed, edited) as Partial<Saved>,
      base,
      send: (edit, seen) =>
        send({
          ...(edit as RecordValues<Field> as Partial<Parsed>),
          basedOn: pick(seen, Object.keys(edit) as Field[]) as Partial<Saved>,
        }),
      compare: (...versions) => disputesOf(options, ...versions),
    });
    // A form that stays open has nothing unsaved now, so whatever was kept flows into it.
    take(parsed, edited);
    return result;
  };

  const what = listNames(contested.map((field) => names[field]));
  const conflicts = (
    <>
      {what !== '' && <Banner message={`Someone else has just changed the ${what}. Save to compare.`} />}
      {conflictSheet}
    </>
  );
  return { saveEdit, conflicts };
}
