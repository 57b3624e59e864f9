import { detailValues } from '@crew/core/details/schemas';
import type { FoundDetail } from '@crew/core/schedule-files/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet } from '@/components/FormSheet';
import { TextField } from '@/components/TextField';
import { useSubmit } from '@/lib/helpers/forms';

const wording = detailValues.pick({ label: true, text: true });

interface Props {
  detail: FoundDetail;
  onSave: (detail: FoundDetail) => void;
  onClose: () => void;
}

/** Rewords a detail before it is imported. */
export function DetailSheet({ detail, onSave, onClose }: Props): ReactElement {
  const form = useForm({ resolver: zodResolver(wording), defaultValues: detail });
  const submit = useSubmit(form, (words) => {
    onSave(words);
    onClose();
  });
  return (
    <FormSheet
      title="Edit detail"
      control={form.control}
      dirty={form.formState.isDirty}
      submitLabel="Done"
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField control={form.control} name="label" label="Label" onSubmitEditing={submit} />
      <TextField control={form.control} name="text" label="Text" multiline />
    </FormSheet>
  );
}
