import { AUDIENCES } from '@crew/core/details/audience';
import { checkOutDate, withNewLabels } from '@crew/core/details/day';
import { kindOfLabel, type DetailKind } from '@crew/core/details/kinds';
import { DETAIL_FIELDS, detailValues, type Detail, type DetailValues } from '@crew/core/details/schemas';
import type { Show } from '@crew/core/shows/schemas';
import { formatDay } from '@crew/core/time/dates';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChoiceField } from '@/components/ChoiceField';
import { useRecordEdit } from '@/components/ConflictSheet/use-record-edit';
import { FormSheet } from '@/components/FormSheet';
import { NumberField } from '@/components/NumberField';
import { Row } from '@/components/Row';
import { TextField } from '@/components/TextField';
import { useSubmit } from '@/lib/helpers/forms';
import { askToDelete, showFailure } from '@/lib/helpers/overlays';
import { addDetail, deleteDetail, editDetail } from '@/lib/subjects/details';
import { KIND_ICONS, USUAL_LABELS, wordAudience } from './wording';

const PLACEHOLDERS: Partial<Record<DetailKind, string>> = {
  hotel: 'Name\nAddress\nPhone and booking reference',
  contact: 'Name, job and phone',
  wifi: 'Network:\nPassword:',
  hospital: 'Name\nAddress\nPhone',
};

interface Props {
  show: Show;
  /** All that the day has. */
  details: Detail[];
  /** Left out for a new one. */
  detail?: Detail;
  /** The label that a new one starts with. */
  newLabel?: string;
  onClose: () => void;
}

export function DetailForm({ show, details, detail, newLabel = '', onClose }: Props): ReactElement {
  const { label = newLabel, text = '', audience = 'party', nights = 1, date = show.date } = detail ?? {};
  const form = useForm<DetailValues>({
    resolver: zodResolver(detailValues),
    defaultValues: { label, text, audience, nights },
  });
  const { control } = form;
  const typed = useWatch({ control });
  const kind = kindOfLabel(typed.label ?? '');
  const stay = detailValues.shape.nights.safeParse(typed.nights).data;
  const { saveEdit, conflicts } = useRecordEdit({
    form,
    live: detail && (details.find(({ id }) => id === detail.id) ?? detail),
    subject: 'this detail',
    names: DETAIL_FIELDS,
    describe: { audience: (record) => wordAudience(record.audience, show).name },
    paragraphs: ['text'],
  });
  const submit = useSubmit(form, async (values, repeatable) => {
    await (detail
      ? saveEdit(values, (patch) => editDetail(detail.id, patch))
      : addDetail(show.id, repeatable(values)));
    onClose();
  });

  async function remove({ id }: Detail): Promise<void> {
    if (!(await askToDelete(label, nights > 1 ? `It goes from all ${nights} nights.` : undefined))) return;
    await deleteDetail(id);
    onClose();
  }

  const suggested =
    detail || newLabel
      ? []
      : withNewLabels(
          USUAL_LABELS.map((usual) => ({ label: usual })),
          details,
        );
  return (
    <FormSheet
      title={detail ? label : 'Add a detail'}
      control={control}
      aside={
        detail && (
          <Button label="Delete" variant="danger" onPress={() => void remove(detail).catch(showFailure)} />
        )
      }
      onSubmit={submit}
      onClose={onClose}
    >
      {suggested.length > 0 && (
        <Row wrap>
          {suggested.map((usual) => (
            <Chip
              key={usual.label}
              label={usual.label}
              icon={KIND_ICONS[kindOfLabel(usual.label)]}
              onPress={() => {
                form.setValue('label', usual.label, { shouldValidate: true });
                form.setFocus('text');
              }}
            />
          ))}
        </Row>
      )}
      <TextField control={control} name="label" label="Label" autoCapitalize="words" />
      <TextField
        control={control}
        name="text"
        label="Text"
        placeholder={PLACEHOLDERS[kind]}
        multiline
        autoFocus={Boolean(detail ?? newLabel)}
      />
      {(typed.nights !== 1 || nights > 1 || (kind === 'hotel' && show.tourId !== null)) && (
        <NumberField
          control={control}
          name="nights"
          label="Nights"
          hint={
            stay ? `In ${formatDay(date)}, out ${formatDay(checkOutDate({ date, nights: stay }))}` : undefined
          }
        />
      )}
      <ChoiceField
        control={control}
        name="audience"
        label="Who sees it"
        options={AUDIENCES.map((value) => ({ value, label: wordAudience(value, show).name }))}
        hint={wordAudience(typed.audience ?? audience, show).hint}
      />
      {conflicts}
    </FormSheet>
  );
}
