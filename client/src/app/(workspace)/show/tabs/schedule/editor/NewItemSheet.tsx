import type { ItemInput, ScheduleItem } from '@crew/core/schedule/schemas';
import type { Show } from '@crew/core/shows/schemas';
import type { ClockTime } from '@crew/core/time/clock';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet } from '@/components/FormSheet';
import { useHourCycle } from '@/lib/device/preferences';
import { useSubmit } from '@/lib/helpers/forms';
import { queueNewItem } from '@/lib/subjects/schedule/queue';
import { describeNewItem } from '@/lib/subjects/schedule/edit-wording';
import { itemForm, touchedFields, valuesOf, type ItemValues } from './item-form';
import { ItemFormFields } from './ItemFormFields';

interface Props {
  show: Show;
  stages: string[];
  /** The stage that the list is showing. */
  stage: string | null;
  after: ClockTime | null;
  /** What quick entry read, when its time needs a closer look. */
  draft?: Partial<ItemValues>;
  onAdded: (item: Pick<ScheduleItem, 'id'>) => void;
  onClose: () => void;
}

export function NewItemSheet({ show, stages, stage, after, draft, onAdded, onClose }: Props): ReactElement {
  const setting = { day: show, cycle: useHourCycle(), saved: undefined, after };
  const form = useForm<ItemValues, unknown, ItemInput>({
    resolver: zodResolver(itemForm(setting)),
    defaultValues: { ...valuesOf({ stage }), ...draft },
  });
  const submit = useSubmit(form, async (typed) => {
    onAdded(await queueNewItem(show.id, typed, describeNewItem(typed, setting)));
    onClose();
  });

  return (
    <FormSheet
      title="New item"
      control={form.control}
      dirty={touchedFields(form.watch(), { stage }).length > 0}
      submitLabel="Add"
      onSubmit={submit}
      onClose={onClose}
    >
      <ItemFormFields
        form={form}
        setting={setting}
        stages={stages}
        focus={draft ? undefined : 'label'}
        onSubmit={submit}
      />
    </FormSheet>
  );
}
