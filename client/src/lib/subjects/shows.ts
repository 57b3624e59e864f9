import type { Page } from '@crew/core/paging';
import type { Repeatable } from '@crew/core/repeats';
import { isUpcoming } from '@crew/core/shows/over';
import type {
  DayInput,
  DuplicateInput,
  Show,
  ShowPatch,
  ShowQuery,
  ShowStatus,
} from '@crew/core/shows/schemas';
import { inDayOrder } from '@crew/core/tours/itinerary';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Status } from '@/constants/colors';
import { useNow, useToday } from '@/lib/helpers/now';
import { call, fetchAll, itemsOf, pagedQuery, WITHOUT_WAITING, type PagedQuery } from '@/lib/sync/api';
import { forgetShow, heldShowIds, isHidden, keepData, queryClient, startingFrom } from '@/lib/sync/queries';
import { declareQuery, type Declaration } from '@/lib/sync/queries/declaration';

export const SHOW_STATUSES: Record<ShowStatus, { label: string; status: Status }> = {
  draft: { label: 'Draft', status: 'grey' },
  confirmed: { label: 'Confirmed', status: 'green' },
  done: { label: 'Done', status: 'blue' },
  cancelled: { label: 'Cancelled', status: 'red' },
};

/** Amber marks a day that is not a show, unless it is a draft or cancelled. */
export function colorOfDay({ kind, status }: Pick<Show, 'kind' | 'status'>): Status {
  return kind === 'show' || status === 'draft' || status === 'cancelled'
    ? SHOW_STATUSES[status].status
    : 'amber';
}

const SHOW_LIST: Declaration = { showField: 'id', subjects: ['shows'], version: 1 };

export function showListQuery(when: 'upcoming' | 'past'): PagedQuery<Show> {
  return pagedQuery(declareQuery(['shows', 'list', when], SHOW_LIST), 'GET /shows', {
    query: { when, allDays: true },
  });
}

async function fetchDays(filter: Pick<ShowQuery, 'tourId' | 'from' | 'to'>): Promise<Show[]> {
  return inDayOrder(await fetchAll('GET /shows', { query: { ...filter, allDays: true } }));
}

export function tourShowsQuery(tourId: string): UseQueryOptions<Show[]> {
  return {
    ...declareQuery(['shows', 'of-tour', tourId], SHOW_LIST),
    queryFn: () => fetchDays({ tourId }),
  };
}

export function showsBetweenQuery(from: string, to: string): UseQueryOptions<Show[]> {
  return {
    ...declareQuery(['shows', 'between', from, to], SHOW_LIST),
    queryFn: () => fetchDays({ from, to }),
  };
}

/** Those in the lists that the device holds, so that one opens at once. */
function listedShows(): Show[] {
  const paged = (['upcoming', 'past'] as const).flatMap((when) =>
    itemsOf(queryClient.getQueryData<InfiniteData<Page<Show>>>(showListQuery(when).queryKey)),
  );
  const tours = queryClient.getQueriesData<Show[]>({ queryKey: ['shows', 'of-tour'] });
  return [...paged, ...tours.flatMap(([, days = []]) => days)];
}

export function showQuery(showId: string): UseQueryOptions<Show> {
  return {
    ...startingFrom(
      declareQuery(['shows', showId], { showId, subjects: ['shows'], version: SHOW_LIST.version }),
      () => listedShows().find(({ id }) => id === showId),
    ),
    queryFn: () =>
      call('GET /shows/:id', { id: showId }).catch((error: unknown) => {
        if (isHidden(error)) forgetShow(showId);
        throw error;
      }),
  };
}

export function heldShows(): Show[] {
  return heldShowIds(['shows']).flatMap((id) => queryClient.getQueryData<Show>(showQuery(id).queryKey) ?? []);
}

export function useShow(showId: string): UseQueryResult<Show> {
  return useQuery(showQuery(showId));
}

export function keepShow(show: Show): Show {
  keepData(showQuery(show.id), show);
  return show;
}

/** An earlier try whose answer was lost may have made the show before its form was corrected. */
async function keepAsTyped(show: Show, typed: DayInput & ShowPatch): Promise<Show> {
  const { venueId, date, status, tourId = null, timezone = show.timezone, settled } = typed;
  const wanted = { venueId, date, status, tourId, timezone };
  const differs = Object.entries(wanted).some(([field, value]) => show[field as keyof Show] !== value);
  return differs ? editShow(show.id, { ...wanted, timezone: typed.timezone, settled }) : keepShow(show);
}

export async function createShow(input: DayInput & Repeatable): Promise<Show> {
  const body = { ...input, venueId: input.venueId ?? '' };
  return keepAsTyped(await call('POST /shows', { body }, WITHOUT_WAITING), input);
}

export async function editShow(showId: string, patch: ShowPatch): Promise<Show> {
  const show = await call('PATCH /shows/:id', { id: showId, body: patch }, WITHOUT_WAITING);
  return keepShow(show);
}

export async function duplicateShow(showId: string, input: DuplicateInput): Promise<Show> {
  return keepAsTyped(
    await call('POST /shows/:id/duplicates', { id: showId, body: input }, WITHOUT_WAITING),
    input,
  );
}

export async function setFollowing(showId: string, following: boolean): Promise<Show> {
  return keepShow(
    await call(
      following ? 'PUT /shows/:id/follow' : 'DELETE /shows/:id/follow',
      { id: showId },
      WITHOUT_WAITING,
    ),
  );
}

export async function deleteShow(showId: string): Promise<void> {
  await call('DELETE /shows/:id', { id: showId }, WITHOUT_WAITING);
}

/** Shows of an earlier date than this device's that are not over: past midnight, or further west. Earliest first. */
export function useRunningShows(): Show[] {
  const [now, today] = [useNow(), useToday()];
  const { data } = useInfiniteQuery(showListQuery('upcoming'));
  return itemsOf(data).filter(
    (show) => show.date < today && show.status !== 'cancelled' && isUpcoming(show, now),
  );
}
