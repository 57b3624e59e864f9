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
import { mayOpenThread } from '../../access/threads';
import { paginate } from '../../store/paginate';
import { checkedAfter, isOneOf } from '../../store/plans';
import type { Db } from '../../store/store';
import type { Tables } from '../../store/tables';
import type { Flag } from '../../store/tables/flag';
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

/** A local hand learns nothing of the rest of the tour, so for them it spans their own days. */
function endOfTour(actor: Actor, end: 'startDate' | 'endDate'): RawBuilder<string> {
  const whole = sql.ref(`tours.${end}`);
  if (isManager(actor.role)) return sql`${whole}`;
  const own = sql`select ${sql.raw(end === 'startDate' ? 'min' : 'max')}(shows.date) from ${visibleShowsOfTour(actor)}`;
  return sql`case when ${isInParty(actor, sql.ref('tours.id'))} then ${whole} else (${own}) end`;
}

type TourRow = Omit<Tour, 'threadId'> & { threadId: string | null };

const toTour = ({ threadId, ...tour }: TourRow): Tour => (threadId ? { ...tour, threadId } : tour);

function selectTours(db: Db, actor: Actor): SelectQueryBuilder<Tables, 'tours', TourRow> {
  const threadId = sql<string | null>`(select threads.id from threads
    where threads."tourId" = tours.id and ${mayOpenThread(actor)})`;
  const showCount = sql<number>`(select count(*) from ${visibleShowsOfTour(actor)} and shows.kind = 'show')`;
  return db
    .selectFrom('tours')
    .select(['id', 'orgId', 'name', showCount.as('showCount'), threadId.as('threadId')])
    .select([endOfTour(actor, 'startDate').as('startDate'), endOfTour(actor, 'endDate').as('endDate')]);
}

export async function readTour(db: Db, actor: Actor, id: string): Promise<Tour> {
  const tour = await selectTours(db, actor)
    .where('id', '=', id)
    .where(isTourVisibleTo(actor))
    .executeTakeFirst();
  if (!tour) throw notFound('tour');
  return toTour(tour);
}

export async function listTours(db: Db, actor: Actor, query: PageQuery): Promise<Page<Tour>> {
  const tours = selectTours(db, actor).where(await isTourListed(db, actor));
  // Paged by the dates as the actor sees them, since a cursor can be read.
  const page = await paginate(
    db.selectFrom(tours.as('seen')).selectAll(),
    query,
    ['startDate', 'id'],
    'desc',
  );
  return { ...page, items: page.items.map(toTour) };
}

type DayRow = Omit<TourDay, 'zoneGuessed'> & { zoneGuessed: Flag };

function toTourDay({ zoneGuessed, ...day }: DayRow): TourDay {
  return { ...day, ...(zoneGuessed === 1 && { zoneGuessed: true }) };
}

function selectTourDays(db: Db, actor: Actor): SelectQueryBuilder<Tables, 'shows', DayRow> {
  return db
    .selectFrom('shows')
    .select([
      'id',
      'tourId',
      'date',
      'timezone',
      'zoneGuessed',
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
    .executeTakeFirstOrThrow(() => notFound('day'))
    .then(toTourDay);
}

/** Crew get the days that they are on. */
export async function listTourDays(db: Db, actor: Actor, query: TourDayQuery): Promise<Page<TourDay>> {
  let days = selectTourDays(db, actor);
  if (!isManager(actor.role)) days = days.where(await isListed(db, actor, 'visible'));
  if (query.tourId) days = days.where('tourId', '=', query.tourId);
  if (query.from) days = days.where('date', '>=', query.from);
  if (query.to) days = days.where('date', '<=', query.to);
  const page = await paginate(days, query, ['date', 'id']);
  return { ...page, items: page.items.map(toTourDay) };
}
