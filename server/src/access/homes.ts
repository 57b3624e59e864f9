import { isManager } from '@crew/core/members/roles';
import { forbidden, invalid } from '@crew/core/refusal';
import type { Home, HomeInput } from '@crew/core/tours/homes';
import { sql, type Expression, type SqlBool } from 'kysely';
import { lockRecord } from '../store/lock-record';
import { checkedAfter } from '../store/plans';
import type { Tx } from '../store/store';
import type { Viewer } from './actor';
import { isVisibleTo, requireShow, type ShowRow } from './shows';

type Homed = 'files' | 'plots';

/** A condition on files or plots. What belongs to a tour is open to whoever can open one of its days. */
export function isHomeVisibleTo(viewer: Viewer, table: Homed): Expression<SqlBool> {
  const hasVisibleDay = (column: 'id' | 'tourId', home: keyof Home): Expression<SqlBool> =>
    sql`exists (select 1 from shows where ${sql.ref(`shows.${column}`)} = ${sql.ref(`${table}.${home}`)}
      and ${checkedAfter(isVisibleTo(viewer))})`;
  return sql`(${hasVisibleDay('id', 'showId')} or ${hasVisibleDay('tourId', 'tourId')})`;
}

/** A condition on files or plots: the day's own, and its tour's. */
export function isOnDay({ id, tourId }: Pick<ShowRow, 'id' | 'tourId'>, table: Homed): Expression<SqlBool> {
  const own = sql<SqlBool>`${sql.ref(`${table}.showId`)} = ${id}`;
  return tourId ? sql`(${own} or ${sql.ref(`${table}.tourId`)} = ${tourId})` : own;
}

export function belongsOn(home: Home, day: Pick<ShowRow, 'id' | 'tourId'>): boolean {
  return home.tourId ? home.tourId === day.tourId : home.showId === day.id;
}

/** Where something is to go. A tour stays locked until the commit, so that it cannot be deleted meanwhile. */
export async function requireHome(
  tx: Tx,
  viewer: Viewer,
  { showId, wholeTour }: { showId: string; wholeTour?: boolean },
): Promise<Home> {
  const { tourId } = await requireShow(tx.db, viewer, { id: showId });
  if (!wholeTour) return { showId, tourId: null };
  if (!isManager(viewer.role)) throw forbidden('Only a production manager can add to the whole tour');
  if (!tourId) throw invalid('This show is not part of a tour');
  await lockRecord(tx, 'tours', viewer.orgId, tourId);
  return { showId: null, tourId };
}

/** The same for something that is being moved, which must already be on that day. */
export async function requireNewHome(tx: Tx, viewer: Viewer, from: Home, to: HomeInput): Promise<Home> {
  if (!belongsOn(from, await requireShow(tx.db, viewer, { id: to.showId }))) {
    throw invalid('That is not on this day any more');
  }
  return requireHome(tx, viewer, to);
}
