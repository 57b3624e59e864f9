import { isFor } from '@crew/core/details/audience';
import { detailsOn, isBlank } from '@crew/core/details/day';
import type { DayDetails, DayDetailsQuery, Detail } from '@crew/core/details/schemas';
import { groupedBy } from '@crew/core/grouped-by';
import { isManager } from '@crew/core/members/roles';
import type { Page } from '@crew/core/paging';
import { notFound } from '@crew/core/refusal';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Actor } from '../../access/actor';
import { isInParty } from '../../access/party';
import { isVisibleTo, requireShow, type ShowRow } from '../../access/shows';
import { paginate } from '../../store/paginate';
import { checkedAfter } from '../../store/plans';
import type { Db } from '../../store/store';
import type { Tables } from '../../store/tables';

type Day = Pick<ShowRow, 'id' | 'tourId' | 'date'>;
type TourDetail = Detail & Pick<Day, 'tourId'>;

function selectDetails(db: Db): SelectQueryBuilder<Tables, 'details' | 'shows', TourDetail> {
  return db
    .selectFrom('details')
    .innerJoin('shows', 'shows.id', 'details.showId')
    .selectAll('details')
    .select(['shows.date', 'shows.tourId'])
    .orderBy('shows.date', 'desc')
    .orderBy('details.sortIndex')
    .orderBy('details.id');
}

/** All that were written on this day, whoever they are for. */
export function readOwnDetails(db: Db, showId: string): Promise<Detail[]> {
  return selectDetails(db).where('details.showId', '=', showId).execute();
}

/** These tours' details that last several nights, whoever they are for. */
export async function readStays(db: Db, tourIds: string[]): Promise<TourDetail[]> {
  if (tourIds.length === 0) return [];
  return selectDetails(db).where('shows.tourId', 'in', tourIds).where('nights', '>', 1).execute();
}

/** It checks no access. */
export function readDetail(db: Db, id: string): Promise<Detail> {
  return selectDetails(db)
    .where('details.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('detail'));
}

async function toursTravelled(db: Db, actor: Actor, tourIds: string[]): Promise<Set<string | null>> {
  if (tourIds.length === 0) return new Set();
  const tours = db.selectFrom('tours').select('id').where('id', 'in', tourIds);
  return new Set((await tours.where(isInParty(actor, sql.ref('tours.id'))).execute()).map(({ id }) => id));
}

/** What the actor may read on days that they can open. Only a manager is given the blank ones. */
async function detailsOfDays(db: Db, actor: Actor, days: Day[]): Promise<DayDetails[]> {
  if (days.length === 0) return [];
  const ids = days.map(({ id }) => id);
  const tourIds = [...new Set(days.flatMap(({ tourId }) => tourId ?? []))];
  let own = await selectDetails(db).where('details.showId', 'in', ids).execute();
  let stays = await readStays(db, tourIds);
  if (!isManager(actor.role)) {
    const travelled = await toursTravelled(db, actor, tourIds);
    const isReadable = (detail: TourDetail): boolean =>
      !isBlank(detail) && isFor(travelled.has(detail.tourId) ? 'party' : 'crew', detail);
    own = own.filter(isReadable);
    stays = stays.filter(isReadable);
  }
  const ownOf = groupedBy(own, ({ showId }) => showId);
  const staysOf = groupedBy(stays, ({ tourId }) => tourId);
  return days.map(({ id, tourId, date }) => ({
    showId: id,
    details: detailsOn(date, ownOf.get(id) ?? [], staysOf.get(tourId) ?? []),
  }));
}

export async function listDetails(db: Db, actor: Actor, showId: string): Promise<Detail[]> {
  const days = await detailsOfDays(db, actor, [await requireShow(db, actor, { id: showId })]);
  return days.flatMap(({ details }) => details);
}

export async function listDayDetails(
  db: Db,
  actor: Actor,
  query: DayDetailsQuery,
): Promise<Page<DayDetails>> {
  let days = db
    .selectFrom('shows')
    .select(['id', 'tourId', 'date'])
    .where(checkedAfter(isVisibleTo(actor)));
  if (query.tourId) days = days.where('tourId', '=', query.tourId);
  if (query.among) days = days.where('id', 'in', query.among);
  const page = await paginate(days, query, ['date', 'id']);
  return { ...page, items: await detailsOfDays(db, actor, page.items) };
}

export async function listLastVisitDetails(db: Db, actor: Actor, showId: string): Promise<Detail[]> {
  const { venueId, date } = await requireShow(db, actor, { id: showId });
  if (!venueId) return [];
  const latest = await selectDetails(db)
    .where('shows.venueId', '=', venueId)
    .where('shows.date', '<', date)
    .where('shows.status', '!=', 'cancelled')
    .where('details.text', '!=', '')
    .limit(1)
    .executeTakeFirst();
  return latest ? (await readOwnDetails(db, latest.showId)).filter((detail) => !isBlank(detail)) : [];
}
