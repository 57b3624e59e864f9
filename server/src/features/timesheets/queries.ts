import { groupedBy } from '@crew/core/grouped-by';
import { isManager } from '@crew/core/members/roles';
import type { Page, PageQuery } from '@crew/core/paging';
import { invalid, notFound } from '@crew/core/refusal';
import { nounOfDay, workplaceOf } from '@crew/core/shows/names';
import { addDays } from '@crew/core/time/dates';
import { QUARTERS_PER_HOUR } from '@crew/core/timesheets/hours';
import type {
  Overlap,
  TimeEntry,
  TimeEntryQuery,
  WorkedDay,
  WorkedShow,
} from '@crew/core/timesheets/schemas';
import type { LoggedEntry } from '@crew/core/timesheets/sheet';
import type { DateRange } from '@crew/core/timesheets/sheet-schemas';
import { expressionBuilder, sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Actor } from '../../access/actor';
import { dayLabel } from '../../access/day-labels';
import { isListed } from '../../access/show-lists';
import { isWorkedBy } from '../../access/shows';
import { paginate } from '../../store/paginate';
import type { Db } from '../../store/store';
import type { Tables } from '../../store/tables';
import { findOverlaps, overlapsAmong } from './overlaps';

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
    .select('members.displayName as memberName')
    .select((eb) =>
      eb
        .selectFrom('members as writer')
        .select('writer.displayName')
        .whereRef('writer.id', '=', 'enteredById')
        .as('enteredByName'),
    );
}

function withHours<Row extends EntryRow>(rows: Row[], overlaps: Map<string, Overlap>): (Row & TimeEntry)[] {
  return rows.map((row) => ({
    ...row,
    hours: row.quarters / QUARTERS_PER_HOUR,
    overlap: overlaps.get(row.id) ?? null,
  }));
}

async function entriesOf(db: Db, rows: EntryRow[]): Promise<TimeEntry[]> {
  return withHours(rows, await findOverlaps(db, rows));
}

/** Each of these people's entries in the range. It checks no access. */
export async function listLogged(
  db: Db,
  memberIds: string[],
  { from, to }: DateRange,
): Promise<Map<string, LoggedEntry[]>> {
  const rows = await selectEntries(db)
    .innerJoin('shows', 'shows.id', 'timeEntries.showId')
    .select('shows.kind')
    .where('memberId', 'in', memberIds)
    // An entry of the day before or after may overlap one in the range.
    .where('showDate', '>=', addDays(from, -1))
    .where('showDate', '<=', addDays(to, 1))
    .orderBy('showDate')
    .orderBy('timeEntries.id')
    .execute();
  const inRange = rows.filter(({ showDate }) => showDate >= from && showDate <= to);
  return groupedBy(withHours(inRange, overlapsAmong(inRange, rows)), ({ memberId }) => memberId);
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

export async function requireWorkedShow(
  db: Db,
  actor: Actor,
  memberId: string,
  showId: string,
): Promise<WorkedDay> {
  const show = await db
    .selectFrom('shows')
    .select(['shows.date as showDate', 'shows.timezone', ...dayLabel])
    .select(sql<SqlBool>`${isWorkedBy({ ...actor, memberId })}`.as('worked'))
    .where('shows.id', '=', showId)
    .where('shows.orgId', '=', actor.orgId)
    .executeTakeFirst();
  if (show?.worked) return { showDate: show.showDate, timezone: show.timezone, venueName: workplaceOf(show) };
  const whom = memberId === actor.memberId ? 'yourself' : 'them';
  // A production manager can see the show, so "not found" would only puzzle them.
  throw show && isManager(actor.role)
    ? invalid(`Assign ${whom} to this ${nounOfDay(show)} before logging hours for it`)
    : notFound('show');
}
