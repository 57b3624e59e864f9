import { notFound, Refusal } from '@crew/core/refusal';
import {
  APPROVAL_LIMIT,
  type ApprovalInput,
  type ApprovalQuery,
  type ApprovalSummary,
} from '@crew/core/timesheets/sheet-schemas';
import type { Actor } from '../../access/actor';
import { publish } from '../../realtime/publish';
import { rooms } from '../../realtime/signals';
import { lockedIn } from '../../store/dialect';
import type { Db, Tx } from '../../store/store';
import { readLines } from './sheet';

export async function summarise(
  db: Db,
  actor: Actor,
  query: ApprovalQuery,
  now: Date,
): Promise<ApprovalSummary> {
  const pending = (await readLines(db, actor, query, now))
    .flatMap(({ entries }) => entries.filter(({ status }) => status === 'pending'))
    // Those with remarks may stay pending, and must not keep the rest out of the next summary.
    .sort((one, other) => Number(one.remarks.length > 0) - Number(other.remarks.length > 0));
  return { entries: pending.slice(0, APPROVAL_LIMIT), more: Math.max(0, pending.length - APPROVAL_LIMIT) };
}

/** All of them at the versions given, or none. One that is already approved at that version is no obstacle. */
export async function approveEntries(tx: Tx, actor: Actor, { entries }: ApprovalInput): Promise<void> {
  const ids = entries.map(({ id }) => id);
  const rows = await tx.db
    .selectFrom('timeEntries')
    .select(['id', 'orgId', 'memberId', 'status', 'version'])
    .where('id', 'in', ids)
    .orderBy('id')
    .$call(lockedIn(tx))
    .execute();
  const stored = new Map(rows.filter(({ orgId }) => orgId === actor.orgId).map((row) => [row.id, row]));
  if (stored.size === 0) throw notFound('time entry');
  for (const { id, version } of entries) {
    const entry = stored.get(id);
    if (entry?.version !== version || entry.status === 'rejected')
      throw new Refusal(
        409,
        'Some of these entries changed after the summary was made, so none was approved.',
      );
  }
  const approved = await tx.db
    .updateTable('timeEntries')
    .set({ status: 'approved', reason: null, reviewerId: actor.memberId })
    .where('id', 'in', ids)
    .where('status', '=', 'pending')
    .returning('memberId')
    .execute();
  const owners = new Set(approved.map(({ memberId }) => rooms.member(memberId)));
  publish(tx, [rooms.managers(actor.orgId), ...owners], { subject: 'time-entries' });
}
