import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField } from '@/components/TextField';

/** Someone else's address, so the browser does not offer one's own. */
export function EmailField<Values extends FieldValues, Parsed>(
  props: Omit<ComponentProps<typeof TextField<Values, Parsed>>, 'label'>,
): ReactElement {
  return (
    <TextField
      label="Email"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
