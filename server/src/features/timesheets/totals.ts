import { isManager } from '@crew/core/members/roles';
import type { Page } from '@crew/core/paging';
import { QUARTERS_PER_HOUR } from '@crew/core/timesheets/hours';
import type { TimeEntryStatus, TimeTotal, TotalsQuery } from '@crew/core/timesheets/schemas';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Actor } from '../../access/actor';
import { paginate } from '../../store/paginate';
import { checkedAfter, isOneOf } from '../../store/plans';
import type { Db } from '../../store/store';
import type { Tables } from '../../store/tables';

type Entries = SelectQueryBuilder<Tables, 'timeEntries', { memberId: string }>;

const hasPeriod = ({ from, to }: TotalsQuery): boolean => Boolean(from ?? to);

/** Rejected hours count nowhere. */
function selectCounted(db: Db, { orgId }: Actor, query: TotalsQuery): Entries {
  const entries = db
    .selectFrom('timeEntries')
    .select('memberId')
    .where('timeEntries.status', '!=', 'rejected');
  let shows = db.selectFrom('shows').select('shows.id').where('shows.orgId', '=', orgId);
  if (query.from) shows = shows.where('shows.date', '>=', query.from);
  if (query.to) shows = shows.where('shows.date', '<=', query.to);
  return hasPeriod(query) ? entries.where(isOneOf(db, 'showId', shows)) : entries;
}

/** A period's people are found from its shows. Over all time nearly everyone has hours, so the roster leads. */
function listPeople(
  db: Db,
  actor: Actor,
  query: TotalsQuery,
): Promise<Page<Pick<TimeTotal, 'memberId' | 'memberName'>>> {
  const entries = selectCounted(db, actor, query);
  const members = db
    .selectFrom('members')
    .select(['members.id as memberId', 'displayName as memberName'])
    .where((eb) => {
      const visible = isManager(actor.role) ? eb('orgId', '=', actor.orgId) : eb('id', '=', actor.memberId);
      const anyEntry = entries.where('memberId', '=', sql.ref<string>('members.id')).limit(1);
      return hasPeriod(query)
        ? eb.and([eb('id', 'in', entries), checkedAfter(visible)])
        : visible.and(anyEntry, 'is not', null);
    });
  return paginate(members, query, ['sortName', 'members.id']);
}

function quartersThatAre(status: TimeEntryStatus): RawBuilder<number> {
  return sql`sum(case when status = ${status} then quarters else 0 end)`;
}

/** A row for each person with hours in the period, by name. Crew get only their own. */
export async function listTotals(db: Db, actor: Actor, query: TotalsQuery): Promise<Page<TimeTotal>> {
  const page = await listPeople(db, actor, query);
  const ids = page.items.map(({ memberId }) => memberId);
  if (ids.length === 0) return { items: [], nextCursor: null };
  const sums = await selectCounted(db, actor, query)
    .select([quartersThatAre('approved').as('approved'), quartersThatAre('pending').as('pending')])
    .where((eb) => (hasPeriod(query) ? checkedAfter(eb('memberId', 'in', ids)) : eb('memberId', 'in', ids)))
    .groupBy('memberId')
    .execute();
  const sumsByMember = new Map(sums.map((sum) => [sum.memberId, sum]));
  const items = page.items.map((person) => {
    const { approved = 0, pending = 0 } = sumsByMember.get(person.memberId) ?? {};
    return {
      ...person,
      approvedHours: approved / QUARTERS_PER_HOUR,
      pendingHours: pending / QUARTERS_PER_HOUR,
    };
  });
  return { ...page, items };
}
