import { sameValue, staleEdit } from '@crew/core/edits';
import { changedFields, editedItem, FIELD_NAMES, UNTIMED_FIELDS } from '@crew/core/schedule/items';
import { pendingEdit } from '@crew/core/schedule/pending';
import type { ItemFields, ItemInput, ScheduleItem } from '@crew/core/schedule/schemas';
import type { Show } from '@crew/core/shows/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { useConflictChoice } from '@/components/ConflictSheet/use-conflict-choice';
import { FormSheet } from '@/components/FormSheet';
import { useHourCycle } from '@/lib/device/preferences';
import { useSubmit } from '@/lib/helpers/forms';
import { newId } from '@/lib/helpers/ids';
import { queueEdit, queueNewItem } from '@/lib/subjects/schedule/queue';
import { describeEdit, describeNewItem } from '@/lib/subjects/schedule/edit-wording';
import { itemDisputes } from '@/components/schedule/UnsentEdits/item-disputes';
import { editOf, itemForm, touchedFields, valuesOf, type ItemValues } from './item-form';
import { ItemFormFields } from './ItemFormFields';

interface Props {
  show: Show;
  /** The item as it was when the sheet opened. */
  opened: ScheduleItem;
  /** The item as it is now; undefined once someone has deleted it. */
  live: ScheduleItem | undefined;
  stages: string[];
  focus: 'start' | undefined;
  onClose: () => void;
}

export function EditItemSheet({ show, opened, live, stages, focus, onClose }: Props): ReactElement {
  // The version that my edit is based on.
  const [saved, setSaved] = useState(opened);
  const { withChoice, conflictSheet } = useConflictChoice(`Someone else changed ${saved.label}`);
  const setting = { day: show, cycle: useHourCycle(), saved, after: null };
  const form = useForm<ItemValues, unknown, ItemInput>({
    resolver: zodResolver(itemForm(setting)),
    defaultValues: valuesOf(opened),
  });
  const { isSubmitting } = form.formState;
  const mine = touchedFields(form.watch(), saved);
  const newer = live && live.version > saved.version && !isSubmitting ? live : undefined;
  const contested = newer ? changedFields(saved, newer).filter((field) => mine.includes(field)) : [];
  const adopted = contested.length === 0 ? newer : undefined;

  // Someone else's change to fields that I have not touched flows into the open form.
  useEffect(() => {
    if (!adopted) return;
    for (const field of UNTIMED_FIELDS) {
      if (!sameValue(adopted[field], saved[field])) form.setValue(field, adopted[field]);
    }
    setSaved(adopted);
  }, [adopted, saved, form]);

  /** What is already known to be contested is asked about now, and not once the edit has been sent. */
  async function send(edit: Partial<ItemFields>, base: ScheduleItem): Promise<void> {
    const now = live ?? base;
    const changing = changedFields(now, edit);
    if (changedFields(base, now).some((field) => changing.includes(field))) throw staleEdit(now.label, now);
    if (changing.length > 0)
      await queueEdit(pendingEdit(now, edit, newId()), describeEdit(now, edit, setting));
  }

  const submit = useSubmit(form, async (typed) => {
    const edit = editOf(saved, typed);
    await (live
      ? withChoice({ edit, base: saved, send, compare: (...versions) => itemDisputes(setting, ...versions) })
      : queueNewItem(show.id, editedItem(saved, edit), describeNewItem(typed, setting)));
    onClose();
  });

  const names = contested.map((field) => FIELD_NAMES[field]).join(' and ');
  return (
    <FormSheet
      title={`Edit ${saved.label}`}
      control={form.control}
      dirty={mine.length > 0}
      submitLabel={live ? 'Save' : 'Add it back'}
      onSubmit={submit}
      onClose={onClose}
    >
      {!live && !isSubmitting && <Banner message="Someone else has just deleted this item" />}
      {names !== '' && <Banner message={`Someone else has just changed the ${names}. Save to compare.`} />}
      <ItemFormFields form={form} setting={setting} stages={stages} focus={focus} onSubmit={submit} />
      {conflictSheet}
    </FormSheet>
  );
}
