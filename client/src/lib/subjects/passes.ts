import type { Headcount, HeadcountInput, HeadcountPatch, DayPass, Locals } from '@crew/core/passes/schemas';
import type { UseQueryOptions } from '@tanstack/react-query';
import { newId } from '@/lib/helpers/ids';
import { call } from '@/lib/sync/api';
import { declareQuery } from '@/lib/sync/queries/declaration';

/** A day's pass, its headcount calls and who has joined. For production managers. */
export function localsQuery(showId: string): UseQueryOptions<Locals> {
  return {
    ...declareQuery(['crew', showId, 'locals'], { showId, subjects: ['crew', 'shows'], version: 1 }),
    queryFn: () => call('GET /shows/:id/locals', { id: showId }),
  };
}

/** It replaces any earlier code. */
export function openPass(showId: string): Promise<DayPass> {
  return call('POST /shows/:id/day-passes', { id: showId, body: { clientId: newId() } });
}

export function closePass({ id }: DayPass): Promise<void> {
  return call('DELETE /day-passes/:id', { id });
}

export function addHeadcount(showId: string, body: HeadcountInput): Promise<Headcount> {
  return call('POST /shows/:id/headcounts', { id: showId, body });
}

export function editHeadcount({ id }: Headcount, body: HeadcountPatch): Promise<Headcount> {
  return call('PATCH /headcounts/:id', { id, body });
}

export function deleteHeadcount({ id }: Headcount): Promise<void> {
  return call('DELETE /headcounts/:id', { id });
}
