import type { Page } from '@crew/core/paging';
import type {
  DuplicateInput,
  NewShowInput,
  Show,
  ShowInput,
  ShowPatch,
  ShowStatus,
} from '@crew/core/shows/schemas';
import {
  useQuery,
  type InfiniteData,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Status } from '@/constants/colors';
import { call, fetchAll, itemsOf, pagedQuery, type PagedQuery } from '@/lib/api';
import { queryClient, startingFrom } from '@/lib/queries';
import { applyChange } from '@/lib/queries/changes';

export const SHOW_STATUSES: Record<ShowStatus, { label: string; status: Status }> = {
  draft: { label: 'Draft', status: 'grey' },
  confirmed: { label: 'Confirmed', status: 'green' },
  done: { label: 'Done', status: 'blue' },
  cancelled: { label: 'Cancelled', status: 'red' },
};

export function showListQuery(when: 'upcoming' | 'past'): PagedQuery<Show> {
  return pagedQuery(['shows', 'list', when], 'GET /shows', { query: { when } });
}

export function tourShowsQuery(tourId: string): UseQueryOptions<Show[]> {
  return {
    queryKey: ['shows', 'of-tour', tourId],
    queryFn: () => fetchAll('GET /shows', { query: { tourId } }),
  };
}

export function showsBetweenQuery(from: string, to: string): UseQueryOptions<Show[]> {
  return {
    queryKey: ['shows', 'between', from, to],
    queryFn: () => fetchAll('GET /shows', { query: { from, to } }),
  };
}

export function showQuery(showId: string): UseQueryOptions<Show> {
  return {
    ...startingFrom(['shows', showId], () =>
      queryClient
        .getQueriesData<InfiniteData<Page<Show>>>({ queryKey: ['shows', 'list'] })
        .flatMap(([, pages]) => itemsOf(pages))
        .find(({ id }) => id === showId),
    ),
    queryFn: () => call('GET /shows/:id', { id: showId }),
  };
}

export function useShow(showId: string): UseQueryResult<Show> {
  return useQuery(showQuery(showId));
}

function keepShow(show: Show): Show {
  queryClient.setQueryData(['shows', show.id], show);
  void applyChange({ subject: 'shows', showId: show.id });
  return show;
}

/** An earlier try whose answer was lost may have made the show before its form was corrected. */
async function keepAsTyped(show: Show, typed: ShowInput & ShowPatch): Promise<Show> {
  const { venueId, date, status, tourId = null, timezone = show.timezone, settled } = typed;
  const wanted = { venueId, date, status, tourId, timezone };
  const differs = Object.entries(wanted).some(([field, value]) => show[field as keyof Show] !== value);
  return differs ? editShow(show.id, { ...wanted, timezone: typed.timezone, settled }) : keepShow(show);
}

export async function createShow(input: NewShowInput): Promise<Show> {
  return keepAsTyped(await call('POST /shows', { body: input }), input);
}

export async function editShow(showId: string, patch: ShowPatch): Promise<Show> {
  const show = await call('PATCH /shows/:id', { id: showId, body: patch });
  for (const subject of ['schedule', 'crew'] as const) void applyChange({ subject, showId });
  return keepShow(show);
}

export async function duplicateShow(showId: string, input: DuplicateInput): Promise<Show> {
  return keepAsTyped(await call('POST /shows/:id/duplicates', { id: showId, body: input }), input);
}

export async function setFollowing(showId: string, following: boolean): Promise<Show> {
  return keepShow(
    await call(following ? 'PUT /shows/:id/follow' : 'DELETE /shows/:id/follow', { id: showId }),
  );
}

export async function deleteShow(showId: string): Promise<void> {
  await call('DELETE /shows/:id', { id: showId });
  void applyChange({ subject: 'shows', showId });
}
