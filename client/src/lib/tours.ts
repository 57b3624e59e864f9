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
import { call, fetchAll } from '@/lib/api';
import { applyChange } from '@/lib/queries/changes';

/** For a request that writes to every show of a tour. */
export const WHOLE_TOUR = { timeout: 120_000 };

/** Kept under `shows`, because which tours someone sees, and their counts, change with the shows. */
export const toursQuery: UseQueryOptions<Tour[]> = {
  queryKey: ['shows', 'tours'],
  queryFn: () => fetchAll('GET /tours'),
};

export function tourDaysQuery(
  filter: { tourId: string } | { from: string; to: string },
): UseQueryOptions<TourDay[]> {
  return {
    queryKey: ['tours', 'days', filter],
    queryFn: () => fetchAll('GET /tour-days', { query: filter }),
  };
}

/** Double bookings and short rests. For production managers. */
export function tourWarningsQuery(tourId: string): UseQueryOptions<TourWarning[]> {
  return {
    queryKey: ['crew', 'tour-warnings', tourId],
    queryFn: () => fetchAll('GET /tours/:id/crew-warnings', { id: tourId }),
    meta: { persist: false },
  };
}

export function createTour(input: TourInput, clientId: string): Promise<Tour> {
  return keepTour(call('POST /tours', { body: { ...input, clientId } }));
}

export function editTour(tourId: string, patch: TourPatch): Promise<Tour> {
  return keepTour(call('PATCH /tours/:id', { id: tourId, body: patch }));
}

async function keepTour(saving: Promise<Tour>): Promise<Tour> {
  const tour = await saving;
  await applyChange({ subject: 'shows' });
  return tour;
}

export async function deleteTour(tourId: string): Promise<void> {
  await call('DELETE /tours/:id', { id: tourId });
  for (const subject of ['shows', 'tours'] as const) void applyChange({ subject });
}

export async function addTourDates(tourId: string, input: TourDatesInput): Promise<void> {
  await call('POST /tours/:id/shows', { id: tourId, body: input }, WHOLE_TOUR);
  await Promise.all([applyChange({ subject: 'shows' }), applyChange({ subject: 'tours' })]);
}

export async function assignTourCrew(tourId: string, input: TourCrewInput): Promise<TourCrewResult> {
  const result = await call('POST /tours/:id/assignments', { id: tourId, body: input }, WHOLE_TOUR);
  for (const subject of ['shows', 'crew'] as const) void applyChange({ subject });
  return result;
}

export async function addTourDay(tourId: string, input: TourDayInput, clientId: string): Promise<void> {
  await call('POST /tours/:id/days', { id: tourId, body: { ...input, clientId } });
  await applyChange({ subject: 'tours' });
}

export async function editTourDay(dayId: string, patch: TourDayPatch): Promise<void> {
  await call('PATCH /tour-days/:id', { id: dayId, body: patch });
  await applyChange({ subject: 'tours' });
}

export async function deleteTourDay(dayId: string): Promise<void> {
  await call('DELETE /tour-days/:id', { id: dayId });
  await applyChange({ subject: 'tours' });
}
