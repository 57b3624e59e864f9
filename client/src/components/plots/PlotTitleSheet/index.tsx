import { plotInput } from '@crew/core/plots/schemas';
import type { MakeRepeatable } from '@crew/core/repeats';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet } from '@/components/FormSheet';
import { TextField } from '@/components/TextField';
import { useSubmit } from '@/lib/helpers/forms';

interface Props {
  heading: string;
  submitLabel: string;
  title?: string;
  onSubmit: (title: string, repeatable: MakeRepeatable) => unknown;
  onClose: () => void;
}

/** Asks for a title: for a new plot, a copy or a rename. */
export function PlotTitleSheet({ heading, submitLabel, title = '', onSubmit, onClose }: Props): ReactElement {
  const form = useForm({ resolver: zodResolver(plotInput), defaultValues: { title } });
  const submit = useSubmit(form, async (values, repeatable) => {
    await onSubmit(values.title, repeatable);
    onClose();
  });
  return (
    <FormSheet
      title={heading}
      control={form.control}
      submitLabel={submitLabel}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="Main stage"
        autoFocus
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
