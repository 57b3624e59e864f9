import type { ItemInput } from '@crew/core/schedule/schemas';
import type { TypedTime } from '@crew/core/typed-time/field';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Row';
import { SwitchField } from '@/components/SwitchField';
import { TextField } from '@/components/TextField';
import { TimeField } from '@/components/TimeField';
import { shownTimes, type FormSetting, type ItemValues } from './item-form';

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
  const times = shownTimes({ start: start.field.value, end: end.field.value }, setting);

  function changeStart(value: TypedTime): void {
    const { reading } = shownTimes({ start: value, end: null }, setting).start;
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
        hint="A time or a range, such as 8a or 7:30-9pm"
        value={times.start.value}
        context={times.start.context}
        onChange={changeStart}
        error={start.fieldState.error?.message}
        autoFocus={focus === 'start'}
        onSubmit={onSubmit}
      />
      <TimeField
        label="End"
        hint="Optional"
        value={times.end.value}
        context={times.end.context}
        onChange={end.field.onChange}
        error={end.fieldState.error?.message}
        onSubmit={onSubmit}
      />
      <TextField control={control} name="stage" label="Stage or place" onSubmitEditing={onSubmit} />
      {!stage.value && stages.length > 0 && (
        <Row wrap>
          {stages.slice(0, STAGES_OFFERED).map((name) => (
            <Chip key={name} label={name} onPress={() => stage.onChange(name)} />
          ))}
        </Row>
      )}
      <TextField control={control} name="note" label="Note" multiline />
      <SwitchField control={control} name="tbc" label="To be confirmed" />
      <SwitchField control={control} name="locked" label="Locked" hint="A push leaves it where it is" />
    </>
  );
}
