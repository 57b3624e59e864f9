import { listedPersonInput, type ReadPerson } from '@crew/core/crew-lists/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ChoiceField } from '@/components/ChoiceField';
import { LineSheet } from '@/components/ListImport/LineSheet';
import type { Editing } from '@/components/ListImport/ListReview';
import { TextField } from '@/components/TextField';
import { EmailField } from '@/components/roster/EmailField';
import { useSubmit } from '@/lib/helpers/forms';
import { GRANTED_ROLES } from '@/lib/subjects/roster';

export function PersonSheet(editing: Editing<ReadPerson>): ReactElement {
  const { entry, line, onSave } = editing;
  const form = useForm({
    resolver: zodResolver(listedPersonInput),
    defaultValues: {
      displayName: entry?.displayName ?? '',
      email: entry?.email ?? '',
      phone: entry?.phone ?? '',
      department: entry?.department ?? '',
      job: entry?.job ?? '',
      role: entry?.role ?? 'crew',
    },
  });
  const { control } = form;
  const submit = useSubmit(
    form,
    ({ displayName = null, phone = null, department = null, job = null, ...rest }) =>
      onSave({ ...rest, displayName, phone, department, job, line, guesses: [] }),
  );
  return (
    <LineSheet editing={editing} control={control} onSubmit={submit}>
      <TextField control={control} name="displayName" label="Name" autoCapitalize="words" />
      <EmailField control={control} name="email" />
      <TextField control={control} name="phone" label="Phone" inputMode="tel" />
      <TextField control={control} name="department" label="Department" />
      <TextField control={control} name="job" label="Role in a party" />
      <ChoiceField control={control} name="role" label="Invite as" options={GRANTED_ROLES} />
    </LineSheet>
  );
}
