import type { CityZones } from '@crew/core/places/schemas';
import type { VenueMergeInput } from '@crew/core/venues/schemas';
import { useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { call, WITHOUT_WAITING } from '@/lib/sync/api';
import { declareQuery, TRANSIENT } from '@/lib/sync/queries/declaration';

const TYPING_PAUSE_MS = 250;

export async function mergeVenue(venueId: string, body: VenueMergeInput): Promise<void> {
  await call('POST /venues/:id/merge', { id: venueId, body }, WITHOUT_WAITING);
}

export async function deleteVenue(venueId: string): Promise<void> {
  await call('DELETE /venues/:id', { id: venueId }, WITHOUT_WAITING);
}

/** The zones of the city that is being typed, once the server has answered for that very text. */
export function useCityZones(typed: string): CityZones | undefined {
  const [city] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
  const { data } = useQuery({
    ...declareQuery(['city-zones', city], TRANSIENT),
    queryFn: () => call('GET /city-zones', { query: { city } }),
    enabled: city !== '',
  });
  return city === typed.trim() ? data : undefined;
}
