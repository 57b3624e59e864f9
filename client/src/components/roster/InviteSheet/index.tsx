import { inviteInput, listedInput, type Invite } from '@crew/core/members/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { ChoiceField } from '@/components/ChoiceField';
import { FormSheet } from '@/components/FormSheet';
import { EmailField } from '@/components/roster/EmailField';
import { SwitchField } from '@/components/SwitchField';
import { TextField } from '@/components/TextField';
import { useSubmit } from '@/lib/helpers/forms';
import { GRANTED_ROLES, inviteMember, listMember } from '@/lib/subjects/roster';

const schema = z.discriminatedUnion('listed', [
  inviteInput.extend({ listed: z.literal(false) }),
  listedInput.extend({ listed: z.literal(true) }),
]);

interface Props {
  onInvited: (invite: Invite) => void;
  onClose: () => void;
}

export function InviteSheet({ onInvited, onClose }: Props): ReactElement {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { listed: false, phone: '', displayName: '', email: '', role: 'crew', department: '' },
  });
  const { control } = form;
  const listed = form.watch('listed');
  const invite = useSubmit(form, async (input, repeatable) => {
    onInvited(
      input.listed
        ? { ...(await listMember(repeatable(input))), mailed: false }
        : await inviteMember(repeatable(input)),
    );
    onClose();
  });
  return (
    <FormSheet
      title={listed ? 'List someone' : 'Invite someone'}
      control={control}
      submitLabel={listed ? 'Add to roster' : 'Create invite'}
      onSubmit={invite}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="displayName"
        label="Name"
        hint={`Shown on crew lists and day sheets${listed ? '' : ' until they join'}`}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        onSubmitEditing={invite}
      />
      {listed ? (
        <TextField
          control={control}
          name="phone"
          label="Phone"
          inputMode="tel"
          autoComplete="off"
          onSubmitEditing={invite}
        />
      ) : (
        <>
          <EmailField control={control} name="email" onSubmitEditing={invite} />
          <ChoiceField control={control} name="role" label="Role" options={GRANTED_ROLES} />
        </>
      )}
      <TextField
        control={control}
        name="department"
        label="Department"
        hint="Optional, such as Audio or Lighting"
        onSubmitEditing={invite}
      />
      <SwitchField
        control={control}
        name="listed"
        label="They will never sign in"
        hint="List a driver, say, by name and phone"
      />
    </FormSheet>
  );
}
