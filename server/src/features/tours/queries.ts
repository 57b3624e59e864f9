import { isManager } from '@crew/core/members/roles';
import type { Page, PageQuery } from '@crew/core/paging';
import { notFound } from '@crew/core/refusal';
import type { Tour, TourDay, TourDayQuery } from '@crew/core/tours/schemas';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Actor } from '../../access/actor';
import { isVisibleTo } from '../../access/shows';
import { paginate } from '../../store/paginate';
import type { Db } from '../../store/store';
import type { Tables } from '../../store/tables';

function visibleShowCount(actor: Actor, tourId: 'tours.id' | 'tourDays.tourId'): RawBuilder<number> {
  return sql`(select cast(count(*) as integer) from shows
    where shows."tourId" = ${sql.ref(tourId)} and ${isVisibleTo(actor)})`;
}

/** Crew see a tour, and its travel days and days off, once they are on one of its shows. */
function selectTours(db: Db, actor: Actor): SelectQueryBuilder<Tables, 'tours', Tour> {
  const showCount = visibleShowCount(actor, 'tours.id');
  const tours = db
    .selectFrom('tours')
    .selectAll()
    .select(showCount.as('showCount'))
    .where('orgId', '=', actor.orgId);
  return isManager(actor.role) ? tours : tours.where(showCount, '>', 0);
}

export async function readTour(db: Db, actor: Actor, id: string): Promise<Tour> {
  const tour = await selectTours(db, actor).where('id', '=', id).executeTakeFirst();
  if (!tour) throw notFound('tour');
  return tour;
}

export function listTours(db: Db, actor: Actor, query: PageQuery): Promise<Page<Tour>> {
  return paginate(selectTours(db, actor), query, ['startDate', 'id'], 'desc');
}

export function listTourDays(db: Db, actor: Actor, query: TourDayQuery): Promise<Page<TourDay>> {
  let days = db.selectFrom('tourDays').selectAll().where('orgId', '=', actor.orgId);
  if (!isManager(actor.role)) days = days.where(visibleShowCount(actor, 'tourDays.tourId'), '>', 0);
  if (query.tourId) days = days.where('tourId', '=', query.tourId);
  if (query.from) days = days.where('date', '>=', query.from);
  if (query.to) days = days.where('date', '<=', query.to);
  return paginate(days, query, ['date', 'id']);
}
