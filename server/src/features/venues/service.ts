import { refuseOverwriting } from '@crew/core/edits';
import {
  VENUE_FIELDS,
  venueSchema,
  type NewVenueInput,
  type Venue,
  type VenuePatch,
} from '@crew/core/venues/schemas';
import type { MemberWrite } from '../../access/checked-write';
import { publishToOrganisation } from '../../realtime/publish';
import { repeatableId } from '../../repeatable-id';
import { lockRecord } from '../../store/lock-record';
import { requireRoom } from '../../store/record-limits';
import { sortKeyOf } from '../../store/sort-key';
import { followVenue } from '../shows/venue-changes';
import { readVenue } from './queries';

const searchTextOf = ({ name, city }: Pick<Venue, 'name' | 'city'>): string => sortKeyOf(`${name} ${city}`);

export async function createVenue(work: MemberWrite, { clientId, ...input }: NewVenueInput): Promise<Venue> {
  const { tx, actor } = work;
  const id = repeatableId(actor, clientId);
  await requireRoom(tx, 'venues', { id, orgId: actor.orgId });
  publishToOrganisation(tx, actor, ['venues']);
  const venue = await tx.db
    .insertInto('venues')
    .values({
      ...input,
      id,
      orgId: actor.orgId,
      addressText: input.addressText ?? '',
      searchText: searchTextOf(input),
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  return venue ?? changeVenue(work, id, input);
}

export async function changeVenue(
  work: MemberWrite,
  id: string,
  { settled, basedOn, ...patch }: VenuePatch,
): Promise<Venue> {
  const { tx, actor } = work;
  await lockRecord(tx, 'venues', actor.orgId, id);
  const before = await readVenue(tx.db, actor.orgId, id);
  refuseOverwriting(VENUE_FIELDS, venueSchema.parse(before), { ...patch, basedOn });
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
  publishToOrganisation(tx, actor, ['venues', 'shows']);
  return venue;
}
