import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { PasswordField } from '@/components/accounts/PasswordField';
import { FormButtons } from '@/components/FormButtons';
import { TextField } from '@/components/TextField';

interface Props {
  autoComplete: 'current-password' | 'new-password';
  submitLabel: string;
  onSubmit: () => void;
}

/** How Sign in and Sign up both end. Render it inside their `FormProvider`. */
export function CredentialFields({ autoComplete, submitLabel, onSubmit }: Props): ReactElement {
  const { control, setFocus } = useFormContext<{ email: string; password: string }>();
  return (
    <>
      <TextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        autoComplete={autoComplete}
        onSubmit={onSubmit}
      />
      <FormButtons control={control} onSubmit={onSubmit} submitLabel={submitLabel} />
    </>
  );
}
