import { paragraph } from '@crew/core/fields';
import { ENTRY_NOTE_LIMIT, type TimeEntry } from '@crew/core/timesheets/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormSheet } from '@/components/FormSheet';
import { TextField } from '@/components/TextField';
import { useSubmit } from '@/lib/helpers/forms';
import { EntryFacts } from './EntryFacts';

// The API takes a rejection without one, but a person cannot act on that.
const rejection = z.object({ reason: paragraph('Reason', ENTRY_NOTE_LIMIT) });

interface Props {
  entry: TimeEntry;
  onReject: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

export function RejectSheet({ entry, onReject, onClose }: Props): ReactElement {
  const form = useForm({ resolver: zodResolver(rejection), defaultValues: { reason: '' } });
  const submit = useSubmit(form, async ({ reason }) => {
    await onReject(reason);
    onClose();
  });
  return (
    <FormSheet
      title={`Reject ${entry.memberName}’s hours`}
      control={form.control}
      submitLabel="Reject"
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="They see it, and can correct the entry and send it again."
        multiline
        autoFocus
      />
      <EntryFacts entry={entry} />
    </FormSheet>
  );
}
