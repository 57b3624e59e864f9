import type { Show } from '@crew/core/shows/schemas';
import { templateInput, type TemplateInput } from '@crew/core/templates/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet } from '@/components/FormSheet';
import { TextField } from '@/components/TextField';
import { useSubmit } from '@/lib/helpers/forms';
import { showToast } from '@/lib/helpers/overlays';
import { saveTemplate } from '@/lib/subjects/templates';

export function SaveTemplateSheet({ show, onClose }: { show: Show; onClose: () => void }): ReactElement {
  const form = useForm<TemplateInput>({
    resolver: zodResolver(templateInput),
    defaultValues: { name: '', showId: show.id },
  });
  const submit = useSubmit(form, async (input, repeatable) => {
    await saveTemplate(repeatable(input));
    onClose();
    showToast(`Saved the template ${input.name}`);
  });
  return (
    <FormSheet title="Save as template" control={form.control} onSubmit={submit} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label="Template name"
        placeholder="Club day"
        autoFocus
        hint="Keeps this schedule's clock times and the labels of its details, to apply to one show or a whole tour."
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
