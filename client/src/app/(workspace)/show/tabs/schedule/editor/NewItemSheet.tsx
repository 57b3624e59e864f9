import type { ItemInput, ScheduleItem } from '@crew/core/schedule/schemas';
import type { Show } from '@crew/core/shows/schemas';
import type { ClockTime } from '@crew/core/time/clock';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormButtons } from '@/components/FormButtons';
import { Sheet } from '@/components/Sheet';
import { useSubmit } from '@/lib/forms';
import { newId } from '@/lib/ids';
import { useHourCycle } from '@/lib/preferences';
import { addItem, editItem } from '@/lib/schedule/edits';
import { editOf, itemForm, touchedFields, valuesOf, type ItemValues } from './item-form';
import { ItemFormFields } from './ItemFormFields';

interface Props {
  show: Show;
  stages: string[];
  /** The stage that the list is showing. */
  stage: string | null;
  after: ClockTime | null;
  /** What quick entry read, when its time needs a closer look. */
  draft?: Partial<ItemValues>;
  onAdded: (item: ScheduleItem) => void;
  onClose: () => void;
}

export function NewItemSheet({ show, stages, stage, after, draft, onAdded, onClose }: Props): ReactElement {
  const setting = { day: show, cycle: useHourCycle(), saved: undefined, after };
  const [clientId] = useState(newId);
  const form = useForm<ItemValues, unknown, ItemInput>({
    resolver: zodResolver(itemForm(setting)),
    defaultValues: { ...valuesOf({ stage }), ...draft },
  });
  const submit = useSubmit(form, async (typed) => {
    const item = await addItem(show.id, { ...typed, clientId });
    // An earlier try whose answer was lost may have added it before the form was corrected.
    const correction = editOf(item, typed);
    if (Object.keys(correction).length > 0) await editItem(item, { ...correction, version: item.version });
    onAdded(item);
    onClose();
  });

  return (
    <Sheet
      title="New item"
      onClose={onClose}
      dirty={touchedFields(form.watch(), { stage }).length > 0}
      footer={<FormButtons control={form.control} onSubmit={submit} submitLabel="Add" onCancel={onClose} />}
    >
      <ItemFormFields
        form={form}
        setting={setting}
        stages={stages}
        focus={draft ? undefined : 'label'}
        onSubmit={submit}
      />
    </Sheet>
  );
}
