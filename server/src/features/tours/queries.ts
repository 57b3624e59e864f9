import { isManager } from '@crew/core/members/roles';
import type { Page, PageQuery } from '@crew/core/paging';
import { notFound } from '@crew/core/refusal';
import type { Tour, TourDay, TourDayQuery } from '@crew/core/tours/schemas';
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Actor } from '../../access/actor';
import { fewShowIds } from '../../access/show-lists';
import { isVisibleTo } from '../../access/shows';
import { paginate } from '../../store/paginate';
import { checkedAfter, isOneOf } from '../../store/plans';
import type { Db } from '../../store/store';
import type { Tables } from '../../store/tables';

const TOUR_ID = { tours: 'tours.id', tourDays: 'tourDays.tourId' };
type TourTable = keyof typeof TOUR_ID;

function visibleShowsOfTour(actor: Actor, table: TourTable): RawBuilder<unknown> {
  return sql`shows where shows."tourId" = ${sql.ref(TOUR_ID[table])} and ${checkedAfter(isVisibleTo(actor))}`;
}

/** Crew see a tour, and its travel days and days off, once they are on one of its shows. */
function isTourVisibleTo(actor: Actor, table: TourTable): Expression<SqlBool> {
  const ours = sql<SqlBool>`${sql.table(table)}."orgId" = ${actor.orgId}`;
  if (isManager(actor.role)) return ours;
  return sql`${ours} and (select 1 from ${visibleShowsOfTour(actor, table)} limit 1) is not null`;
}

/** The same for a list. Where the actor's shows are few, it starts from those. */
async function isTourListed(db: Db, actor: Actor, table: TourTable): Promise<Expression<SqlBool>> {
  const few = await fewShowIds(db, actor, 'visible');
  if (!few) return isTourVisibleTo(actor, table);
  const shows = db
    .selectFrom('shows')
    .where(isOneOf(db, 'shows.id', few))
    .where(checkedAfter(isVisibleTo(actor)));
  return isOneOf(db, TOUR_ID[table], shows.select('shows.tourId').distinct());
}

function selectTours(db: Db, actor: Actor): SelectQueryBuilder<Tables, 'tours', Tour> {
  const showCount = sql<number>`(select count(*) from ${visibleShowsOfTour(actor, 'tours')})`;
  return db.selectFrom('tours').selectAll().select(showCount.as('showCount'));
}

export async function readTour(db: Db, actor: Actor, id: string): Promise<Tour> {
  const tour = await selectTours(db, actor)
    .where('id', '=', id)
    .where(isTourVisibleTo(actor, 'tours'))
    .executeTakeFirst();
  if (!tour) throw notFound('tour');
  return tour;
}

export async function listTours(db: Db, actor: Actor, query: PageQuery): Promise<Page<Tour>> {
  const tours = selectTours(db, actor).where(await isTourListed(db, actor, 'tours'));
  return paginate(tours, query, ['startDate', 'id'], 'desc');
}

export async function listTourDays(db: Db, actor: Actor, query: TourDayQuery): Promise<Page<TourDay>> {
  let days = db
    .selectFrom('tourDays')
    .selectAll()
    .where(await isTourListed(db, actor, 'tourDays'));
  if (query.tourId) days = days.where('tourId', '=', query.tourId);
  if (query.from) days = days.where('date', '>=', query.from);
  if (query.to) days = days.where('date', '<=', query.to);
  return paginate(days, query, ['date', 'id']);
}
