import type { Assignment, AssignmentInput, AssignmentPatch, CrewWarning } from '@crew/core/crew/schemas';
import type { Arrival } from '@crew/core/talkback/schemas';
import type { UseQueryOptions } from '@tanstack/react-query';
import { api, fetchAll } from '@/lib/api';
import { applyChange } from '@/lib/queries/changes';

export function crewQuery(showId: string): UseQueryOptions<Assignment[]> {
  return {
    queryKey: ['crew', showId],
    queryFn: () => fetchAll<Assignment>(`/shows/${showId}/assignments`),
  };
}

/** Double bookings and short rests. For production managers. */
export function crewWarningsQuery(showId: string): UseQueryOptions<CrewWarning[]> {
  return {
    queryKey: ['crew', showId, 'warnings'],
    queryFn: () => fetchAll<CrewWarning>(`/shows/${showId}/crew-warnings`),
    // They also depend on other shows, whose changes are not announced under this one.
    staleTime: 0,
  };
}

export function arrivalsQuery(showId: string): UseQueryOptions<Arrival[]> {
  return {
    queryKey: ['arrivals', showId],
    queryFn: () => fetchAll<Arrival>(`/shows/${showId}/arrivals`),
  };
}

export async function assignCrew(showId: string, assignments: AssignmentInput[]): Promise<void> {
  await api.post(`/shows/${showId}/assignment-batches`, { assignments });
  await applyChange({ subject: 'crew', showId });
}

export async function editAssignment({ id, showId }: Assignment, patch: AssignmentPatch): Promise<void> {
  await api.patch(`/assignments/${id}`, patch);
  await applyChange({ subject: 'crew', showId });
}

export async function unassign({ id, showId }: Assignment): Promise<void> {
  await api.delete(`/assignments/${id}`);
  await applyChange({ subject: 'crew', showId });
}
