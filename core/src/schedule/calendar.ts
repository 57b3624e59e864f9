import type { ShowStatus } from '../shows/schemas';

/** Several calendars ignore an event's status, so its title says it too. */
export function eventTitle(label: string, tbc: boolean, status: ShowStatus): string {
  return `${status === 'cancelled' ? 'Cancelled: ' : ''}${label}${tbc ? ' (TBC)' : ''}`;
}

export function eventPlace(
  stage: string | null | undefined,
  place: { venueName: string; addressText?: string; city: string },
): string {
  return [stage, place.venueName, place.addressText, place.city].filter(Boolean).join(', ');
}
