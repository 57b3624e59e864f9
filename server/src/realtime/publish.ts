import type { Changed, Subject } from '@crew/core/changes';
import type { Tx } from '../store/store';
import { rooms } from './signals';

/** Tells the devices in these rooms to fetch something again. */
export function publish(tx: Tx, to: string[], changed: Changed): void {
  tx.signal({ type: 'emit', to, event: 'changed', payload: changed });
}

export function publishToOrganisation(tx: Tx, { orgId }: { orgId: string }, subjects: Subject[]): void {
  for (const subject of subjects) publish(tx, [rooms.organisation(orgId)], { subject });
}

/** The rooms of everyone who can see a show. */
export function roomsOfShow({ orgId, crewIds }: { orgId: string; crewIds: string[] }): string[] {
  return [rooms.managers(orgId), ...crewIds.map(rooms.member)];
}

/** Tells everyone who can see the show. */
export async function publishToShow(
  tx: Tx,
  show: { id: string; orgId: string },
  subjects: Subject[],
): Promise<void> {
  const crew = await tx.db
    .selectFrom('assignments')
    .select('memberId')
    .where('showId', '=', show.id)
    .execute();
  const to = roomsOfShow({ orgId: show.orgId, crewIds: crew.map(({ memberId }) => memberId) });
  for (const subject of subjects) publish(tx, to, { subject, showId: show.id });
}
