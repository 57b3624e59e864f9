import type {
  Tour,
  TourCrewInput,
  TourCrewResult,
  TourDay,
  TourDayInput,
  TourDayPatch,
  TourInput,
  TourPatch,
  TourDatesInput,
  TourWarning,
} from '@crew/core/tours/schemas';
import type { UseQueryOptions } from '@tanstack/react-query';
import { api, fetchAll } from '@/lib/api';
import { applyChange } from '@/lib/queries/changes';

/** For a request that writes to every show of a tour. */
export const WHOLE_TOUR = { timeout: 120_000 };

/** Kept under `shows`, because which tours someone sees, and their counts, change with the shows. */
export const toursQuery: UseQueryOptions<Tour[]> = {
  queryKey: ['shows', 'tours'],
  queryFn: () => fetchAll<Tour>('/tours'),
};

export function tourDaysQuery(
  filter: { tourId: string } | { from: string; to: string },
): UseQueryOptions<TourDay[]> {
  return { queryKey: ['tours', 'days', filter], queryFn: () => fetchAll<TourDay>('/tour-days', filter) };
}

/** Double bookings and short rests. For production managers. */
export function tourWarningsQuery(tourId: string): UseQueryOptions<TourWarning[]> {
  return {
    queryKey: ['crew', 'tour-warnings', tourId],
    queryFn: () => fetchAll<TourWarning>(`/tours/${tourId}/crew-warnings`),
    meta: { persist: false },
  };
}

export function createTour(input: TourInput, clientId: string): Promise<Tour> {
  return keepTour(api.post<Tour>('/tours', { ...input, clientId }));
}

export function editTour(tourId: string, patch: TourPatch): Promise<Tour> {
  return keepTour(api.patch<Tour>(`/tours/${tourId}`, patch));
}

async function keepTour(saving: Promise<Tour>): Promise<Tour> {
  const tour = await saving;
  await applyChange({ subject: 'shows' });
  return tour;
}

export async function deleteTour(tourId: string): Promise<void> {
  await api.delete(`/tours/${tourId}`);
  for (const subject of ['shows', 'tours'] as const) void applyChange({ subject });
}

export async function addTourDates(tourId: string, input: TourDatesInput): Promise<void> {
  await api.post(`/tours/${tourId}/shows`, input, WHOLE_TOUR);
  await Promise.all([applyChange({ subject: 'shows' }), applyChange({ subject: 'tours' })]);
}

export async function assignTourCrew(tourId: string, input: TourCrewInput): Promise<TourCrewResult> {
  const result = await api.post<TourCrewResult>(`/tours/${tourId}/assignments`, input, WHOLE_TOUR);
  for (const subject of ['shows', 'crew'] as const) void applyChange({ subject });
  return result;
}

export async function addTourDay(tourId: string, input: TourDayInput, clientId: string): Promise<void> {
  await api.post(`/tours/${tourId}/days`, { ...input, clientId });
  await applyChange({ subject: 'tours' });
}

export async function editTourDay(dayId: string, patch: TourDayPatch): Promise<void> {
  await api.patch(`/tour-days/${dayId}`, patch);
  await applyChange({ subject: 'tours' });
}

export async function deleteTourDay(dayId: string): Promise<void> {
  await api.delete(`/tour-days/${dayId}`);
  await applyChange({ subject: 'tours' });
}
