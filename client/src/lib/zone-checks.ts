import type { CheckedTimes } from '@crew/core/shows/zone-checks';
import { queryOptions } from '@tanstack/react-query';
import { call, fetchAll } from '@/lib/api';
import { applyChange } from '@/lib/queries/changes';

export const zoneChecksQuery = queryOptions({
  queryKey: ['zone-checks'],
  // New ones appear only as the server starts, and reconnecting asks again.
  staleTime: Infinity,
  queryFn: () => fetchAll('GET /zone-checks'),
});

export async function answerZoneCheck(showId: string, move: string[]): Promise<CheckedTimes> {
  const checked = await call('POST /shows/:id/zone-check', { id: showId, body: { move } });
  void applyChange({ subject: 'schedule', showId });
  void applyChange({ subject: 'zone-checks' });
  return checked;
}
