import type { TimedVisit } from '@crew/core/venues/schemas';
import type { UseQueryOptions } from '@tanstack/react-query';
import { fetchAll } from '@/lib/sync/api';
import { declareQuery } from '@/lib/sync/queries/declaration';

export function venueTimingsQuery(venueId: string): UseQueryOptions<TimedVisit[]> {
  return {
    ...declareQuery(['venue-timings', venueId], {
      subjects: ['venue-timings', 'venues', 'shows'],
      version: 1,
    }),
    queryFn: () => fetchAll('GET /venues/:id/timings', { id: venueId }),
  };
}
