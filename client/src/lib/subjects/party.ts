import type { PartyInput, PartyMember, TourCalls, TourCallsInput } from '@crew/core/party/schemas';
import type { UseQueryOptions } from '@tanstack/react-query';
import { call, fetchAll } from '@/lib/sync/api';
import { declareQuery } from '@/lib/sync/queries/declaration';
import { WHOLE_TOUR } from './tours';

/** For production managers and the party itself. */
export function partyQuery(tourId: string): UseQueryOptions<PartyMember[]> {
  return {
    ...declareQuery(['tours', 'party', tourId], { subjects: ['tours', 'crew'], version: 1 }),
    queryFn: () => fetchAll('GET /tours/:id/party', { id: tourId }),
  };
}

/** For production managers. */
export function tourCallsQuery(tourId: string): UseQueryOptions<TourCalls> {
  return {
    ...declareQuery(['tours', 'calls', tourId], {
      subjects: ['tours', 'crew', 'schedule', 'shows'],
      version: 1,
    }),
    queryFn: () => call('GET /tours/:id/calls', { id: tourId }),
  };
}

export async function setParty(tourId: string, body: PartyInput): Promise<void> {
  await call('PUT /tours/:id/party', { id: tourId, body }, WHOLE_TOUR);
}

export async function setTourCalls(tourId: string, body: TourCallsInput): Promise<void> {
  await call('PUT /tours/:id/calls', { id: tourId, body }, WHOLE_TOUR);
}
