import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '@/components/Field';
import { TextField } from '@/components/TextField';

type Props<Values extends FieldValues, Parsed> = Pick<FieldProps<Values, Parsed>, 'control' | 'name'> & {
  onSubmit: () => void;
};

/** For a one-time code that has just been asked for. */
export function CodeField<Values extends FieldValues, Parsed>({
  onSubmit,
  ...field
}: Props<Values, Parsed>): ReactElement {
  return (
    <TextField
      {...field}
      label="Code"
      hint="6 digits"
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      onSubmitEditing={onSubmit}
    />
  );
}
