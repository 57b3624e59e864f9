import { nounOfDay } from '@crew/core/shows/names';
import { addDays } from '@crew/core/time/dates';
import type { Show } from '@crew/core/shows/schemas';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@/app/params';
import { CheckRow } from '@/components/CheckRow';
import { FormSheet } from '@/components/FormSheet';
import { useSettling } from '@/components/schedule/SettleSheet/use-settling';
import { ShowFields, useShowForm } from '@/components/shows/ShowFields';
import { useSubmit } from '@/lib/helpers/forms';
import { duplicateShow } from '@/lib/subjects/shows';

export function DuplicateSheet({ show, onClose }: { show: Show; onClose: () => void }): ReactElement {
  const navigation = useNavigation<ScreenProps<'Show'>['navigation']>();
  const status = show.status === 'draft' ? 'draft' : 'confirmed';
  const form = useShowForm({ ...show, date: addDays(show.date, 1), status });
  const [withCrew, setWithCrew] = useState(true);
  const { withSettling, settleSheet } = useSettling();

  const submit = useSubmit(form, async (input, repeatable) => {
    const copy = await withSettling((settled) =>
      duplicateShow(show.id, { ...repeatable({ ...input, withCrew }), settled }),
    );
    onClose();
    navigation.replace('Show', { showId: copy.id });
  });

  return (
    <FormSheet
      title={`Duplicate ${nounOfDay(show)}`}
      control={form.control}
      submitLabel="Duplicate"
      onSubmit={submit}
      onClose={onClose}
    >
      <ShowFields form={form} show={show} />
      <CheckRow
        label="Bring the crew"
        hint="The schedule is always copied, at the same clock times."
        value={withCrew}
        onChange={setWithCrew}
      />
      {settleSheet}
    </FormSheet>
  );
}
