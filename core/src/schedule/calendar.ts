import type { DayLabel, ShowStatus } from '../shows/schemas';

/** Several calendars ignore an event's status, so its title says it too. */
export function eventTitle(label: string, tbc: boolean, status: ShowStatus): string {
  return `${status === 'cancelled' ? 'Cancelled: ' : ''}${label}${tbc ? ' (TBC)' : ''}`;
}

export function eventPlace(
  stage: string | null | undefined,
  place: Pick<DayLabel, 'venueName' | 'city'> & { addressText?: string | null },
): string {
  return [stage, place.venueName, place.addressText, place.city].filter(Boolean).join(', ');
}
