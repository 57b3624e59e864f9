import { isManager } from '@crew/core/members/roles';
import type { Page, PageQuery } from '@crew/core/paging';
import { invalid, notFound } from '@crew/core/refusal';
import { nounOfDay, workplaceOf } from '@crew/core/shows/names';
import { QUARTERS_PER_HOUR } from '@crew/core/timesheets/hours';
import type { TimeEntry, TimeEntryQuery, WorkedDay, WorkedShow } from '@crew/core/timesheets/schemas';
import { expressionBuilder, sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Actor } from '../../access/actor';
import { dayLabel } from '../../access/day-labels';
import { isListed } from '../../access/show-lists';
import { isWorkedBy } from '../../access/shows';
import { paginate } from '../../store/paginate';
import type { Db } from '../../store/store';
import type { Tables } from '../../store/tables';
import { findOverlaps } from './overlaps';

type EntryTables = 'timeEntries' | 'members';
type EntryRow = Omit<TimeEntry, 'hours' | 'overlap'> & { quarters: number };

const eb = expressionBuilder<Tables, 'timeEntries'>();

const isOwnedBy = (actor: Actor): Expression<SqlBool> => eb('timeEntries.memberId', '=', actor.memberId);

/** A production manager sees the organisation's entries. Crew see their own, also on shows they have left. */
export function isEntryVisibleTo(actor: Actor): Expression<SqlBool> {
  return isManager(actor.role) ? eb('timeEntries.orgId', '=', actor.orgId) : isOwnedBy(actor);
}

function selectEntries(db: Db): SelectQueryBuilder<Tables, EntryTables, EntryRow> {
  return db
    .selectFrom('timeEntries')
    .innerJoin('members', 'members.id', 'timeEntries.memberId')
    .selectAll('timeEntries')
    .select('members.displayName as memberName');
}

async function entriesOf(db: Db, rows: EntryRow[]): Promise<TimeEntry[]> {
  const overlaps = await findOverlaps(db, rows);
  return rows.map((row) => ({
    ...row,
    hours: row.quarters / QUARTERS_PER_HOUR,
    overlap: overlaps.get(row.id) ?? null,
  }));
}

export async function readEntry(db: Db, id: string): Promise<TimeEntry> {
  const row = await selectEntries(db).where('timeEntries.id', '=', id).executeTakeFirstOrThrow();
  return (await entriesOf(db, [row]))[0] as TimeEntry;
}

export async function listEntries(db: Db, actor: Actor, query: TimeEntryQuery): Promise<Page<TimeEntry>> {
  let entries = selectEntries(db).where(query.mine ? isOwnedBy(actor) : isEntryVisibleTo(actor));
  if (query.status) entries = entries.where('timeEntries.status', '=', query.status);
  if (query.showId) entries = entries.where('timeEntries.showId', '=', query.showId);
  const page = await paginate(entries, query, ['timeEntries.start', 'timeEntries.id'], 'desc');
  return { ...page, items: await entriesOf(db, page.items) };
}

/** Latest first. */
export async function listWorkedShows(db: Db, actor: Actor, query: PageQuery): Promise<Page<WorkedShow>> {
  const shows = db
    .selectFrom('shows')
    .leftJoin('assignments', (join) =>
      join.onRef('assignments.showId', '=', 'shows.id').on('assignments.memberId', '=', actor.memberId),
    )
    .select(['shows.id', 'shows.date', 'shows.timezone', ...dayLabel])
    .select('assignments.callTime as myCallTime')
    .where(await isListed(db, actor, 'worked'));
  const page = await paginate(shows, query, ['shows.date', 'shows.id'], 'desc');
  return { ...page, items: page.items.map((day) => ({ ...day, venueName: workplaceOf(day) })) };
}

export async function requireWorkedShow(db: Db, actor: Actor, showId: string): Promise<WorkedDay> {
  const show = await db
    .selectFrom('shows')
    .select(['shows.date as showDate', 'shows.timezone', ...dayLabel])
    .select(sql<SqlBool>`${isWorkedBy(actor)}`.as('worked'))
    .where('shows.id', '=', showId)
    .where('shows.orgId', '=', actor.orgId)
    .executeTakeFirst();
  if (show?.worked) return { showDate: show.showDate, timezone: show.timezone, venueName: workplaceOf(show) };
  // A production manager can see the show, so "not found" would only puzzle them.
  throw show && isManager(actor.role)
    ? invalid(`Assign yourself to this ${nounOfDay(show)} before logging hours for it`)
    : notFound('show');
}
