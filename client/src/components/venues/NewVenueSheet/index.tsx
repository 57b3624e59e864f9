import type { Venue } from '@crew/core/venues/schemas';
import type { ReactElement } from 'react';
import { FormSheet } from '@/components/FormSheet';
import { useVenueForm, VenueFields } from '@/components/venues/VenueFields';
import { useSubmit } from '@/lib/helpers/forms';
import { createVenue } from '@/lib/subjects/venues';

interface Props {
  /** What was typed in the search that found nothing. */
  name: string;
  city?: string;
  onCreated: (venue: Venue) => void;
  onClose: () => void;
}

/** Creates a venue without leaving the form that needs it. */
export function NewVenueSheet({ name, city = '', onCreated, onClose }: Props): ReactElement {
  const form = useVenueForm({ name, city });
  const submit = useSubmit(form, async (input, repeatable) => {
    onCreated(await createVenue(repeatable(input)));
    onClose();
  });
  return (
    <FormSheet
      title="New venue"
      control={form.control}
      submitLabel="Add venue"
      onSubmit={submit}
      onClose={onClose}
    >
      <VenueFields control={form.control} brief onSubmit={submit} />
    </FormSheet>
  );
}
