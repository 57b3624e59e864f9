import type { Page, PageQuery } from '@crew/core/paging';
import type { PlotItem, StagePlot } from '@crew/core/plots/schemas';
import type { Actor } from '../../access/actor';
import { isVisibleTo, requireShow, notFoundIn } from '../../access/shows';
import { paginate } from '../../store/paginate';
import type { Db } from '../../store/store';
import type { Tables } from '../../store/tables';

export function plotOf(row: Tables['plots']): StagePlot {
  return { ...row, items: JSON.parse(row.items) as PlotItem[] };
}

/** A plot of a show that the actor can see, or a 404. */
export async function readPlot(db: Db, actor: Actor, id: string): Promise<StagePlot> {
  const row = await db
    .selectFrom('plots')
    .innerJoin('shows', 'shows.id', 'plots.showId')
    .selectAll('plots')
    .where('plots.id', '=', id)
    .where(isVisibleTo(actor))
    .executeTakeFirst();
  if (row) return plotOf(row);
  throw await notFoundIn(db, actor, db.selectFrom('plots').select('showId').where('id', '=', id), 'plot');
}

export async function listPlots(
  db: Db,
  actor: Actor,
  showId: string,
  query: PageQuery,
): Promise<Page<StagePlot>> {
  await requireShow(db, actor, { id: showId });
  const plots = db.selectFrom('plots').selectAll().where('showId', '=', showId);
  const page = await paginate(plots, query, ['createdAt', 'id']);
  return { ...page, items: page.items.map(plotOf) };
}
