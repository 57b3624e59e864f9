import { PROFILE_FIELDS, profilePatch } from '@crew/core/accounts/schemas';
import { ROLE_NAMES } from '@crew/core/members/roles';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useRecordEdit } from '@/components/ConflictSheet/use-record-edit';
import { FormButtons } from '@/components/FormButtons';
import { Section } from '@/components/Section';
import { TextField } from '@/components/TextField';
import { useSubmit } from '@/lib/helpers/forms';
import { useLeaveGuard } from '@/lib/helpers/leave-guard';
import { showToast } from '@/lib/helpers/overlays';
import { useMe } from '@/lib/session';
import { saveProfile } from '@/lib/session/account';

export function ProfileSettings(): ReactElement {
  const { user, member, organisation } = useMe();
  const form = useForm({
    resolver: zodResolver(profilePatch),
    defaultValues: { displayName: user.displayName, phone: user.phone ?? '' },
  });
  useLeaveGuard(form.formState.isDirty);

  const { saveEdit, conflicts } = useRecordEdit({
    form,
    live: user,
    subject: 'your profile',
    names: PROFILE_FIELDS,
  });

  const save = useSubmit(form, async (profile) => {
    await saveEdit(profile, saveProfile);
    form.reset(form.getValues());
    showToast('Profile saved');
  });

  return (
    <Section title="Profile" hint={`${user.email} · ${ROLE_NAMES[member.role]} at ${organisation.name}`}>
      <TextField
        control={form.control}
        name="displayName"
        label="Name"
        autoComplete="name"
        onSubmitEditing={save}
      />
      <TextField
        control={form.control}
        name="phone"
        label="Phone"
        hint="Optional. The people you work with can see it."
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={save}
      />
      {conflicts}
      <FormButtons control={form.control} onSubmit={save} submitLabel="Save profile" />
    </Section>
  );
}
