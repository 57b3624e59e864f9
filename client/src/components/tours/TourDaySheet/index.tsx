import { formatDay } from '@crew/core/time/dates';
import {
  TOUR_DAY_FIELDS,
  TOUR_DAY_NAMES,
  tourDayInput,
  tourDayKind,
  type TourDay,
  type TourDayInput,
} from '@crew/core/tours/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { ChoiceField } from '@/components/ChoiceField';
import { useRecordEdit } from '@/components/ConflictSheet/use-record-edit';
import { DateField } from '@/components/DateField';
import { FormSheet } from '@/components/FormSheet';
import { TextField } from '@/components/TextField';
import { useSubmit } from '@/lib/helpers/forms';
import { askToDelete, showFailure } from '@/lib/helpers/overlays';
import { addTourDay, deleteTourDay, editTourDay, tourDaysQuery } from '@/lib/subjects/tours';

const KINDS = tourDayKind.options.map((value) => ({ value, label: TOUR_DAY_NAMES[value] }));

/** With an id it is edited, and without one created. */
type TourDayDraft = Partial<TourDay> & Pick<TourDay, 'tourId' | 'date'>;

export function TourDaySheet({ day, onClose }: { day: TourDayDraft; onClose: () => void }): ReactElement {
  const { id, tourId, kind = 'travel', date, city, note } = day;
  const form = useForm<TourDayInput>({
    resolver: zodResolver(tourDayInput),
    defaultValues: { kind, date, city, note },
  });
  const { control } = form;
  const { data: days } = useQuery({
    ...tourDaysQuery({ tourId }),
    enabled: Boolean(id),
    refetchOnMount: 'always',
  });
  const { saveEdit, conflicts } = useRecordEdit({
    form,
    live: id ? (days?.find((each) => each.id === id) ?? { ...day, kind }) : undefined,
    subject: 'this day',
    names: TOUR_DAY_FIELDS,
    describe: { kind: (record) => TOUR_DAY_NAMES[record.kind], date: (record) => formatDay(record.date) },
    paragraphs: ['note'],
  });
  const submit = useSubmit(form, async (input, repeatable) => {
    await (id ? saveEdit(input, (patch) => editTourDay(id, patch)) : addTourDay(tourId, repeatable(input)));
    onClose();
  });

  async function remove(dayId: string): Promise<void> {
    if (!(await askToDelete(`the ${TOUR_DAY_NAMES[kind].toLowerCase()} on ${formatDay(date)}`))) return;
    await deleteTourDay(dayId);
    onClose();
  }

  return (
    <FormSheet
      title={id ? TOUR_DAY_NAMES[kind] : 'Travel day or day off'}
      control={control}
      aside={
        id && <Button label="Delete" variant="danger" onPress={() => void remove(id).catch(showFailure)} />
      }
      onSubmit={submit}
      onClose={onClose}
    >
      <ChoiceField control={control} name="kind" label="Kind of day" options={KINDS} />
      <DateField control={control} name="date" label="Date" />
      <TextField control={control} name="city" label="City" autoCapitalize="words" onSubmitEditing={submit} />
      <TextField control={control} name="note" label="Note" multiline />
      {conflicts}
    </FormSheet>
  );
}
