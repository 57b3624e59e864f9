import { contestedFields, differingFields, fieldsOf, pick } from '@crew/core/edits';
import { listNames } from '@crew/core/list-names';
import { isManager } from '@crew/core/members/roles';
import { conflict, forbidden, invalid, notFound } from '@crew/core/refusal';
import { startsOn } from '@crew/core/timesheets/day';
import { findSpanProblem, hoursOf, QUARTERS_PER_HOUR, type WorkedSpan } from '@crew/core/timesheets/hours';
import {
  ENTRY_FIELDS,
  isLocked,
  LOCKED_MESSAGE,
  timeEntrySchema,
  type ReviewInput,
  type TimeEntry,
  type TimeEntryInput,
  type TimeEntryPatch,
} from '@crew/core/timesheets/schemas';
import { sql } from 'kysely';
import type { Actor } from '../../access/actor';
import { lockShows } from '../../access/show-locks';
import { publish } from '../../realtime/publish';
import { rooms } from '../../realtime/signals';
import { lockedIn } from '../../store/dialect';
import { createOnce, isRepeat } from '../../store/once';
import { requireRoom } from '../../store/record-limits';
import { lockRecord } from '../../store/lock-record';
import type { Tx } from '../../store/store';
import type { Tables } from '../../store/tables';
import { refuseOverlap } from './overlaps';
import { isEntryVisibleTo, readEntry, requireWorkedShow } from './queries';
import { dayWorked } from './worked-day';

type StoredEntry = Tables['timeEntries'];

function publishEntries(tx: Tx, { orgId, memberId }: { orgId: string; memberId: string }): void {
  publish(tx, [rooms.managers(orgId), rooms.member(memberId)], { subject: 'time-entries' });
}

function checkedQuarters(span: WorkedSpan): number {
  const problem = findSpanProblem(span);
  if (problem) throw invalid(problem.message);
  return hoursOf(span) * QUARTERS_PER_HOUR;
}

/**
 * One person's entries are written in turn, so that two cannot both pass the check for overlaps. The show is held
 * too, so that it neither moves nor goes while its day is copied.
 */
async function takeTurn(
  tx: Tx,
  { orgId }: Actor,
  memberId: string,
  showId: string | undefined,
): Promise<void> {
  await lockRecord(tx, 'members', orgId, memberId);
  if (showId) await lockShows(tx, sql`id = ${showId} and "orgId" = ${orgId}`);
}

/** Holds the row, so that an edit and a review of it happen one after the other. */
async function lockEntry(tx: Tx, actor: Actor, id: string): Promise<StoredEntry> {
  const entry = await tx.db
    .selectFrom('timeEntries')
    .selectAll()
    .where('id', '=', id)
    .where(isEntryVisibleTo(actor))
    .$call(lockedIn(tx))
    .executeTakeFirst();
  if (!entry) throw notFound('time entry');
  return entry;
}

/** A manager can change what a manager entered, since its owner may never sign in. */
async function lockToChange(tx: Tx, actor: Actor, id: string): Promise<StoredEntry> {
  const entry = await lockEntry(tx, actor, id);
  if (entry.memberId !== actor.memberId && !entry.enteredById)
    throw forbidden('Only the person who worked these hours can change them');
  return entry;
}

const enteredById = (actor: Actor, memberId: string): string | null =>
  memberId === actor.memberId ? null : actor.memberId;

async function updateEntry(tx: Tx, entry: StoredEntry, change: Partial<StoredEntry>): Promise<TimeEntry> {
  await tx.db.updateTable('timeEntries').set(change).where('id', '=', entry.id).execute();
  publishEntries(tx, entry);
  return readEntry(tx.db, entry.id);
}

export async function submitEntry(tx: Tx, actor: Actor, input: TimeEntryInput): Promise<TimeEntry> {
  const { showId, clientId, workedOn, memberId = actor.memberId } = input;
  if (memberId !== actor.memberId && !isManager(actor.role))
    throw forbidden('Only a production manager can enter hours for someone else');
  await takeTurn(tx, actor, memberId, showId);
  const show = await requireWorkedShow(tx.db, actor, memberId, showId);
  return createOnce(tx, actor, 'timeEntries', input, {
    async create(id) {
      const entry = {
        ...pick(input, fieldsOf(ENTRY_FIELDS)),
        ...(await dayWorked(tx.db, showId, show, workedOn)),
        id,
        // A client id is unique only to its author, and this column to the person who worked.
        clientId: memberId === actor.memberId ? clientId : id,
        orgId: actor.orgId,
        memberId,
        enteredById: enteredById(actor, memberId),
        quarters: checkedQuarters(input),
        status: 'pending',
        version: 1,
      } as const;
      await requireRoom(tx, 'timeEntries', entry);
      await refuseOverlap(tx.db, entry, actor.memberId);
      await tx.db.insertInto('timeEntries').values(entry).execute();
      publishEntries(tx, entry);
      return readEntry(tx.db, id);
    },
    read: (id) => readEntry(tx.db, id),
    correct: (id, patch) => editEntry(tx, actor, id, { ...patch, workedOn }),
  });
}

async function refuseStaleEdit(tx: Tx, entry: StoredEntry, patch: TimeEntryPatch): Promise<void> {
  const contested = contestedFields(fieldsOf(ENTRY_FIELDS), entry, patch, patch.basedOn);
  if (contested.length === 0) return;
  const what = listNames(contested.map((field) => ENTRY_FIELDS[field]));
  const current = timeEntrySchema.parse(await readEntry(tx.db, entry.id));
  throw conflict(`The ${what} of this entry changed after you opened it`, current);
}

export async function editEntry(tx: Tx, actor: Actor, id: string, patch: TimeEntryPatch): Promise<TimeEntry> {
  const { memberId } = await tx.db
    .selectFrom('timeEntries')
    .select('memberId')
    .where('id', '=', id)
    .where(isEntryVisibleTo(actor))
    .executeTakeFirstOrThrow(() => notFound('time entry'));
  await takeTurn(tx, actor, memberId, patch.showId);
  const entry = await lockToChange(tx, actor, id);
  const edited = differingFields(fieldsOf(ENTRY_FIELDS), entry, patch);
  const repeated = await isRepeat(tx, actor, 'timeEntryEdit', patch);
  if (repeated || (edited.length === 0 && entry.status === 'pending')) return readEntry(tx.db, id);

  if (isLocked(entry)) throw invalid(LOCKED_MESSAGE);
  await refuseStaleEdit(tx, entry, patch);
  const values = pick(patch, edited);
  const after = { ...entry, ...values, status: 'pending' } as StoredEntry;
  const leavesDay = edited.includes('showId') || (edited.includes('start') && !startsOn(after.start, entry));
  const day =
    leavesDay &&
    (await dayWorked(
      tx.db,
      after.showId,
      await requireWorkedShow(tx.db, actor, memberId, after.showId),
      patch.workedOn,
    ));
  const quarters = checkedQuarters(after);
  // An overlap that is already stored does not stand in the way of correcting a note or a break.
  if (entry.status === 'rejected' || edited.includes('start') || edited.includes('end'))
    await refuseOverlap(tx.db, after, actor.memberId);
  return updateEntry(tx, entry, {
    ...values,
    ...day,
    quarters,
    status: 'pending',
    enteredById: enteredById(actor, memberId),
    reviewerId: null,
    reason: null,
    version: entry.version + 1,
  });
}

export async function deleteEntry(tx: Tx, actor: Actor, id: string): Promise<void> {
  const entry = await lockToChange(tx, actor, id);
  if (isLocked(entry)) throw invalid(LOCKED_MESSAGE);
  await tx.db.deleteFrom('timeEntries').where('id', '=', id).execute();
  publishEntries(tx, entry);
}

export async function reviewEntry(tx: Tx, actor: Actor, id: string, review: ReviewInput): Promise<TimeEntry> {
  const entry = await lockEntry(tx, actor, id);
  const { status, reason = null, version = entry.version } = review;
  if (version !== entry.version) {
    const current = timeEntrySchema.parse(await readEntry(tx.db, id));
    throw conflict('This entry was edited after you opened it. Check the new hours first.', current);
  }
  if (entry.status === status) return readEntry(tx.db, id);
  if (isLocked(entry)) throw invalid(LOCKED_MESSAGE);
  if (entry.status === 'rejected')
    throw invalid('This entry was rejected. It can be approved once it is sent again.');
  return updateEntry(tx, entry, { status, reason, reviewerId: actor.memberId });
}
