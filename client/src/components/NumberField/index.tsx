import { readWholeNumber } from '@crew/core/typed-number';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from '@/components/Field';
import { Input, type InputProps } from '@/components/Input';
import { useTypedText } from '@/lib/helpers/leave-guard/interrupted';

type Props<Values extends FieldValues, Parsed> = FieldProps<Values, Parsed> & Omit<InputProps, 'style'>;

/** Holds a whole number, or null while blank. Other text is NaN, which the form's schema refuses in its own words. */
export function NumberField<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>): ReactElement {
  const { control, name, label, hint, disabled, style, ...input } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [typed, setTyped] = useState('');
  useTypedText(label, typed);

  function change(text: string): void {
    setTyped(text);
    onChange(readWholeNumber(text));
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} style={style}>
      <Input
        ref={ref}
        aria-label={label}
        inputMode="numeric"
        value={Object.is(readWholeNumber(typed), value) ? typed : String(value ?? '')}
        onChangeText={change}
        onBlur={onBlur}
        invalid={fieldState.invalid}
        readOnly={disabled}
        {...input}
      />
    </Field>
  );
}
