import { isManager } from '@crew/core/members/roles';
import type { Page, PageQuery } from '@crew/core/paging';
import { notFound } from '@crew/core/refusal';
import type { Tour, TourDay, TourDayKind, TourDayQuery } from '@crew/core/tours/schemas';
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Actor } from '../../access/actor';
import { dayLabel } from '../../access/day-labels';
import { isInParty } from '../../access/party';
import { fewShowIds, isListed } from '../../access/show-lists';
import { isVisibleTo } from '../../access/shows';
import { paginate } from '../../store/paginate';
import { checkedAfter, isOneOf } from '../../store/plans';
import type { Db } from '../../store/store';
import type { Tables } from '../../store/tables';
import { noteFor } from './day-note';

function visibleShowsOfTour(actor: Actor): RawBuilder<unknown> {
  return sql`shows where shows."tourId" = tours.id and ${checkedAfter(isVisibleTo(actor))}`;
}

/** Crew see a tour once they are in its party or on one of its days. */
function isTourVisibleTo(actor: Actor): Expression<SqlBool> {
  const ours = sql<SqlBool>`tours."orgId" = ${actor.orgId}`;
  if (isManager(actor.role)) return ours;
  return sql`${ours} and (${isInParty(actor, sql.ref('tours.id'))}
    or (select 1 from ${visibleShowsOfTour(actor)} limit 1) is not null)`;
}

/** The same for a list. Where the actor's shows are few, it starts from those. */
async function isTourListed(db: Db, actor: Actor): Promise<Expression<SqlBool>> {
  const few = await fewShowIds(db, actor, 'visible');
  if (!few) return isTourVisibleTo(actor);
  const shows = db
    .selectFrom('shows')
    .where(isOneOf(db, 'shows.id', few))
    .where(checkedAfter(isVisibleTo(actor)));
  const parties = db.selectFrom('partyMembers').select('tourId').where('memberId', '=', actor.memberId);
  return isOneOf(db, 'tours.id', shows.select('shows.tourId').union(parties));
}

function selectTours(db: Db, actor: Actor): SelectQueryBuilder<Tables, 'tours', Tour> {
  const showCount = sql<number>`(select count(*) from ${visibleShowsOfTour(actor)} and shows.kind = 'show')`;
  return db.selectFrom('tours').selectAll().select(showCount.as('showCount'));
}

export async function readTour(db: Db, actor: Actor, id: string): Promise<Tour> {
  const tour = await selectTours(db, actor)
    .where('id', '=', id)
    .where(isTourVisibleTo(actor))
    .executeTakeFirst();
  if (!tour) throw notFound('tour');
  return tour;
}

export async function listTours(db: Db, actor: Actor, query: PageQuery): Promise<Page<Tour>> {
  const tours = selectTours(db, actor).where(await isTourListed(db, actor));
  return paginate(tours, query, ['startDate', 'id'], 'desc');
}

function selectTourDays(db: Db, actor: Actor): SelectQueryBuilder<Tables, 'shows', TourDay> {
  return db
    .selectFrom('shows')
    .select([
      'id',
      'tourId',
      'date',
      'timezone',
      'status',
      'venueId',
      'threadId',
      ...dayLabel,
      noteFor(actor),
    ])
    .where('orgId', '=', actor.orgId)
    .where('kind', '!=', 'show')
    .where('tourId', 'is not', null)
    .$narrowType<{ kind: TourDayKind; tourId: string }>();
}

/** For a production manager. */
export function readTourDay(db: Db, actor: Actor, id: string): Promise<TourDay> {
  return selectTourDays(db, actor)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('day'));
}

/** Crew get the days that they are on. */
export async function listTourDays(db: Db, actor: Actor, query: TourDayQuery): Promise<Page<TourDay>> {
  let days = selectTourDays(db, actor);
  if (!isManager(actor.role)) days = days.where(await isListed(db, actor, 'visible'));
  if (query.tourId) days = days.where('tourId', '=', query.tourId);
  if (query.from) days = days.where('date', '>=', query.from);
  if (query.to) days = days.where('date', '<=', query.to);
  return paginate(days, query, ['date', 'id']);
}
