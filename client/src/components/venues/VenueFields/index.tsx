import { venueInput, type VenueInput } from '@crew/core/venues/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch, type Control, type UseFormReturn } from 'react-hook-form';
import { NumberField } from '@/components/NumberField';
import { TextField } from '@/components/TextField';
import { TimeZoneField } from '@/components/TimeZoneField';

// No zone is assumed: on tour the device's is usually wrong, and a wrong one shifts every time of a show.
const BLANK: VenueInput = {
  name: '',
  city: '',
  timezone: '',
  addressText: '',
  capacity: null,
  loadingInfo: '',
  powerInfo: '',
  contacts: '',
};

export function useVenueForm(known: Partial<VenueInput> = {}): UseFormReturn<VenueInput> {
  const filled = Object.entries(known).filter(([field, value]) => field in BLANK && value !== null);
  return useForm({
    resolver: zodResolver(venueInput),
    defaultValues: { ...BLANK, ...Object.fromEntries(filled) },
  });
}

interface Props {
  control: Control<VenueInput>;
  /** Only what a show needs of its venue. */
  brief?: boolean;
  onSubmit: () => void;
}

export function VenueFields({ control, brief, onSubmit }: Props): ReactElement {
  const [name, city] = useWatch({ control, name: ['name', 'city'] });
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Venue name"
        autoFocus={!name}
        autoCapitalize="words"
        onSubmitEditing={onSubmit}
      />
      <TextField
        control={control}
        name="city"
        label="City"
        autoCapitalize="words"
        onSubmitEditing={onSubmit}
      />
      <TimeZoneField
        control={control}
        name="timezone"
        label="Time zone"
        city={city}
        hint="Shows here keep their times in this zone."
      />
      <TextField control={control} name="addressText" label="Address" placeholder="Optional" multiline />
      {!brief && (
        <>
          <NumberField control={control} name="capacity" label="Capacity" onSubmitEditing={onSubmit} />
          <TextField control={control} name="loadingInfo" label="Dock and loading" multiline />
          <TextField control={control} name="powerInfo" label="Power" multiline />
          <TextField control={control} name="contacts" label="Contacts" multiline />
        </>
      )}
    </>
  );
}
