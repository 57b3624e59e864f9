import { fold, holdingWords } from '@crew/core/fold';
import type { Page } from '@crew/core/paging';
import type { NewVenueInput, Venue, VenueNote, VenueNoteInput, VenuePatch } from '@crew/core/venues/schemas';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { useDebounce } from 'use-debounce';
import { call, fetchAll, itemsOf, pagedQuery, type PagedQuery } from '@/lib/api';
import { useOnline } from '@/lib/connection';
import { queryClient, startingFrom } from '@/lib/queries';
import { applyChange } from '@/lib/queries/changes';

const SEARCH_DELAY_MS = 250;

type VenuePages = InfiniteData<Page<Venue>>;

export function venuesQuery(search = ''): PagedQuery<Venue> {
  const query = pagedQuery(['venues', 'list', search], 'GET /venues', { query: { search } });
  return search ? { ...query, meta: { persist: false }, gcTime: 60_000 } : query;
}

export const allVenuesQuery: UseQueryOptions<Venue[]> = {
  queryKey: ['venues', 'all'],
  queryFn: () => fetchAll('GET /venues'),
  meta: { persist: false },
};

/** Venues that match what is being typed. Without a connection it searches those on the device. */
export function useVenueSearch(typed: string): UseInfiniteQueryResult<VenuePages> {
  const [search] = useDebounce(fold(typed), SEARCH_DELAY_MS);
  const online = useOnline();
  const keepMatches = useCallback(
    (data: VenuePages): VenuePages => {
      const isMatch = holdingWords(search);
      const matches = ({ name, city }: Venue): boolean => isMatch(fold(`${name} ${city}`));
      return { ...data, pages: data.pages.map((page) => ({ ...page, items: page.items.filter(matches) })) };
    },
    [search],
  );
  return useInfiniteQuery({
    ...venuesQuery(online ? search : ''),
    select: online ? undefined : keepMatches,
    placeholderData: keepPreviousData,
  });
}

export function venueQuery(venueId: string): UseQueryOptions<Venue> {
  const list = queryClient.getQueryState<VenuePages>(venuesQuery().queryKey);
  return {
    ...startingFrom(['venues', venueId], () => itemsOf(list?.data).find(({ id }) => id === venueId)),
    queryFn: () => call('GET /venues/:id', { id: venueId }),
  };
}

export function venueNotesQuery(venueId: string): PagedQuery<VenueNote> {
  return pagedQuery(['venue-notes', venueId], 'GET /venues/:id/notes', { id: venueId });
}

function keepVenue(venue: Venue): Venue {
  queryClient.setQueryData(['venues', venue.id], venue);
  void applyChange({ subject: 'venues' });
  return venue;
}

export async function createVenue(input: NewVenueInput): Promise<Venue> {
  return keepVenue(await call('POST /venues', { body: input }));
}

export async function editVenue(venueId: string, patch: VenuePatch): Promise<Venue> {
  return keepVenue(await call('PATCH /venues/:id', { id: venueId, body: patch }));
}

export async function addVenueNote(venueId: string, input: VenueNoteInput): Promise<void> {
  await call('POST /venues/:id/notes', { id: venueId, body: input });
  await applyChange({ subject: 'venue-notes' });
}

export async function deleteVenueNote(noteId: string): Promise<void> {
  await call('DELETE /venue-notes/:id', { id: noteId });
  await applyChange({ subject: 'venue-notes' });
}
