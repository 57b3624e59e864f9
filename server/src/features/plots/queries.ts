import type { Page, PageQuery } from '@crew/core/paging';
import type { PlotItem, StagePlot } from '@crew/core/plots/schemas';
import type { Actor } from '../../access/actor';
import { isHomeVisibleTo, isOnDay } from '../../access/homes';
import { requireShow, notFoundIn } from '../../access/shows';
import { paginate } from '../../store/paginate';
import type { Db } from '../../store/store';
import type { Tables } from '../../store/tables';

export function plotOf(row: Tables['plots']): StagePlot {
  return { ...row, items: JSON.parse(row.items) as PlotItem[] };
}

/** A plot on a day that the actor can see, or a 404. */
export async function readPlot(db: Db, actor: Actor, id: string): Promise<StagePlot> {
  const row = await db
    .selectFrom('plots')
    .selectAll('plots')
    .where('plots.id', '=', id)
    .where(isHomeVisibleTo(actor, 'plots'))
    .executeTakeFirst();
  if (row) return plotOf(row);
  const day = db.selectFrom('plots').select('showId').where('id', '=', id).$castTo<{ showId: string }>();
  throw await notFoundIn(db, actor, day, 'plot');
}

export async function listPlots(
  db: Db,
  actor: Actor,
  showId: string,
  query: PageQuery,
): Promise<Page<StagePlot>> {
  const day = await requireShow(db, actor, { id: showId });
  const plots = db.selectFrom('plots').selectAll().where(isOnDay(day, 'plots'));
  const page = await paginate(plots, query, ['createdAt', 'id']);
  return { ...page, items: page.items.map(plotOf) };
}
