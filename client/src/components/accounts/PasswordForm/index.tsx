import { passwordChangeInput, type PasswordChangeInput } from '@crew/core/accounts/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { PasswordField } from '@/components/accounts/PasswordField';
import { FormButtons } from '@/components/FormButtons';
import { useSubmit } from '@/lib/helpers/forms';
import { showToast } from '@/lib/helpers/overlays';
import { changePassword, refreshMe } from '@/lib/session/account';
import { useSession } from '@/lib/session/store';
import { feedQuery } from '@/lib/subjects/calendar-feed';
import { queryClient } from '@/lib/sync/queries';

interface Props {
  onSaved?: () => void;
  /** Other buttons. */
  children?: ReactNode;
}

/** Sets the account's password, asking for the current one where the server will. */
export function PasswordForm({ onSaved, children }: Props): ReactElement {
  const needsCurrent = useSession((state) => state.me?.user.needsCurrentPassword);
  const form = useForm({
    resolver: zodResolver<PasswordChangeInput, unknown, PasswordChangeInput>(
      needsCurrent ? passwordChangeInput.required() : passwordChangeInput.omit({ currentPassword: true }),
    ),
    defaultValues: { currentPassword: '', password: '' },
  });
  const { control } = form;

  const save = useSubmit(form, async (passwords) => {
    await changePassword(passwords);
    form.reset();
    showToast('Password saved');
    await Promise.all([refreshMe(), queryClient.invalidateQueries(feedQuery)]);
    onSaved?.();
  });

  return (
    <>
      {needsCurrent && (
        <PasswordField
          control={control}
          name="currentPassword"
          label="Current password"
          autoComplete="current-password"
          onSubmit={() => form.setFocus('password')}
        />
      )}
      <PasswordField
        control={control}
        name="password"
        label="New password"
        autoComplete="new-password"
        onSubmit={save}
      />
      <FormButtons control={control} onSubmit={save} submitLabel="Save password">
        {children}
      </FormButtons>
    </>
  );
}
