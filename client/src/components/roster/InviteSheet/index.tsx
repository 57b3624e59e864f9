import { inviteInput, type Invite } from '@crew/core/members/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ChoiceField } from '@/components/ChoiceField';
import { FormSheet } from '@/components/FormSheet';
import { TextField } from '@/components/TextField';
import { useSubmit } from '@/lib/helpers/forms';
import { GRANTED_ROLES, inviteMember } from '@/lib/subjects/roster';

interface Props {
  onInvited: (invite: Invite) => void;
  onClose: () => void;
}

export function InviteSheet({ onInvited, onClose }: Props): ReactElement {
  const form = useForm({
    resolver: zodResolver(inviteInput),
    defaultValues: { displayName: '', email: '', role: 'crew', department: '' },
  });
  const { control } = form;
  const invite = useSubmit(form, async (input, repeatable) => {
    onInvited(await inviteMember(repeatable(input)));
    onClose();
  });
  return (
    <FormSheet
      title="Invite someone"
      control={control}
      submitLabel="Create invite"
      onSubmit={invite}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="displayName"
        label="Name"
        hint="Shown on crew lists and day sheets until they join"
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        onSubmitEditing={invite}
      />
      <TextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={invite}
      />
      <ChoiceField control={control} name="role" label="Role" options={GRANTED_ROLES} />
      <TextField
        control={control}
        name="department"
        label="Department"
        hint="Optional, such as Audio or Lighting"
        onSubmitEditing={invite}
      />
    </FormSheet>
  );
}
