import { createHash } from 'node:crypto';
import type { Page } from '@crew/core/paging';
import type { DayOverview, OverviewQuery } from '@crew/core/tours/schemas';
import type { Actor } from '../../access/actor';
import { inTurns } from '../../in-turns';
import { paginate } from '../../store/paginate';
import type { Db } from '../../store/store';
import { readItemsByDay } from '../schedule/rows';
import { readTour } from './queries';

const DAYS_A_TURN = 50;
const MARK_LENGTH = 8;

/** Each day's schedule and head count, for managers. After an edit, only that day's items are sent again. */
export async function listTourOverview(
  db: Db,
  actor: Actor,
  tourId: string,
  query: OverviewQuery,
): Promise<Page<DayOverview>> {
  await readTour(db, actor, tourId);
  const days = db.selectFrom('shows').select(['id', 'date']).where('tourId', '=', tourId);
  const page = await paginate(days, query, ['date', 'id']);
  const ids = page.items.map(({ id }) => id);
  if (ids.length === 0) return { ...page, items: [] };
  const crews = await db
    .selectFrom('assignments')
    .select(({ fn }) => ['showId', fn.countAll().as('count')])
    .where('showId', 'in', ids)
    .groupBy('showId')
    .execute();
  const counts = new Map(crews.map(({ showId, count }) => [showId, Number(count)]));
  const held = new Set(query.held?.split(','));
  const overview: DayOverview[] = [];
  for await (const showIds of inTurns(ids, DAYS_A_TURN)) {
    const schedules = await readItemsByDay(db, showIds);
    for (const showId of showIds) {
      const items = schedules.get(showId) ?? [];
      const hash = createHash('sha256').update(showId + JSON.stringify(items));
      const mark = hash.digest('base64url').slice(0, MARK_LENGTH);
      overview.push({ showId, mark, crewCount: counts.get(showId) ?? 0, ...(!held.has(mark) && { items }) });
    }
  }
  return { ...page, items: overview };
}
