import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChipRow, type Choice } from '@/components/Chip';
import { Field, type FieldProps } from '@/components/Field';

interface Props<Values extends FieldValues, Parsed> extends FieldProps<Values, Parsed> {
  options: readonly Choice<unknown>[];
}

export function ChoiceField<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>): ReactElement {
  const { control, name, label, hint, disabled, style, options } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} style={style}>
      <ChipRow
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        disabled={disabled}
      />
    </Field>
  );
}
