import { formatItemTimes, isJourney } from '@crew/core/schedule/journeys';
import type { ItemInput } from '@crew/core/schedule/schemas';
import { zoneLabel } from '@crew/core/time/zones';
import { instantOf, type TypedTime } from '@crew/core/typed-time/field';
import { useState, type ReactElement } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { Chip } from '@/components/Chip';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { SwitchField, SwitchRow } from '@/components/SwitchField';
import { TextField } from '@/components/TextField';
import { TimeField } from '@/components/TimeField';
import { AudienceField } from './AudienceField';
import { shownTimes, type FormSetting, type ItemValues } from './item-form';
import { JourneyFields } from './JourneyFields';

const STAGES_OFFERED = 6;

interface Props {
  form: UseFormReturn<ItemValues, unknown, ItemInput>;
  setting: FormSetting;
  stages: string[];
  focus: 'label' | 'start' | undefined;
  onSubmit: () => void;
}

export function ItemFormFields({ form, setting, stages, focus, onSubmit }: Props): ReactElement {
  const { control } = form;
  const start = useController({ control, name: 'start' });
  const end = useController({ control, name: 'end' });
  const { field: stage } = useController({ control, name: 'stage' });
  const [from, to, startTimezone, endTimezone] = useWatch({
    control,
    name: ['from', 'to', 'startTimezone', 'endTimezone'],
  });
  const zones = { startTimezone, endTimezone };
  const filledIn = isJourney({ from, to }) || Boolean(startTimezone ?? endTimezone);
  const [switchedOn, setSwitchedOn] = useState(filledIn);
  const journey = switchedOn || filledIn;
  const times = shownTimes({ start: start.field.value, end: end.field.value, ...zones }, setting);
  const [startsAt, endsAt] = [instantOf(times.start.reading), instantOf(times.end.reading)];

  function switchJourney(on: boolean): void {
    setSwitchedOn(on);
    if (!on)
      for (const field of ['from', 'to', 'startTimezone', 'endTimezone'] as const) form.setValue(field, null);
  }

  function changeStart(value: TypedTime): void {
    const { reading } = shownTimes({ start: value, end: null, ...zones }, setting).start;
    // A range says where it ends, whatever was typed as the end before.
    if (reading.kind === 'set' && reading.rangeEnd !== null) end.field.onChange(null);
    start.field.onChange(value);
    form.clearErrors('end');
  }

  return (
    <>
      <TextField
        control={control}
        name="label"
        label="Label"
        placeholder="Load In"
        autoFocus={focus === 'label'}
        onSubmitEditing={onSubmit}
      />
      <TimeField
        label="Start"
        hint={
          journey
            ? `Departure, in ${zoneLabel(times.start.context.day.timezone)}`
            : 'A time or a range, such as 8a or 7:30-9pm'
        }
        value={times.start.value}
        context={times.start.context}
        onChange={changeStart}
        error={start.fieldState.error?.message}
        autoFocus={focus === 'start'}
        onSubmit={onSubmit}
      />
      <TimeField
        label="End"
        hint={journey ? `Arrival, in ${zoneLabel(times.end.context.day.timezone)}` : 'Optional'}
        value={times.end.value}
        context={times.end.context}
        onChange={end.field.onChange}
        error={end.fieldState.error?.message}
        onSubmit={onSubmit}
      />
      <SwitchRow
        label="Journey"
        hint="A flight, drive or transfer"
        value={journey}
        onChange={switchJourney}
      />
      {journey && <JourneyFields control={control} day={setting.day} onSubmit={onSubmit} />}
      {journey && startsAt && endsAt && (
        <Label variant="strong" aria-live="polite">
          {formatItemTimes({ startsAt, endsAt, ...zones, from, to }, setting.day, setting.cycle)}
        </Label>
      )}
      <TextField control={control} name="stage" label="Stage or place" onSubmitEditing={onSubmit} />
      {!stage.value && stages.length > 0 && (
        <Row wrap>
          {stages.slice(0, STAGES_OFFERED).map((name) => (
            <Chip key={name} label={name} onPress={() => stage.onChange(name)} />
          ))}
        </Row>
      )}
      <AudienceField control={control} showId={setting.day.id} />
      <TextField control={control} name="note" label="Note" multiline />
      <SwitchField control={control} name="tbc" label="To be confirmed" />
      <SwitchField control={control} name="locked" label="Locked" hint="A push leaves it where it is" />
    </>
  );
}
