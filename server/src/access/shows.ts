import { isManager } from '@crew/core/members/roles';
import { notFound, type Refusal } from '@crew/core/refusal';
import { expressionBuilder, sql, type Expression, type Selectable, type SqlBool } from 'kysely';
import type { Db } from '../store/store';
import type { Tables } from '../store/tables';
import type { Viewer } from './actor';

export type ShowRow = Selectable<Tables['shows']>;
export type Link = 'assignments' | 'formerAssignments' | 'showFollows';

/** A viewer, or the columns of one in a query that checks many. */
export type Rights = Pick<Viewer, 'role'> & Record<'orgId' | 'memberId', string | Expression<string>>;

const eb = expressionBuilder<Tables, 'shows'>();

function linkedBy(table: Link, { memberId }: Rights): Expression<SqlBool> {
  return sql`exists (select 1 from ${sql.table(table)} where "showId" = shows.id and "memberId" = ${memberId})`;
}

// Each of these four is a condition for a query that reads `shows`.

export function isAssignedTo(viewer: Rights): Expression<SqlBool> {
  return eb.and([linkedBy('assignments', viewer), eb('shows.orgId', '=', viewer.orgId)]);
}

/** A production manager sees all the organisation's shows, and crew those they are assigned to. */
export function isVisibleTo(viewer: Rights): Expression<SqlBool> {
  return isManager(viewer.role) ? eb('shows.orgId', '=', viewer.orgId) : isAssignedTo(viewer);
}

/** "My shows", for notifications, the inbox and offline: assigned or followed. */
export function isMine(viewer: Viewer): Expression<SqlBool> {
  return eb.and([
    isVisibleTo(viewer),
    eb.or([linkedBy('assignments', viewer), linkedBy('showFollows', viewer)]),
  ]);
}

/** Shows the viewer may submit hours for: assigned now or before. */
export function isWorkedBy(viewer: Viewer): Expression<SqlBool> {
  return eb.and([
    eb('shows.orgId', '=', viewer.orgId),
    eb.or([linkedBy('assignments', viewer), linkedBy('formerAssignments', viewer)]),
  ]);
}

/** The 404 for a show, or a part of one. Only someone who was taken off its crew learns that it exists. */
export async function notFoundIn(
  db: Db,
  viewer: Viewer,
  showId: string | Expression<{ showId: string }>,
  thing: string,
): Promise<Refusal> {
  const refusal = notFound(thing);
  const worked = await db
    .selectFrom('shows')
    .select('id')
    .where('shows.id', '=', sql<string>`${showId}`)
    .where(isWorkedBy(viewer))
    .executeTakeFirst();
  if (worked) refusal.details.reason = 'unassigned';
  return refusal;
}

/** The show, or a 404 that names `thing` and does not say whether it exists. */
export async function requireShow(
  db: Db,
  viewer: Viewer,
  { id }: { id: string },
  thing: string = 'show',
): Promise<ShowRow> {
  const show = await db
    .selectFrom('shows')
    .selectAll()
    .where('shows.id', '=', id)
    .where(isVisibleTo(viewer))
    .executeTakeFirst();
  if (!show) throw notFound(thing);
  return show;
}
