import { fold } from '@crew/core/fold';
import { deviceZone, isKnownZone, zoneCity } from '@crew/core/time/zones';
import zones from '@vvo/tzdb/raw-time-zones.json';
import { useMemo, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chip } from '@/components/Chip';
import type { FieldProps } from '@/components/Field';
import { PickField } from '@/components/PickField';
import type { PickOption } from '@/components/PickSheet';
import { Row } from '@/components/Row';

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

/** A city with an IANA name of its own gets it, so that a show in Detroit is not on "New York time". */
function zonesOfCity(city: string): Zone[] {
  const wanted = fold(city);
  const isCity = (known: string): boolean => known !== '' && fold(known) === wanted;
  return zones.flatMap((zone) => {
    const name = zone.group.find((alias) => isCity(zoneCity(alias)));
    if (name) return { ...zone, name };
    return zone.mainCities.some(isCity) ? zone : [];
  });
}

interface Props<Values extends FieldValues, Parsed> extends FieldProps<Values, Parsed> {
  /** Its zones are offered and never assumed, since cities share names. */
  city?: string;
  placeholder?: string;
}

export function TimeZoneField<Values extends FieldValues, Parsed>({
  city,
  ...props
}: Props<Values, Parsed>): ReactElement {
  const { field } = useController({ control: props.control, name: props.name });
  const zone: string | undefined = field.value;
  const offered = city && !zone ? zonesOfCity(city).filter(({ name }) => isKnownZone(name)) : [];
  const options = useMemo(zoneOptions, []);
  return (
    <>
      <PickField
        {...props}
        options={options}
        chosenLabel={zone ? zoneCity(zone) : undefined}
        searchHint="Try a large city nearby, the country, or the zone’s name, such as Central."
      />
      {offered.length > 0 && (
        <Row wrap>
          {offered.map((each) => (
            <Chip
              key={each.name}
              icon="globe"
              label={`Use ${describe(each)}`}
              onPress={() => field.onChange(each.name)}
            />
          ))}
        </Row>
      )}
    </>
  );
}
