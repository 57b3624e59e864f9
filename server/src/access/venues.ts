import type { Page } from '@crew/core/paging';
import { notFound } from '@crew/core/refusal';
import type { Venue, VenueQuery } from '@crew/core/venues/schemas';
import { containsWords } from '../store/contains';
import { paginate } from '../store/paginate';
import type { Db } from '../store/store';

/** One of the organisation's venues, or a 404. */
export async function readVenue(db: Db, orgId: string, id: string): Promise<Venue> {
  const venue = await db
    .selectFrom('venues')
    .selectAll()
    .where('id', '=', id)
    .where('orgId', '=', orgId)
    .executeTakeFirst();
  if (!venue) throw notFound('venue');
  return venue;
}

export function listVenues(db: Db, orgId: string, query: VenueQuery): Promise<Page<Venue>> {
  const venues = db.selectFrom('venues').selectAll().where('orgId', '=', orgId);
  const matching = query.search ? venues.where(containsWords('searchText', query.search)) : venues;
  return paginate(matching, query, ['searchText', 'id']);
}
