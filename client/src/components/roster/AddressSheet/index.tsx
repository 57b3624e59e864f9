import { addressInput, type Invite } from '@crew/core/members/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet } from '@/components/FormSheet';
import { EmailField } from '@/components/roster/EmailField';
import { useSubmit } from '@/lib/helpers/forms';
import { addAddress } from '@/lib/subjects/roster';

interface Props {
  memberId: string;
  name: string;
  onInvited: (invite: Invite) => void;
  onClose: () => void;
}

/** Invites a listed person or a pass holder as crew. */
export function AddressSheet({ memberId, name, onInvited, onClose }: Props): ReactElement {
  const form = useForm({ resolver: zodResolver(addressInput), defaultValues: { email: '' } });
  const submit = useSubmit(form, async (address) => {
    onInvited(await addAddress(memberId, address));
    onClose();
  });
  return (
    <FormSheet
      title={`Invite ${name}`}
      control={form.control}
      submitLabel="Create invite"
      onSubmit={submit}
      onClose={onClose}
    >
      <EmailField
        control={form.control}
        name="email"
        hint="They join the roster as crew, and keep their hours"
        autoFocus
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
