import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from '@/components/Field';
import { PickerBox } from '@/components/Field/PickerBox';
import { PickSheet, type PickList } from '@/components/PickSheet';

interface PickFieldProps<Values extends FieldValues, Parsed> extends FieldProps<Values, Parsed>, PickList {
  placeholder?: string;
  /** Names the current value when it is not among the loaded options. */
  chosenLabel?: string;
  onPicked?: (value: string | null) => void;
}

/** One choice out of many, from a searchable sheet. */
export function PickField<Values extends FieldValues, Parsed>(
  props: PickFieldProps<Values, Parsed>,
): ReactElement {
  const {
    control,
    name,
    label,
    hint,
    disabled,
    style,
    placeholder = 'Choose',
    chosenLabel,
    onPicked,
    ...list
  } = props;
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);

  const skipped = open && list.create?.only;
  const createInstead = useEffectEvent(() => {
    setOpen(false);
    list.create?.onPress('');
  });
  useEffect(() => {
    if (skipped) createInstead();
  }, [skipped]);

  function pick(value: string | null): void {
    field.onChange(value);
    onPicked?.(value);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} style={style}>
      <PickerBox
        label={label}
        chosen={list.options.find((option) => option.value === field.value)?.label ?? chosenLabel}
        placeholder={placeholder}
        icon="chevron-down"
        invalid={fieldState.invalid}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      {open && !skipped && (
        <PickSheet {...list} title={label} value={field.value} onPick={pick} onClose={() => setOpen(false)} />
      )}
    </Field>
  );
}
