import { differingFields, fieldsOf, pick } from '@crew/core/edits';
import { endDayOf, startDayOf } from '@crew/core/schedule/journeys';
import type { ScheduleItem, Stamps } from '@crew/core/schedule/schemas';
import { STAMP_NAMES, stampProblem, type StampField } from '@crew/core/schedule/stamps';
import type { Show } from '@crew/core/shows/schemas';
import { clockTimeOf, type ShowDay } from '@crew/core/time/clock';
import {
  instantOf,
  readField,
  typedTimeOf,
  type FieldContext,
  type TypedTime,
} from '@crew/core/typed-time/field';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { FormSheet } from '@/components/FormSheet';
import { Label } from '@/components/Label';
import { TimeField } from '@/components/TimeField';
import { useHourCycle } from '@/lib/device/preferences';
import { useSubmit } from '@/lib/helpers/forms';
import { showFailure } from '@/lib/helpers/overlays';

const FIELDS = fieldsOf(STAMP_NAMES);
const LABELS: Record<StampField, string> = { happenedAt: 'Really started', endedAt: 'Really ended' };

interface Props {
  show: Show;
  item: ScheduleItem;
  onSave: (item: ScheduleItem, stamps: Stamps) => Promise<void>;
  onClose: () => void;
}

export function RealTimesSheet({ show, item: live, onSave, onClose }: Props): ReactElement {
  // What I correct is what I saw, so that a stamp made meanwhile is not overwritten.
  const [item] = useState(live);
  const cycle = useHourCycle();
  const around = (planned: string, day: ShowDay): FieldContext => ({
    day,
    cycle,
    near: clockTimeOf(planned, day),
  });
  const contexts = {
    happenedAt: around(item.startsAt, startDayOf(item, show)),
    endedAt: around(item.endsAt ?? item.startsAt, endDayOf(item, show)),
  };
  const savedTime = (field: StampField): TypedTime =>
    typedTimeOf(item[field] ?? null, contexts[field].day, cycle);
  const form = useForm<Record<StampField, TypedTime>>({
    defaultValues: { happenedAt: savedTime('happenedAt'), endedAt: savedTime('endedAt') },
  });

  function typedStamps(): Stamps {
    const read = (field: StampField): string | null =>
      instantOf(readField(form.getValues(field), contexts[field]));
    return { happenedAt: read('happenedAt'), endedAt: read('endedAt') };
  }

  function problemWith(field: StampField): string | undefined {
    const reading = readField(form.getValues(field), contexts[field]);
    if (reading.kind === 'open' || reading.kind === 'unreadable') return reading.message;
    return stampProblem(typedStamps(), field, Date.now());
  }

  async function save(stamps: Stamps): Promise<void> {
    const changed = differingFields(FIELDS, item, stamps);
    if (changed.length > 0) await onSave(item, pick(stamps, changed));
    onClose();
  }

  const submit = useSubmit(form, () => save(typedStamps()));
  const takeBack = (item.happenedAt || item.endedAt) && (
    <Button
      label="Take back"
      variant="danger"
      onPress={() => save({ happenedAt: null, endedAt: null }).catch(showFailure)}
    />
  );

  return (
    <FormSheet
      title={`Real times of ${item.label}`}
      control={form.control}
      aside={takeBack}
      onSubmit={submit}
      onClose={onClose}
    >
      <Label variant="meta">The planned times stay as they are, and nobody is notified.</Label>
      {FIELDS.map((name) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          rules={{ validate: () => problemWith(name) }}
          render={({ field, fieldState }) => (
            <TimeField
              label={LABELS[name]}
              hint="Leave it empty if you don’t know"
              value={field.value}
              context={contexts[name]}
              onChange={field.onChange}
              error={fieldState.error?.message}
              onSubmit={submit}
            />
          )}
        />
      ))}
    </FormSheet>
  );
}
