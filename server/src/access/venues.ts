import type { Page } from '@crew/core/paging';
import { notFound } from '@crew/core/refusal';
import type { Venue, VenueQuery } from '@crew/core/venues/schemas';
import { sql, type Expression, type SqlBool } from 'kysely';
import { containsWords } from '../store/contains';
import { paginate } from '../store/paginate';
import type { Db } from '../store/store';
import type { Viewer } from './actor';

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

/** A condition on `venues`. Every member reads them all, but a pass holder only that of their day. */
function isOpenTo({ orgId, role, memberId }: Viewer): Expression<SqlBool> {
  if (role !== 'local') return sql`venues."orgId" = ${orgId}`;
  return sql`venues.id in (select "venueId" from shows join assignments on assignments."showId" = shows.id
    where "memberId" = ${memberId})`;
}

export function requireVenue(db: Db, viewer: Viewer, id: string): Promise<Venue> {
  const venues = db.selectFrom('venues').selectAll().where(isOpenTo(viewer));
  return venues.where('id', '=', id).executeTakeFirstOrThrow(() => notFound('venue'));
}

export function listVenues(db: Db, viewer: Viewer, query: VenueQuery): Promise<Page<Venue>> {
  const venues = db.selectFrom('venues').selectAll().where(isOpenTo(viewer));
  const matching = query.search ? venues.where(containsWords('searchText', query.search)) : venues;
  return paginate(matching, query, ['searchText', 'id']);
}
