import { randomUUID } from 'node:crypto';
import { conflict, forbidden, invalid, notFound } from '@crew/core/refusal';
import { findSpanProblem, hoursOf, QUARTERS_PER_HOUR, type WorkedSpan } from '@crew/core/timesheets/hours';
import {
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
import { announce } from '../../realtime/announce';
import { rooms } from '../../realtime/signals';
import { lockedIn } from '../../store/dialect';
import { requireRoom } from '../../store/record-limits';
import type { Tx } from '../../store/store';
import type { Tables } from '../../store/tables';
import { lockShows } from '../shows/lock';
import { findSentEntry, isEntryVisibleTo, readEntry, requireWorkedShow } from './queries';

type StoredEntry = Tables['timeEntries'];

function announceEntries(tx: Tx, { orgId, memberId }: { orgId: string; memberId: string }): void {
  announce(tx, [rooms.managers(orgId), rooms.member(memberId)], { subject: 'time-entries' });
}

function checkedQuarters(span: WorkedSpan): number {
  const problem = findSpanProblem(span);
  if (problem) throw invalid(problem.message);
  return hoursOf(span) * QUARTERS_PER_HOUR;
}

/** Keeps a show from moving while its date is copied. A move locks it before its entries, so this comes first. */
async function holdShow(tx: Tx, { orgId }: Actor, showId: string): Promise<void> {
  await lockShows(tx, sql`id = ${showId} and "orgId" = ${orgId}`);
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

async function lockOwnEntry(tx: Tx, actor: Actor, id: string): Promise<StoredEntry> {
  const entry = await lockEntry(tx, actor, id);
  if (entry.memberId !== actor.memberId)
    throw forbidden('Only the person who worked these hours can change them');
  return entry;
}

async function updateEntry(tx: Tx, entry: StoredEntry, change: Partial<StoredEntry>): Promise<TimeEntry> {
  await tx.db.updateTable('timeEntries').set(change).where('id', '=', entry.id).execute();
  announceEntries(tx, entry);
  return readEntry(tx.db, entry.id);
}

export async function submitEntry(tx: Tx, actor: Actor, input: TimeEntryInput): Promise<TimeEntry> {
  await holdShow(tx, actor, input.showId);
  const { date: showDate } = await requireWorkedShow(tx.db, actor, input.showId);
  const earlier = await findSentEntry(tx.db, actor, input.clientId);
  if (earlier) return earlier;

  const { orgId, memberId } = actor;
  const quarters = checkedQuarters(input);
  await requireRoom(tx, 'timeEntries', { memberId });
  const { id } = await tx.db
    .insertInto('timeEntries')
    .values({
      ...input,
      id: randomUUID(),
      orgId,
      memberId,
      showDate,
      quarters,
      status: 'pending',
      version: 1,
    })
    // Two copies can arrive at once. The second changes nothing and learns the first one's id.
    .onConflict((sent) => sent.columns(['memberId', 'clientId']).doUpdateSet({ memberId }))
    .returning('id')
    .executeTakeFirstOrThrow();
  announceEntries(tx, actor);
  return readEntry(tx.db, id);
}

export async function editEntry(tx: Tx, actor: Actor, id: string, patch: TimeEntryPatch): Promise<TimeEntry> {
  if (patch.showId) await holdShow(tx, actor, patch.showId);
  const entry = await lockOwnEntry(tx, actor, id);
  const { clientId = null, ...values } = patch;
  const unchanged = Object.entries(values).every(
    ([field, value]) => entry[field as keyof typeof values] === value,
  );
  const repeated = clientId !== null && clientId === entry.lastEditId;
  if (unchanged && (repeated || entry.status === 'pending')) return readEntry(tx.db, id);

  if (isLocked(entry)) throw invalid(LOCKED_MESSAGE);
  const show = values.showId ? await requireWorkedShow(tx.db, actor, values.showId) : undefined;
  return updateEntry(tx, entry, {
    ...values,
    showDate: show?.date ?? entry.showDate,
    quarters: checkedQuarters({ ...entry, ...values }),
    status: 'pending',
    reviewerId: null,
    reason: null,
    version: entry.version + 1,
    lastEditId: clientId,
  });
}

export async function deleteEntry(tx: Tx, actor: Actor, id: string): Promise<void> {
  const entry = await lockOwnEntry(tx, actor, id);
  if (isLocked(entry)) throw invalid(LOCKED_MESSAGE);
  await tx.db.deleteFrom('timeEntries').where('id', '=', id).execute();
  announceEntries(tx, entry);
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
