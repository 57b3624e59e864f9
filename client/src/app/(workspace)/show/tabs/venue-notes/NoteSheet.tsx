import { venueNoteInput } from '@crew/core/venues/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet } from '@/components/FormSheet';
import { TextField } from '@/components/TextField';
import { useSubmit } from '@/lib/helpers/forms';
import { queueVenueNote } from '@/lib/subjects/venue-notes';

interface Props {
  showId: string;
  venueId: string;
  venueName: string;
  onClose: () => void;
}

export function NoteSheet({ showId, venueId, venueName, onClose }: Props): ReactElement {
  const form = useForm({
    resolver: zodResolver(venueNoteInput),
    defaultValues: { showId, body: '' },
  });
  const submit = useSubmit(form, async (input) => {
    await queueVenueNote(venueId, input);
    onClose();
  });
  return (
    <FormSheet
      title={venueName}
      control={form.control}
      submitLabel="Save note"
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="body"
        label="Note"
        hint="It stays with the venue, for everyone in your organisation to read on later visits."
        multiline
        numberOfLines={5}
        autoFocus
      />
    </FormSheet>
  );
}
