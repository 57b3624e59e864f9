import { organisationDeletionInput } from '@crew/core/members/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { FormButtons } from '@/components/FormButtons';
import { Label } from '@/components/Label';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { useSubmit } from '@/lib/helpers/forms';
import { showToast } from '@/lib/helpers/overlays';
import { useMe } from '@/lib/session';
import { deleteOrganisation } from '@/lib/session/organisations';

export function DeleteOrganisation(): ReactElement {
  const [opened, setOpened] = useState(false);
  return (
    <>
      <Button
        label="Delete organisation"
        icon="trash-2"
        variant="secondary"
        onPress={() => setOpened(true)}
      />
      {opened && <DeletionSheet onClose={() => setOpened(false)} />}
    </>
  );
}

function DeletionSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { id, name } = useMe().organisation;
  const form = useForm({ resolver: zodResolver(organisationDeletionInput), defaultValues: { name: '' } });
  const remove = useSubmit(form, async (typed) => {
    await deleteOrganisation(id, typed.name);
    showToast(`${name} was deleted`);
  });
  return (
    <Sheet
      title="Delete organisation"
      onClose={onClose}
      footer={
        <FormButtons
          control={form.control}
          onSubmit={remove}
          submitLabel="Delete for good"
          danger
          onCancel={onClose}
        />
      }
    >
      <Label>
        Every show, message, file, venue and timesheet of {name} is erased, and this cannot be undone. You
        must be its only member.
      </Label>
      <TextField
        control={form.control}
        name="name"
        label="Organisation name"
        hint="Type it to confirm"
        autoCorrect={false}
      />
    </Sheet>
  );
}
