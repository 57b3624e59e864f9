import { Refusal } from '@crew/core/refusal';
import { changesNamedBy, GONE, triesOf, type MakeRepeatable, type NameChange } from '@crew/core/repeats';
import { useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { newId } from './ids';
import { messageOf } from './overlays';

/** For a form that changes many records. Pressing again repeats the write, so a first try that arrives late does nothing. */
export function useChangeIds(): NameChange {
  return useState(() => changesNamedBy(newId))[0];
}

/**
 * Validates, then saves once at a time. What `save` throws is shown by `FormButtons`, and the fields keep their text.
 * Pass a create's input through `repeatable`: until a save succeeds, each is a try at the same record.
 */
export function useSubmit<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  save: (values: Parsed, repeatable: MakeRepeatable) => unknown,
): () => Promise<void> {
  const saving = useRef(false);
  const repeatable = useRef<MakeRepeatable>(undefined);
  return async () => {
    if (saving.current) return;
    saving.current = true;
    try {
      await form.handleSubmit(async (values) => {
        await save(values, (repeatable.current ??= triesOf(newId())));
        repeatable.current = undefined;
      })();
    } catch (error) {
      // The person has been told that it was deleted, so saving again means a new one.
      if (error instanceof Refusal && error.status === GONE) repeatable.current = undefined;
      form.setError('root', { message: messageOf(error) });
    } finally {
      saving.current = false;
    }
  };
}
