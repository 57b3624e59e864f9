import type { Page, PageQuery } from '@crew/core/paging';
import type { PlotContent, StagePlot } from '@crew/core/plots/schemas';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Actor } from '../../access/actor';
import { isHomeVisibleTo, isOnDay } from '../../access/homes';
import { requireShow, notFoundIn, type ShowRow } from '../../access/shows';
import { paginate } from '../../store/paginate';
import type { Db } from '../../store/store';
import type { Tables } from '../../store/tables';

export function plotOf(row: Tables['plots']): StagePlot {
  const read = <Name extends keyof PlotContent>(name: Name): PlotContent[Name] =>
    JSON.parse(row[name]) as PlotContent[Name];
  return { ...row, items: read('items'), stage: read('stage'), inputs: read('inputs'), mixes: read('mixes') };
}

/** The day's own plots, and those of its tour that it has taken no copy of. */
export function isPlotOfDay(day: Pick<ShowRow, 'id' | 'tourId'>): Expression<SqlBool> {
  return sql`(${isOnDay(day, 'plots')} and not exists (select 1 from plots as copies
    where ${sql.ref('plots.tourId')} is not null and ${sql.ref('copies.showId')} = ${day.id} and ${sql.ref('copies.replacesId')} = plots.id))`;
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
  const plots = db.selectFrom('plots').selectAll().where(isPlotOfDay(day));
  const page = await paginate(plots, query, ['createdAt', 'id']);
  return { ...page, items: page.items.map(plotOf) };
}
