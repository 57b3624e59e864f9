import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { messageOf } from './overlays';

/** Validates, then saves once at a time. What `save` throws is shown by `FormButtons`, and the fields keep their text. */
export function useSubmit<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  save: (values: Parsed) => unknown,
): () => Promise<void> {
  const saving = useRef(false);
  return async () => {
    if (saving.current) return;
    saving.current = true;
    try {
      await form.handleSubmit((values) => save(values))();
    } catch (error) {
      form.setError('root', { message: messageOf(error) });
    } finally {
      saving.current = false;
    }
  };
}
