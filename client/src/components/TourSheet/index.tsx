import { tourInput, type Tour, type TourInput } from '@crew/core/tours/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { DateField } from '@/components/DateField';
import { FormButtons } from '@/components/FormButtons';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { useSubmit } from '@/lib/forms';
import { saveTour } from '@/lib/tours';

interface Props {
  /** With an id it is edited, and without one created. */
  tour: TourInput & { id?: string };
  onSaved?: (tour: Tour) => void;
  onClose: () => void;
}

export function TourSheet({ tour, onSaved, onClose }: Props): ReactElement {
  const form = useForm<TourInput>({ resolver: zodResolver(tourInput), defaultValues: tour });
  const { control } = form;
  const submit = useSubmit(form, async (input) => {
    const saved = await saveTour(tour.id, input);
    onClose();
    onSaved?.(saved);
  });
  return (
    <Sheet
      title={tour.id ? 'Edit tour' : 'New tour'}
      onClose={onClose}
      dirty={form.formState.isDirty}
      footer={
        <FormButtons
          control={control}
          submitLabel={tour.id ? 'Save' : 'Add tour'}
          onSubmit={submit}
          onCancel={onClose}
        />
      }
    >
      <TextField
        control={control}
        name="name"
        label="Tour name"
        autoFocus={!tour.name}
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
      <DateField control={control} name="startDate" label="First day" />
      <DateField control={control} name="endDate" label="Last day" />
    </Sheet>
  );
}
