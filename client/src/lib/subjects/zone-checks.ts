import type { CheckedTimes } from '@crew/core/shows/zone-checks';
import { queryOptions } from '@tanstack/react-query';
import { call, fetchAll, WITHOUT_WAITING } from '@/lib/sync/api';
import { declareQuery } from '@/lib/sync/queries/declaration';

export const zoneChecksQuery = queryOptions({
  ...declareQuery(['zone-checks'], {
    showField: 'id',
    subjects: ['zone-checks', 'shows', 'schedule'],
    version: 1,
  }),
  // New ones appear only as the server starts, and reconnecting asks again.
  staleTime: Infinity,
  queryFn: () => fetchAll('GET /zone-checks'),
});

export function answerZoneCheck(showId: string, move: string[]): Promise<CheckedTimes> {
  return call('POST /shows/:id/zone-check', { id: showId, body: { move } }, WITHOUT_WAITING);
}
