import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from '@/components/Field';
import { Input, type InputProps } from '@/components/Input';
import { useTypedText } from '@/lib/helpers/leave-guard/interrupted';

type Props<Values extends FieldValues, Parsed> = FieldProps<Values, Parsed> & Omit<InputProps, 'style'>;

export function TextField<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>): ReactElement {
  const { control, name, label, hint, disabled, style, ...input } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  useTypedText(label, fieldState.isDirty ? (value ?? '') : '');
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} style={style}>
      <Input
        ref={ref}
        aria-label={label}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        invalid={fieldState.invalid}
        readOnly={disabled}
        {...input}
      />
    </Field>
  );
}
