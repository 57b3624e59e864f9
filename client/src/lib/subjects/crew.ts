import type {
  Assignment,
  AssignmentBatchInput,
  AssignmentPatch,
  CrewWarning,
  DutyInContext,
} from '@crew/core/crew/schemas';
import type { Arrival } from '@crew/core/talkback/schemas';
import type { UseQueryOptions } from '@tanstack/react-query';
import { call, fetchAll } from '@/lib/sync/api';
import { declareQuery, type Declaration } from '@/lib/sync/queries/declaration';

export function crewQuery(showId: string): UseQueryOptions<Assignment[]> {
  return {
    ...declareQuery(['crew', showId], { showId, subjects: ['crew'], version: 1 }),
    queryFn: () => fetchAll('GET /shows/:id/assignments', { id: showId }),
  };
}

/** Someone's rest on one day depends on their other days. */
const OF_EVERY_DUTY: Pick<Declaration, 'subjects' | 'ofAnyShow'> = {
  subjects: [],
  ofAnyShow: ['crew', 'schedule', 'shows'],
};

/** Double bookings and short rests. For production managers. */
export function crewWarningsQuery(showId: string): UseQueryOptions<CrewWarning[]> {
  return {
    ...declareQuery(['crew', showId, 'warnings'], { showId, ...OF_EVERY_DUTY, version: 1 }),
    queryFn: () => fetchAll('GET /shows/:id/crew-warnings', { id: showId }),
  };
}

/** What the preview of a push needs to say whose rest it cuts. For production managers. */
export function dutiesQuery(showId: string): UseQueryOptions<DutyInContext[]> {
  return {
    ...declareQuery(['crew', showId, 'duties'], { showId, ...OF_EVERY_DUTY, version: 1 }),
    queryFn: () => fetchAll('GET /shows/:id/duties', { id: showId }),
  };
}

export function arrivalsQuery(showId: string): UseQueryOptions<Arrival[]> {
  return {
    ...declareQuery(['arrivals', showId], { showId, subjects: ['arrivals', 'crew'], version: 1 }),
    queryFn: () => fetchAll('GET /shows/:id/arrivals', { id: showId }),
  };
}

export async function assignCrew(showId: string, body: AssignmentBatchInput): Promise<void> {
  await call('POST /shows/:id/assignment-batches', { id: showId, body });
}

export async function editAssignment({ id }: Assignment, patch: AssignmentPatch): Promise<void> {
  await call('PATCH /assignments/:id', { id, body: patch });
}

export async function unassign({ id }: Assignment): Promise<void> {
  await call('DELETE /assignments/:id', { id });
}
