import { labelKey } from '../schedule/items';
import { addDays } from '../time/dates';
import { kindOfLabel } from './kinds';
import type { Detail } from './schemas';

type Stay = Pick<Detail, 'date' | 'nights'>;

export const isBlank = ({ text }: Pick<Detail, 'text'>): boolean => text === '';

/** The date of the morning after its last night. */
export const checkOutDate = ({ date, nights }: Stay): string => addDays(date, nights);

/**
 * A day's own details, then those of `stays`, from the same tour, that run on into its date. A label that one of
 * those fills is no longer blank.
 */
export function detailsOn(date: string, own: readonly Detail[], stays: readonly Detail[]): Detail[] {
  const carried = stays.filter((stay) => !isBlank(stay) && stay.date < date && date < checkOutDate(stay));
  const filled = new Set(carried.map(({ label }) => labelKey(label)));
  return [...own.filter((detail) => !isBlank(detail) || !filled.has(labelKey(detail.label))), ...carried];
}

/** From the details of one day. One that begins that day comes before one that runs on into it. */
export function tonightsHotel(details: readonly Detail[]): Detail | undefined {
  return details.find((detail) => !isBlank(detail) && kindOfLabel(detail.label) === 'hotel');
}

export function blankDetails(details: readonly Detail[]): Detail[] {
  return details.filter(isBlank);
}

/** Those of `offered` whose labels are not among `details`, each label once. */
export function withNewLabels<Offered extends Pick<Detail, 'label'>>(
  offered: readonly Offered[],
  details: readonly Pick<Detail, 'label'>[],
): Offered[] {
  const taken = new Set(details.map(({ label }) => labelKey(label)));
  return offered.filter(({ label }) => !taken.has(labelKey(label)) && taken.add(labelKey(label)));
}
