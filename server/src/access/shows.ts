import { isManager } from '@crew/core/members/roles';
import { notFound } from '@crew/core/refusal';
import { expressionBuilder, sql, type Expression, type Selectable, type SqlBool } from 'kysely';
import type { Db } from '../store/store';
import type { Tables } from '../store/tables';
import type { Actor } from './actor';

export type ShowRow = Selectable<Tables['shows']>;
export type Link = 'assignments' | 'formerAssignments' | 'showFollows';

const eb = expressionBuilder<Tables, 'shows'>();

function linkedBy(table: Link, { memberId }: Actor): Expression<SqlBool> {
  return sql`exists (select 1 from ${sql.table(table)} where "showId" = shows.id and "memberId" = ${memberId})`;
}

// Each of these four is a condition for a query that reads `shows`.

export function isAssignedTo(actor: Actor): Expression<SqlBool> {
  return eb.and([linkedBy('assignments', actor), eb('shows.orgId', '=', actor.orgId)]);
}

/** A production manager sees all the organisation's shows, and crew those they are assigned to. */
export function isVisibleTo(actor: Actor): Expression<SqlBool> {
  return isManager(actor.role) ? eb('shows.orgId', '=', actor.orgId) : isAssignedTo(actor);
}

/** "My shows", for notifications, the inbox and offline: assigned or followed. */
export function isMine(actor: Actor): Expression<SqlBool> {
  return eb.and([
    isVisibleTo(actor),
    eb.or([linkedBy('assignments', actor), linkedBy('showFollows', actor)]),
  ]);
}

/** Shows the actor may submit hours for: assigned now or before. */
export function isWorkedBy(actor: Actor): Expression<SqlBool> {
  return eb.and([
    eb('shows.orgId', '=', actor.orgId),
    eb.or([linkedBy('assignments', actor), linkedBy('formerAssignments', actor)]),
  ]);
}

/** The show, or a 404 that names `thing` and does not say whether it exists. */
export async function requireShow(
  db: Db,
  actor: Actor,
  where: { id: string } | { threadId: string },
  thing: string = 'show',
): Promise<ShowRow> {
  const show = await db
    .selectFrom('shows')
    .selectAll()
    .where('id' in where ? eb('shows.id', '=', where.id) : eb('shows.threadId', '=', where.threadId))
    .where(isVisibleTo(actor))
    .executeTakeFirst();
  if (!show) throw notFound(thing);
  return show;
}
