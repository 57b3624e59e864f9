import { mayBeAirportCode } from '@crew/core/places/airport-code';
import type { ItemInput } from '@crew/core/schedule/schemas';
import type { ShowDay } from '@crew/core/time/clock';
import { zoneLabel } from '@crew/core/time/zones';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { Extra } from '@/app/deferred/Extra';
import { TextField } from '@/components/TextField';
import type { ItemValues } from './item-form';

interface Props {
  control: Control<ItemValues, unknown, ItemInput>;
  day: ShowDay;
  onSubmit: () => void;
}

const zoneSourceOf = (place: string | null | undefined): { city?: string; hint?: string } =>
  place && mayBeAirportCode(place)
    ? { hint: 'An airport code sets no zone, so check this one.' }
    : { city: place ?? undefined };

export function JourneyFields({ control, day, onSubmit }: Props): ReactElement {
  const [from, to] = useWatch({ control, name: ['from', 'to'] });
  const ownZone = `The day’s own, ${zoneLabel(day.timezone)}`;
  return (
    <>
      <TextField
        control={control}
        name="from"
        label="From"
        placeholder="Hotel, or JFK"
        onSubmitEditing={onSubmit}
      />
      <Extra>
        {({ TimeZoneField }) => (
          <TimeZoneField
            control={control}
            name="startTimezone"
            label="Time zone of departure"
            placeholder={ownZone}
            {...zoneSourceOf(from)}
          />
        )}
      </Extra>
      <TextField
        control={control}
        name="to"
        label="To"
        placeholder="Chicago, or ORD"
        onSubmitEditing={onSubmit}
      />
      <Extra>
        {({ TimeZoneField }) => (
          <TimeZoneField
            control={control}
            name="endTimezone"
            label="Time zone of arrival"
            placeholder={ownZone}
            {...zoneSourceOf(to)}
          />
        )}
      </Extra>
    </>
  );
}
