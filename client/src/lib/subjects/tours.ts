import { PAGE_LIMIT } from '@crew/core/reads/limits';
import type { Show } from '@crew/core/shows/schemas';
import type {
  DayOverview,
  NewTourDayInput,
  NewTourInput,
  Tour,
  TourPatch,
  TourWarning,
} from '@crew/core/tours/schemas';
import type { UseQueryOptions } from '@tanstack/react-query';
import { call, fetchAll, WITHOUT_WAITING } from '@/lib/sync/api';
import { queryClient } from '@/lib/sync/queries';
import { declareQuery } from '@/lib/sync/queries/declaration';

/** For a request that writes to every show of a tour. */
export const WHOLE_TOUR = { timeout: 120_000 };

/** Which tours someone sees, and their counts, change with the shows. */
export const toursQuery: UseQueryOptions<Tour[]> = {
  ...declareQuery(['shows', 'tours'], { subjects: ['tours', 'shows'], version: 1 }),
  queryFn: () => fetchAll('GET /tours'),
};

/** Double bookings and short rests. For production managers. */
export function tourWarningsQuery(tourId: string): UseQueryOptions<TourWarning[]> {
  return {
    ...declareQuery(['crew', 'tour-warnings', tourId], {
      subjects: ['crew', 'schedule', 'shows'],
      lags: true,
      version: null,
    }),
    queryFn: () => fetchAll('GET /tours/:id/crew-warnings', { id: tourId }),
  };
}

/** Every day's schedule and head count. For production managers. */
export function tourOverviewQuery(tourId: string): UseQueryOptions<DayOverview[]> {
  const declared = declareQuery(['tour-overview', tourId], {
    subjects: ['crew', 'schedule', 'shows'],
    showField: 'showId',
    version: 1,
  });
  return {
    ...declared,
    async queryFn() {
      const had = queryClient.getQueryData<DayOverview[]>(declared.queryKey)?.slice(-PAGE_LIMIT) ?? [];
      const held = new Map(had.map(({ mark, items }) => [mark, items]));
      const query = { held: [...held.keys()].join() };
      const days = await fetchAll('GET /tours/:id/overview', { id: tourId, query });
      return days.map((day) => ({ items: held.get(day.mark), ...day }));
    },
  };
}

export function createTour(body: NewTourInput): Promise<Tour> {
  return call('POST /tours', { body });
}

export function editTour(tourId: string, patch: TourPatch): Promise<Tour> {
  return call('PATCH /tours/:id', { id: tourId, body: patch });
}

export async function deleteTour(tourId: string): Promise<void> {
  await call('DELETE /tours/:id', { id: tourId }, WITHOUT_WAITING);
}

/** It resolves once the tour's list of days has the change. */
export function setCity({ id, city: was }: Show, city: string | null): Promise<Show> {
  return call('PATCH /shows/:id', { id, body: { city, basedOn: { city: was } } });
}

export async function addTourDay(tourId: string, body: NewTourDayInput): Promise<void> {
  await call('POST /tours/:id/days', { id: tourId, body });
}
