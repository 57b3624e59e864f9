import { deviceZone, zoneCity } from '@crew/core/time/zones';
import zones from '@vvo/tzdb/raw-time-zones.json';
import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import type { FieldProps } from '@/components/Field';
import { PickField } from '@/components/PickField';
import type { PickOption } from '@/components/PickSheet';

// Hermes cannot list its time zones, and people search by city or country rather than IANA name.
const ZONES: PickOption[] = zones.map((zone) => ({
  value: zone.name,
  label: zoneCity(zone.name),
  detail: `${zone.alternativeName} · ${zone.countryName}`,
  keywords: [...zone.group, ...zone.mainCities, zone.abbreviation].join(' '),
}));

const HERE = deviceZone();
const isHere = ({ value }: PickOption): number => Number(value === HERE);
const OPTIONS = ZONES.sort((a, b) => isHere(b) - isHere(a) || (a.label < b.label ? -1 : 1));

export function TimeZoneField<Values extends FieldValues, Parsed>(
  props: FieldProps<Values, Parsed>,
): ReactElement {
  const zone: string | undefined = useWatch({ control: props.control, name: props.name });
  return <PickField {...props} options={OPTIONS} chosenLabel={zone ? zoneCity(zone) : undefined} />;
}
