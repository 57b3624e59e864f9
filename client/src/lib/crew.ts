import type { Assignment, AssignmentInput, AssignmentPatch, CrewWarning } from '@crew/core/crew/schemas';
import type { Arrival } from '@crew/core/talkback/schemas';
import type { UseQueryOptions } from '@tanstack/react-query';
import { call, fetchAll } from '@/lib/api';
import { applyChange } from '@/lib/queries/changes';

export function crewQuery(showId: string): UseQueryOptions<Assignment[]> {
  return {
    queryKey: ['crew', showId],
    queryFn: () => fetchAll('GET /shows/:id/assignments', { id: showId }),
  };
}

/** Double bookings and short rests. For production managers. */
export function crewWarningsQuery(showId: string): UseQueryOptions<CrewWarning[]> {
  return {
    queryKey: ['crew', showId, 'warnings'],
    queryFn: () => fetchAll('GET /shows/:id/crew-warnings', { id: showId }),
    // They also depend on other shows, whose changes are not announced under this one.
    staleTime: 0,
  };
}

export function arrivalsQuery(showId: string): UseQueryOptions<Arrival[]> {
  return {
    queryKey: ['arrivals', showId],
    queryFn: () => fetchAll('GET /shows/:id/arrivals', { id: showId }),
  };
}

export async function assignCrew(showId: string, assignments: AssignmentInput[]): Promise<void> {
  await call('POST /shows/:id/assignment-batches', { id: showId, body: { assignments } });
  await applyChange({ subject: 'crew', showId });
}

export async function editAssignment({ id, showId }: Assignment, patch: AssignmentPatch): Promise<void> {
  await call('PATCH /assignments/:id', { id, body: patch });
  await applyChange({ subject: 'crew', showId });
}

export async function unassign({ id, showId }: Assignment): Promise<void> {
  await call('DELETE /assignments/:id', { id });
  await applyChange({ subject: 'crew', showId });
}
