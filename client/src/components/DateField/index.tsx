import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from '@/components/Field';
import { DateInput } from './DateInput';

/** Holds a calendar date as YYYY-MM-DD. */
export function DateField<Values extends FieldValues, Parsed>(
  props: FieldProps<Values, Parsed>,
): ReactElement {
  const { control, name, label, hint, disabled, style } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} style={style}>
      <DateInput
        label={label}
        value={field.value ?? ''}
        onChange={field.onChange}
        invalid={fieldState.invalid}
        disabled={disabled}
      />
    </Field>
  );
}
