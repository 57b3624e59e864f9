import { randomUUID } from 'node:crypto';
import { changesCall, conflictingParts, followingCallTime } from '@crew/core/crew/calls';
import {
  assignmentSchema,
  CREW_LIMIT,
  type Assignment,
  type AssignmentBatchInput,
  type AssignmentInput,
  type AssignmentPatch,
  type CallInput,
  type NewAssignmentInput,
} from '@crew/core/crew/schemas';
import { listNames, staleEdit } from '@crew/core/edits';
import { isManager } from '@crew/core/members/roles';
import { invalid, notFound } from '@crew/core/refusal';
import { nounOfDay } from '@crew/core/shows/names';
import { itemWithId } from '@crew/core/schedule/items';
import { later } from '@crew/core/time/instants';
import { readMember } from '../../access/members';
import type { LockedShow } from '../../access/show-locks';
import type { ShowRow } from '../../access/shows';
import { publish, publishToShow } from '../../realtime/publish';
import { rooms } from '../../realtime/signals';
import { insertAll } from '../../store/insert-all';
import { createOnce, isRepeat } from '../../store/once';
import type { Tx } from '../../store/store';
import { listAssignments, readAssignment } from '../calls/queries';
import { retimeCalls, tellOfCalls } from '../calls/retime';
import { MAIL_HORIZON_HOURS } from '../notifications/notify';
import type { OpenSchedule } from '../schedule/change';
import { recountAnnouncements } from '../talkback/announcements/counts';
import { lockThread } from '../talkback/thread/locked-thread';

function callTimeOf({ items }: OpenSchedule, { callTime, follows }: CallInput): string | undefined {
  return follows ? followingCallTime(itemWithId(items, follows.itemId), follows.minutesBefore) : callTime;
}

function followColumns({ follows }: CallInput): { followsItemId: string | null; minutesBefore: number } {
  return { followsItemId: follows?.itemId ?? null, minutesBefore: follows?.minutesBefore ?? 0 };
}

/** After these members have come onto a show or left it. */
async function publishCrewChange(tx: Tx, show: ShowRow, memberIds: string[]): Promise<void> {
  await recountAnnouncements(tx, [await lockThread(tx, show.threadId)]);
  await publishToShow(tx, show, ['crew', 'schedule-views']);
  publish(tx, memberIds.map(rooms.member), { subject: 'shows', showId: show.id });
  publish(tx, memberIds.map(rooms.member), { subject: 'inbox' });
  if (show.tourId) publish(tx, memberIds.map(rooms.member), { subject: 'tours' });
}

async function requireRoom({ tx, actor, show }: LockedShow, memberIds: string[]): Promise<void> {
  const members = await tx.db
    .selectFrom('members')
    .select(['id', 'displayName'])
    .where('id', 'in', memberIds)
    .where('orgId', '=', actor.orgId)
    .where('status', '!=', 'removed')
    .execute();
  const names = new Map(members.map((member) => [member.id, member.displayName]));
  const crew = await tx.db
    .selectFrom('assignments')
    .select('memberId')
    .where('showId', '=', show.id)
    .execute();
  const onShow = new Set(crew.map(({ memberId }) => memberId));
  for (const memberId of memberIds) {
    const name = names.get(memberId);
    if (!name) throw notFound('member');
    if (onShow.has(memberId)) throw invalid(`${name} is already on this show`);
    onShow.add(memberId);
  }
  if (onShow.size > CREW_LIMIT)
    throw invalid(`A show can have at most ${CREW_LIMIT.toLocaleString('en-US')} crew`);
}

/** Assigns all of them or none. Invited members can be assigned before they accept. */
export async function assignCrew(
  open: OpenSchedule,
  inputs: (AssignmentInput & { id?: string })[],
): Promise<Assignment[]> {
  if (inputs.length === 0) return [];
  const { tx, show } = open;
  const memberIds = inputs.map((input) => input.memberId);
  await requireRoom(open, memberIds);
  const rows = inputs.map((input) => ({
    id: input.id ?? randomUUID(),
    showId: show.id,
    memberId: input.memberId,
    role: input.role,
    // The schema lets no input through without one or the other.
    callTime: callTimeOf(open, input) as string,
    ...followColumns(input),
  }));
  await insertAll(tx.db, 'assignments', rows).execute();
  await publishCrewChange(tx, show, memberIds);

  const assigned = (await listAssignments(tx.db, show.id)).filter(({ memberId }) =>
    memberIds.includes(memberId),
  );
  // Joining a whole tour would otherwise raise a notification for every date.
  const horizon = later(tx.now, { hours: MAIL_HORIZON_HOURS });
  const soon = assigned.filter(({ callTime }) => callTime >= tx.now && callTime <= horizon);
  const changes = soon.map((call) => ({ call, callTime: call.callTime }));
  await tellOfCalls(open, changes, (time) => `You are on this ${nounOfDay(open.show)}. Your call is ${time}`);
  return assigned;
}

export function assignOne(open: OpenSchedule, input: NewAssignmentInput): Promise<Assignment> {
  return createOnce(open.tx, open.actor, 'assignments', input, {
    create: async (id, call) => (await assignCrew(open, [{ ...call, id }]))[0] as Assignment,
    read: (id) => readAssignment(open.tx.db, open.show.id, id),
  });
}

export async function assignBatch(open: OpenSchedule, batch: AssignmentBatchInput): Promise<Assignment[]> {
  if (!(await isRepeat(open.tx, open.actor, 'assignmentBatch', batch)))
    return assignCrew(open, batch.assignments);
  const named = new Set(batch.assignments.map(({ memberId }) => memberId));
  return (await listAssignments(open.tx.db, open.show.id)).filter(({ memberId }) => named.has(memberId));
}

export async function changeAssignment(
  open: OpenSchedule,
  id: string,
  patch: AssignmentPatch,
): Promise<Assignment> {
  const { tx, show } = open;
  const call = await readAssignment(tx.db, show.id, id);
  const parts = conflictingParts(call, patch);
  if (parts.length > 0)
    throw staleEdit(`${call.displayName}'s ${listNames(parts)}`, assignmentSchema.parse(call));
  const callTime = callTimeOf(open, patch) ?? call.callTime;
  await tx.db
    .updateTable('assignments')
    .set((eb) => ({
      role: patch.role,
      ...(changesCall(patch) && followColumns(patch)),
      version: eb('version', '+', 1),
    }))
    .where('id', '=', id)
    .execute();
  if (callTime === call.callTime) await publishToShow(tx, show, ['crew']);
  else await retimeCalls(open, [{ call, callTime }]);
  return readAssignment(tx.db, show.id, id);
}

/** A crew member loses the show at once, and may still submit its hours. */
export async function unassign(locked: LockedShow, id: string): Promise<void> {
  const { tx, show } = locked;
  const call = await readAssignment(tx.db, show.id, id);
  const { memberId, callTime } = call;
  await tx.db.deleteFrom('assignments').where('id', '=', id).execute();
  await tx.db
    .insertInto('formerAssignments')
    .values({ showId: show.id, memberId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { role } = await readMember(tx.db, show.orgId, memberId);
  if (!isManager(role))
    tx.signal({ type: 'leave', who: rooms.member(memberId), rooms: [rooms.thread(show.threadId)] });
  await publishCrewChange(tx, show, [memberId]);
  if (callTime >= tx.now)
    await tellOfCalls(
      locked,
      [{ call, callTime }],
      () => `You are no longer on this ${nounOfDay(locked.show)}`,
    );
}
