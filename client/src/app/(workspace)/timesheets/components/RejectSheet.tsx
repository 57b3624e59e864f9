import { paragraph } from '@crew/core/fields';
import { ENTRY_NOTE_LIMIT, type TimeEntry } from '@crew/core/timesheets/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormSheet } from '@/components/FormSheet';
import { TextField } from '@/components/TextField';
import { useSubmit } from '@/lib/forms';
import { reviewEntry } from '@/lib/timesheets/queries';
import { EntryFacts } from './EntryFacts';

// The API takes a rejection without one, but a person cannot act on that.
const rejection = z.object({ reason: paragraph('Reason', ENTRY_NOTE_LIMIT) });

export function RejectSheet({ entry, onClose }: { entry: TimeEntry; onClose: () => void }): ReactElement {
  const form = useForm({ resolver: zodResolver(rejection), defaultValues: { reason: '' } });
  const submit = useSubmit(form, async ({ reason }) => {
    await reviewEntry(entry, { status: 'rejected', reason });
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
