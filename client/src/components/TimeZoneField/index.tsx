import type { ZoneChoice } from '@crew/core/places/schemas';
import { deviceZone, isKnownZone, zoneCity, zoneLabel } from '@crew/core/time/zones';
import zones from '@vvo/tzdb/raw-time-zones.json';
import { useEffect, useEffectEvent, useMemo, useRef, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChipRow } from '@/components/Chip';
import type { FieldProps } from '@/components/Field';
import { PickField } from '@/components/PickField';
import type { PickOption } from '@/components/PickSheet';
import { useCityZones } from '@/lib/subjects/venue-upkeep';

type Zone = (typeof zones)[number];

const describe = (zone: Zone): string => `${zone.alternativeName} · ${zone.countryName}`;

// People search by city or country rather than IANA name. Only the words come from this list, never a rule.
const ZONES: PickOption[] = zones.map((zone) => ({
  value: zone.name,
  label: zoneCity(zone.name),
  detail: describe(zone),
  keywords: [...zone.group, ...zone.mainCities, zone.abbreviation].join(' '),
}));

/** Those that the server's rules have, with the device's first. */
function zoneOptions(): PickOption[] {
  const here = deviceZone();
  const isHere = ({ value }: PickOption): number => Number(value === here);
  return ZONES.filter(({ value }) => value && isKnownZone(value)).sort(
    (a, b) => isHere(b) - isHere(a) || (a.label < b.label ? -1 : 1),
  );
}

export const describeZoneChoice = ({ place, timezone }: ZoneChoice): string =>
  `${place} · ${zoneLabel(timezone)}`;

interface Props<Values extends FieldValues, Parsed> extends FieldProps<Values, Parsed> {
  /** Its zone is filled in where there is little doubt, and otherwise its namesakes are offered. */
  city?: string;
  /** The city that the starting zone was only proposed for, so that it goes if the city changes. */
  proposedFor?: string | null;
  placeholder?: string;
}

export function TimeZoneField<Values extends FieldValues, Parsed>({
  city = '',
  proposedFor,
  ...props
}: Props<Values, Parsed>): ReactElement {
  const { field, fieldState } = useController({ control: props.control, name: props.name });
  const zone: string | undefined = field.value;
  const found = useCityZones(city);
  const options = useMemo(zoneOptions, []);

  // A zone that was filled in goes as soon as its city changes. One that was saved or chosen stays.
  const filledIn = useRef(proposedFor ? zone : undefined);
  const follow = useEffectEvent((likely: string) => {
    if (zone && (zone !== filledIn.current || (city === proposedFor && !fieldState.isDirty))) return;
    filledIn.current = likely;
    if (likely !== (zone ?? '')) field.onChange(likely || null);
  });
  useEffect(() => follow(found?.timezone ?? ''), [found, city]);
  const keepChoice = (): void => (filledIn.current = undefined);

  const choices = found?.choices ?? [];
  const match = choices.find(({ timezone }) => timezone === zone);
  const isSettled = zone === found?.timezone && !found?.guessed;
  return (
    <>
      <PickField
        {...props}
        hint={match ? `The zone of ${match.place}.` : props.hint}
        options={options}
        chosenLabel={zone ? zoneCity(zone) : undefined}
        searchHint="Try a large city nearby, the country, or the zone’s name, such as Central."
        onPicked={keepChoice}
      />
      {choices.length > 0 && !isSettled && (
        <ChipRow
          label={`Places called ${city}`}
          options={choices.map((choice) => ({ value: choice.timezone, label: describeZoneChoice(choice) }))}
          value={zone}
          onChange={(chosen) => {
            keepChoice();
            field.onChange(chosen);
          }}
        />
      )}
    </>
  );
}
