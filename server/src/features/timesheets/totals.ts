import { isManager } from '@crew/core/members/roles';
import type { Page } from '@crew/core/paging';
import { QUARTERS_PER_HOUR } from '@crew/core/timesheets/hours';
import type { TimeEntryStatus, TimeTotal, TotalsQuery } from '@crew/core/timesheets/schemas';
import { sql, type RawBuilder } from 'kysely';
import type { Actor } from '../../access/actor';
import { paginate } from '../../store/paginate';
import type { Db } from '../../store/store';

/** A row for each person with hours in the period, by name. Crew get only their own. Rejected hours count nowhere. */
export function listTotals(db: Db, actor: Actor, query: TotalsQuery): Promise<Page<TimeTotal>> {
  let entries = db.selectFrom('timeEntries').where('memberId', '=', sql.ref<string>('members.id'));
  if (query.from) entries = entries.where('showDate', '>=', query.from);
  if (query.to) entries = entries.where('showDate', '<=', query.to);

  function hoursThatAre(status: TimeEntryStatus): RawBuilder<number> {
    const quarters = entries
      .where('status', '=', status)
      .select((eb) => eb.fn.sum('quarters').as('quarters'));
    return sql`cast(coalesce(${quarters}, 0) as double precision) / ${QUARTERS_PER_HOUR}`;
  }

  let overlapping = db
    .selectFrom('storedOverlaps')
    .innerJoin('timeEntries as one', 'one.id', 'entryId')
    .innerJoin('timeEntries as other', 'other.id', 'otherId')
    .select((eb) => eb.fn.count('entryId').distinct().as('count'))
    .where('storedOverlaps.memberId', '=', sql.ref<string>('members.id'))
    .where('one.status', '!=', 'rejected')
    .where('other.status', '!=', 'rejected')
    .whereRef('one.start', '<', 'other.end')
    .whereRef('one.end', '>', 'other.start');
  if (query.from) overlapping = overlapping.where('one.showDate', '>=', query.from);
  if (query.to) overlapping = overlapping.where('one.showDate', '<=', query.to);

  const totals = db
    .selectFrom('members')
    .select(['id as memberId', 'displayName as memberName'])
    .select([hoursThatAre('approved').as('approvedHours'), hoursThatAre('pending').as('pendingHours')])
    .select(sql<number>`cast(${overlapping} as integer)`.as('overlappingEntries'))
    .where((eb) => (isManager(actor.role) ? eb('orgId', '=', actor.orgId) : eb('id', '=', actor.memberId)))
    .where(entries.select('status').where('status', '!=', 'rejected').limit(1), 'is not', null);
  return paginate(totals, query, ['sortName', 'id']);
}
