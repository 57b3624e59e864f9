import { randomUUID } from 'node:crypto';
import { fold } from '@crew/core/fold';
import type { Venue, VenueInput, VenuePatch } from '@crew/core/venues/schemas';
import type { Actor } from '../../access/actor';
import { announce } from '../../realtime/announce';
import { rooms } from '../../realtime/signals';
import type { Tx } from '../../store/store';
import type { Work } from '../shows/lock';
import { followVenue } from '../shows/venue-changes';
import { readVenue } from './queries';

// Folding can lengthen text many times over, and an index entry has a size limit.
const searchTextOf = ({ name, city }: Pick<Venue, 'name' | 'city'>): string =>
  fold(`${name} ${city}`).slice(0, 300);

export async function createVenue(tx: Tx, { orgId }: Actor, input: VenueInput): Promise<Venue> {
  announce(tx, [rooms.organisation(orgId)], { subject: 'venues' });
  return tx.db
    .insertInto('venues')
    .values({
      ...input,
      id: randomUUID(),
      orgId,
      addressText: input.addressText ?? '',
      searchText: searchTextOf(input),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function changeVenue(work: Work, id: string, { settled, ...patch }: VenuePatch): Promise<Venue> {
  const { tx, actor } = work;
  const before = await readVenue(tx.db, actor.orgId, id);
  const venue = await tx.db
    .updateTable('venues')
    .set({
      ...patch,
      addressText: patch.addressText === null ? '' : patch.addressText,
      searchText: searchTextOf({ ...before, ...patch }),
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await followVenue(work, before, venue, settled);
  for (const subject of ['venues', 'shows'] as const)
    announce(tx, [rooms.organisation(actor.orgId)], { subject });
  return venue;
}
