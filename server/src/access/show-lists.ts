import { isManager } from '@crew/core/members/roles';
import { sql, type Expression, type SqlBool } from 'kysely';
import { checkedAfter, isOneOf } from '../store/plans';
import type { Db } from '../store/store';
import type { Viewer } from './actor';
import { isAssignedTo, isMine, isVisibleTo, isWorkedBy, type Link } from './shows';

// A member's few shows are quickest to look up and sort. Many are quickest to meet while walking the
// organisation's in order.
const FEW_SHOWS = 150;

type ShowList = 'assigned' | 'visible' | 'mine' | 'worked';

/** Each list's rule, and the tables that between them name every show that passes it for crew. */
const LISTS: Record<ShowList, { rule: (viewer: Viewer) => Expression<SqlBool>; links: Link[] }> = {
  assigned: { rule: isAssignedTo, links: ['assignments'] },
  visible: { rule: isVisibleTo, links: ['assignments'] },
  mine: { rule: isMine, links: ['assignments', 'showFollows'] },
  worked: { rule: isWorkedBy, links: ['assignments', 'formerAssignments'] },
};

/** A query for the ids of the shows that could be in the list, unless they are many. It checks no access. */
export async function fewShowIds(
  db: Db,
  viewer: Viewer,
  list: ShowList,
): Promise<Expression<{ showId: string }> | undefined> {
  if (list === 'visible' && isManager(viewer.role)) return undefined;
  const linked = LISTS[list].links
    .map((table) => db.selectFrom(table).select('showId').where('memberId', '=', viewer.memberId))
    .reduce((all, more) => all.unionAll(more));
  return (await linked.limit(1).offset(FEW_SHOWS).executeTakeFirst()) ? undefined : linked;
}

/** The list's rule as a condition on `shows`, for a query that reads many. It starts from the smaller side. */
export async function isListed(db: Db, viewer: Viewer, list: ShowList): Promise<Expression<SqlBool>> {
  const rule = LISTS[list].rule(viewer);
  const few = await fewShowIds(db, viewer, list);
  return few ? sql`${isOneOf(db, 'shows.id', few)} and ${checkedAfter(rule)}` : rule;
}
