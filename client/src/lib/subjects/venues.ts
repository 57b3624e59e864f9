import { fold, holdingWords } from '@crew/core/fold';
import type { Page } from '@crew/core/paging';
import type { NewVenueInput, Venue, VenueNote, VenuePatch } from '@crew/core/venues/schemas';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { useDebounce } from 'use-debounce';
import { call, fetchAll, itemsOf, pagedQuery, WITHOUT_WAITING, type PagedQuery } from '@/lib/sync/api';
import { useOnline } from '@/lib/sync/connection';
import { keepData, queryClient, startingFrom } from '@/lib/sync/queries';
import { declareQuery } from '@/lib/sync/queries/declaration';

const SEARCH_DELAY_MS = 250;

type VenuePages = InfiniteData<Page<Venue>>;

const NO_VENUES: InfiniteData<Page<Venue>, string | null> = { pages: [], pageParams: [] };

export function venuesQuery(search = ''): PagedQuery<Venue> {
  const query = pagedQuery(
    declareQuery(['venues', 'list', search], { subjects: ['venues'], version: search ? null : 1 }),
    'GET /venues',
    { query: { search } },
  );
  return search ? { ...query, gcTime: 60_000 } : query;
}

export const allVenuesQuery: UseQueryOptions<Venue[]> = {
  ...declareQuery(['venues', 'all'], { subjects: ['venues'], version: null }),
  queryFn: () => fetchAll('GET /venues'),
};

/** The listed ones, and those of my coming days and any others that were fetched one by one. */
function venuesOnDevice(list: VenuePages): Venue[] {
  const fetched = queryClient
    .getQueriesData<Venue>({ queryKey: ['venues'] })
    .flatMap(([key, venue]) => (venue && venue.id === key[1] ? venue : []));
  const byId = new Map([...itemsOf(list), ...fetched].map((venue) => [venue.id, venue]));
  return [...byId.values()].sort((a, b) => (fold(a.name) < fold(b.name) ? -1 : 1));
}

/** Venues that match what is being typed. Without a connection it searches those on the device. */
export function useVenueSearch(typed: string): UseInfiniteQueryResult<VenuePages> {
  const [search] = useDebounce(fold(typed), SEARCH_DELAY_MS);
  const online = useOnline();
  const keepMatches = useCallback(
    (data: VenuePages): VenuePages => {
      const isMatch = holdingWords(search);
      const matches = ({ name, city }: Venue): boolean => isMatch(fold(`${name} ${city}`));
      const items = venuesOnDevice(data).filter(matches);
      return { pages: [{ items, nextCursor: null }], pageParams: [null] };
    },
    [search],
  );
  return useInfiniteQuery({
    ...venuesQuery(online ? search : ''),
    select: online ? undefined : keepMatches,
    placeholderData: online ? keepPreviousData : NO_VENUES,
  });
}

export function venueQuery(venueId: string): UseQueryOptions<Venue> {
  const list = queryClient.getQueryState<VenuePages>(venuesQuery().queryKey);
  return {
    ...startingFrom(declareQuery(['venues', venueId], { subjects: ['venues'], version: 1 }), () =>
      itemsOf(list?.data).find(({ id }) => id === venueId),
    ),
    queryFn: () => call('GET /venues/:id', { id: venueId }),
  };
}

export function venueNotesQuery(venueId: string): PagedQuery<VenueNote> {
  return pagedQuery(
    declareQuery(['venue-notes', venueId], { subjects: ['venue-notes', 'shows', 'names'], version: 1 }),
    'GET /venues/:id/notes',
    { id: venueId },
  );
}

function keepVenue(venue: Venue): Venue {
  keepData(venueQuery(venue.id), venue);
  return venue;
}

export async function createVenue(input: NewVenueInput): Promise<Venue> {
  return keepVenue(await call('POST /venues', { body: input }, WITHOUT_WAITING));
}

export async function editVenue(venueId: string, patch: VenuePatch): Promise<Venue> {
  return keepVenue(await call('PATCH /venues/:id', { id: venueId, body: patch }, WITHOUT_WAITING));
}

export async function deleteVenueNote(noteId: string): Promise<void> {
  await call('DELETE /venue-notes/:id', { id: noteId });
}
