import { listBriefly, namesOf } from '@crew/core/talkback/readers';
import { groupNameInput, type GroupNameInput, type ThreadSummary } from '@crew/core/talkback/threads';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet } from '@/components/FormSheet';
import { TextField } from '@/components/TextField';
import { useChangeIds, useSubmit } from '@/lib/helpers/forms';
import { renameGroup } from '@/lib/subjects/talkback/groups';

export function RenameSheet({
  thread,
  onClose,
}: {
  thread: ThreadSummary;
  onClose: () => void;
}): ReactElement {
  const isNamed = thread.title !== listBriefly(namesOf(thread.people));
  const form = useForm<GroupNameInput>({
    resolver: zodResolver(groupNameInput),
    defaultValues: { title: isNamed ? thread.title : '' },
  });
  const named = useChangeIds();
  const submit = useSubmit(form, async ({ title }) => {
    await renameGroup(thread.id, named({ title }));
    onClose();
  });
  return (
    <FormSheet title="Rename group" control={form.control} onSubmit={submit} onClose={onClose}>
      <TextField
        control={form.control}
        name="title"
        label="Group name"
        autoFocus
        hint="Everyone in it sees this name. Leave it empty to go by their names."
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
