import { refuseOverwriting } from '@crew/core/edits';
import {
  VENUE_FIELDS,
  venueSchema,
  type NewVenueInput,
  type Venue,
  type VenuePatch,
} from '@crew/core/venues/schemas';
import type { MemberWrite } from '../../access/checked-write';
import { readVenue } from '../../access/venues';
import { publishToOrganisation } from '../../realtime/publish';
import { lockRecord } from '../../store/lock-record';
import { createOnce } from '../../store/once';
import { requireRoom } from '../../store/record-limits';
import { sortKeyOf } from '../../store/sort-key';
import { followVenue } from '../shows/venue-changes';

const searchTextOf = ({ name, city }: Pick<Venue, 'name' | 'city'>): string => sortKeyOf(`${name} ${city}`);

export function createVenue(write: MemberWrite, input: NewVenueInput): Promise<Venue> {
  const { tx, actor } = write;
  const { orgId } = actor;
  return createOnce(tx, actor, 'venues', input, {
    async create(id, venue) {
      await requireRoom(tx, 'venues', { orgId });
      publishToOrganisation(tx, actor, ['venues']);
      return tx.db
        .insertInto('venues')
        .values({
          ...venue,
          id,
          orgId,
          addressText: venue.addressText ?? '',
          searchText: searchTextOf(venue),
        })
        .returningAll()
        .executeTakeFirstOrThrow();
    },
    read: (id) => readVenue(tx.db, orgId, id),
    correct: (id, patch) => changeVenue(write, id, patch),
  });
}

export async function changeVenue(
  write: MemberWrite,
  id: string,
  { settled, basedOn, ...patch }: VenuePatch,
): Promise<Venue> {
  const { tx, actor } = write;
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
  await followVenue(write, before, venue, settled);
  publishToOrganisation(tx, actor, ['venues', 'shows']);
  return venue;
}
