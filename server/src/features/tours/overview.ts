import type { Page, PageQuery } from '@crew/core/paging';
import type { DayOverview } from '@crew/core/tours/schemas';
import type { Actor } from '../../access/actor';
import { paginate } from '../../store/paginate';
import type { Db } from '../../store/store';
import { readItemsByDay } from '../schedule/rows';
import { readTour } from './queries';

/** Each day's schedule and head count, in the same few queries for a page of any length. For managers. */
export async function listTourOverview(
  db: Db,
  actor: Actor,
  tourId: string,
  query: PageQuery,
): Promise<Page<DayOverview>> {
  await readTour(db, actor, tourId);
  const days = db.selectFrom('shows').select(['id', 'date']).where('tourId', '=', tourId);
  const page = await paginate(days, query, ['date', 'id']);
  const ids = page.items.map(({ id }) => id);
  if (ids.length === 0) return { ...page, items: [] };
  const schedules = await readItemsByDay(db, ids);
  const crews = await db
    .selectFrom('assignments')
    .select(({ fn }) => ['showId', fn.countAll().as('count')])
    .where('showId', 'in', ids)
    .groupBy('showId')
    .execute();
  const counts = new Map(crews.map(({ showId, count }) => [showId, Number(count)]));
  return {
    ...page,
    items: ids.map((showId) => ({
      showId,
      items: schedules.get(showId) ?? [],
      crewCount: counts.get(showId) ?? 0,
    })),
  };
}
