import { calendarDate } from '@crew/core/fields';
import { addDays, daysBetween, formatDayWithYear } from '@crew/core/time/dates';
import { TOUR_FIELDS, tourInput, type Tour, type TourInput } from '@crew/core/tours/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useRecordEdit } from '@/components/ConflictSheet/use-record-edit';
import { DateField } from '@/components/DateField';
import { FormSheet } from '@/components/FormSheet';
import { TextField } from '@/components/TextField';
import { useSubmit } from '@/lib/helpers/forms';
import { createTour, editTour, toursQuery } from '@/lib/subjects/tours';

interface Props {
  /** With an id it is edited, and without one created. */
  tour: TourInput & { id?: string };
  onSaved?: (tour: Tour) => void;
  onClose: () => void;
}

export function TourSheet({ tour, onSaved, onClose }: Props): ReactElement {
  const form = useForm<TourInput>({ resolver: zodResolver(tourInput), defaultValues: tour });
  const { control, getFieldState, resetField } = form;
  const startDate = useWatch({ control, name: 'startDate' });
  const length = tour.id ? undefined : daysBetween(tour.startDate, tour.endDate);

  // A new tour keeps its length until its last day is given.
  useEffect(() => {
    if (
      length === undefined ||
      !calendarDate.safeParse(startDate).success ||
      getFieldState('endDate').isDirty
    )
      return;
    resetField('endDate', { defaultValue: addDays(startDate, length || 0) });
  }, [startDate, length, getFieldState, resetField]);

  const { data: tours } = useQuery({ ...toursQuery, enabled: Boolean(tour.id), refetchOnMount: 'always' });
  const { saveEdit, conflicts } = useRecordEdit({
    form,
    live: tour.id ? (tours?.find(({ id }) => id === tour.id) ?? tour) : undefined,
    subject: 'this tour',
    names: TOUR_FIELDS,
    describe: {
      startDate: (record) => formatDayWithYear(record.startDate),
      endDate: (record) => formatDayWithYear(record.endDate),
    },
  });

  const submit = useSubmit(form, async (input, repeatable) => {
    const { id } = tour;
    const saved = await (id
      ? saveEdit(input, (patch) => editTour(id, patch))
      : createTour(repeatable(input)));
    onClose();
    onSaved?.(saved);
  });
  return (
    <FormSheet
      title={tour.id ? 'Edit tour' : 'New tour'}
      control={control}
      submitLabel={tour.id ? 'Save' : 'Add tour'}
      onSubmit={submit}
      onClose={onClose}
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
      {conflicts}
    </FormSheet>
  );
}
