import type { Changed, Subject } from '@crew/core/changes';
import type { Home } from '@crew/core/tours/homes';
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

/** Tells everyone who can see a day of the tour, or only of those between two dates. */
export async function publishToTour(
  tx: Tx,
  { orgId, tourId }: { orgId: string; tourId: string },
  subjects: Subject[],
  dates?: { from: string; until: string },
): Promise<void> {
  let days = tx.db.selectFrom('shows').select('id').where('tourId', '=', tourId);
  if (dates) days = days.where('date', '>=', dates.from).where('date', '<', dates.until);
  const crew = await tx.db
    .selectFrom('assignments')
    .select('memberId')
    .distinct()
    .where('showId', 'in', days)
    .execute();
  const to = roomsOfShow({ orgId, crewIds: crew.map(({ memberId }) => memberId) });
  for (const subject of subjects) publish(tx, to, { subject });
}

/** Tells everyone who can see a file or a plot. */
export async function publishToHome(
  tx: Tx,
  orgId: string,
  { showId, tourId }: Home,
  subject: Subject,
): Promise<void> {
  if (showId) await publishToShow(tx, { id: showId, orgId }, [subject]);
  if (tourId) await publishToTour(tx, { orgId, tourId }, [subject]);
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
