import { accountDeletionInput, type AccountDeletionInput } from '@crew/core/accounts/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { PasswordField } from '@/components/accounts/PasswordField';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormButtons } from '@/components/FormButtons';
import { Label } from '@/components/Label';
import { clearAccountData } from '@/lib/device/storage';
import { useSubmit } from '@/lib/helpers/forms';
import { askToDelete, showToast } from '@/lib/helpers/overlays';
import { deleteAccount } from '@/lib/session/account';
import { useSession } from '@/lib/session/store';
import { readUnsent } from '@/lib/sync/unsent/stored';

async function askToDeleteAccount(userId: string, proof: AccountDeletionInput): Promise<void> {
  const unsent = await readUnsent(userId).catch(() => []);
  const losses = unsent.length > 0 ? ' What this device has not sent yet is lost.' : '';
  if (!(await askToDelete('your account', `This cannot be undone.${losses}`))) return;
  await deleteAccount(proof);
  await clearAccountData(`${userId}/`);
  showToast('Your account was deleted');
}

interface Props {
  /** What the form opens in. Welcome gives `Section`, since `Sheet` is not in the first screen's JavaScript. */
  Frame: ComponentType<{ title: string; onClose: () => void; children: ReactNode }>;
}

/** In Settings, and on Welcome for someone with no organisation and so no Settings. */
export function DeleteAccount({ Frame }: Props): ReactElement {
  const [opened, setOpened] = useState(false);
  return opened ? (
    <DeletionForm Frame={Frame} onCancel={() => setOpened(false)} />
  ) : (
    <Button label="Delete account" icon="trash-2" variant="secondary" onPress={() => setOpened(true)} />
  );
}

function DeletionForm({ Frame, onCancel }: Props & { onCancel: () => void }): ReactElement {
  const me = useSession((state) => state.me);
  const needsPassword = me?.user.needsCurrentPassword;
  const owned = me?.memberships.filter(({ role }) => role === 'owner').map(({ name }) => name) ?? [];
  const form = useForm({
    resolver: zodResolver<AccountDeletionInput, unknown, AccountDeletionInput>(
      needsPassword ? accountDeletionInput.required() : accountDeletionInput,
    ),
    defaultValues: needsPassword ? { currentPassword: '' } : {},
  });
  // Also brings the form into view, where it opens at the foot of the page.
  useEffect(() => form.setFocus('currentPassword'), [form]);
  const remove = useSubmit(form, (proof) => me && askToDeleteAccount(me.user.id, proof));
  return (
    <Frame title="Delete account" onClose={onCancel}>
      <Label>
        Your address, phone number and password are erased, and you leave every organisation. Your messages,
        files, notes and hours stay with each, under your name.
      </Label>
      {owned.length > 0 && (
        <Banner
          message={`You own ${owned.join(' and ')}. First hand over ownership in Roster, or delete the organisation in Settings.`}
        />
      )}
      {needsPassword && owned.length === 0 && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label="Your password"
          autoComplete="current-password"
          onSubmit={remove}
        />
      )}
      <FormButtons
        control={form.control}
        onSubmit={remove}
        submitLabel="Delete my account"
        danger
        disabled={owned.length > 0}
        onCancel={onCancel}
      />
    </Frame>
  );
}
