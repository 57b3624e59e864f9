import type { Changed, Subject } from '@crew/core/changes';
import type { Tx } from '../store/store';
import { rooms } from './signals';

/** Tells the devices in these rooms to fetch something again. */
export function announce(tx: Tx, to: string[], changed: Changed): void {
  tx.signal({ type: 'emit', to, event: 'changed', payload: changed });
}

export function announceToOrganisation(tx: Tx, { orgId }: { orgId: string }, subjects: Subject[]): void {
  for (const subject of subjects) announce(tx, [rooms.organisation(orgId)], { subject });
}

/** Tells everyone who can see the show. */
export async function announceToShow(
  tx: Tx,
  show: { id: string; orgId: string },
  subjects: Subject[],
): Promise<void> {
  const crew = await tx.db
    .selectFrom('assignments')
    .select('memberId')
    .where('showId', '=', show.id)
    .execute();
  const to = [rooms.managers(show.orgId), ...crew.map(({ memberId }) => rooms.member(memberId))];
  for (const subject of subjects) announce(tx, to, { subject, showId: show.id });
}
