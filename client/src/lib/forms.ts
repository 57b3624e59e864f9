import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { newId } from './ids';
import { messageOf } from './overlays';

/**
 * Validates, then saves once at a time. What `save` throws is shown by `FormButtons`, and the fields keep their text.
 * The client id stays the same until a save succeeds, so that a create whose answer was lost is not made twice.
 */
export function useSubmit<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  save: (values: Parsed, clientId: string) => unknown,
): () => Promise<void> {
  const saving = useRef(false);
  const clientId = useRef<string>(undefined);
  return async () => {
    if (saving.current) return;
    saving.current = true;
    try {
      await form.handleSubmit(async (values) => {
        await save(values, (clientId.current ??= newId()));
        clientId.current = undefined;
      })();
    } catch (error) {
      form.setError('root', { message: messageOf(error) });
    } finally {
      saving.current = false;
    }
  };
}
