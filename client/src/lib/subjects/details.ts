import type { DayDetails, Detail, DetailInput, DetailPatch } from '@crew/core/details/schemas';
import { notFound } from '@crew/core/refusal';
import { SHOW_IDS_LIMIT } from '@crew/core/shows/schemas';
import type { UseQueryOptions } from '@tanstack/react-query';
import { call, fetchAll } from '@/lib/sync/api';
import { declareQuery, type Declaration } from '@/lib/sync/queries/declaration';

/** Who is in the party decides what may be read, and a day's date decides which hotel it has. */
const SUBJECTS: Declaration['subjects'] = ['details', 'shows', 'tours', 'me'];

let gathering: { showIds: string[]; answer: Promise<DayDetails[]> } | undefined;

/** Days that are asked for at the same moment share one call. */
async function fetchDetails(showId: string): Promise<Detail[]> {
  if (!gathering || gathering.showIds.length >= SHOW_IDS_LIMIT) {
    const showIds: string[] = [];
    const answer = Promise.resolve().then(() => {
      gathering = undefined;
      return fetchAll('GET /day-details', { query: { among: showIds.join() } });
    });
    gathering = { showIds, answer };
  }
  gathering.showIds.push(showId);
  const day = (await gathering.answer).find((each) => each.showId === showId);
  if (!day) throw notFound('show');
  return day.details;
}

export function detailsQuery(showId: string): UseQueryOptions<Detail[]> {
  return {
    ...declareQuery(['details', showId], { showId, subjects: SUBJECTS, ofAnyShow: ['shows'], version: 1 }),
    queryFn: () => fetchDetails(showId),
  };
}

export function tourDetailsQuery(tourId: string): UseQueryOptions<DayDetails[]> {
  return {
    ...declareQuery(['details', { tourId }], { subjects: SUBJECTS, showField: 'showId', version: 1 }),
    queryFn: () => fetchAll('GET /day-details', { query: { tourId } }),
  };
}

export function lastVisitDetailsQuery(showId: string): UseQueryOptions<Detail[]> {
  return {
    ...declareQuery(['last-visit-details', showId], {
      showId,
      subjects: [],
      ofAnyShow: SUBJECTS,
      version: null,
    }),
    queryFn: async () => (await call('GET /shows/:id/last-visit-details', { id: showId })).items,
  };
}

export function addDetail(showId: string, input: DetailInput): Promise<Detail> {
  return call('POST /shows/:id/details', { id: showId, body: input });
}

export function editDetail(id: string, patch: DetailPatch): Promise<Detail> {
  return call('PATCH /details/:id', { id, body: patch });
}

export async function deleteDetail(id: string): Promise<void> {
  await call('DELETE /details/:id', { id });
}
