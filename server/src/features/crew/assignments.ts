import { randomUUID } from 'node:crypto';
import { changesCall, conflictingParts, followingCallTime } from '@crew/core/crew/calls';
import { tourCallPlacer } from '@crew/core/crew/retied';
import {
  assignmentSchema,
  CREW_LIMIT,
  type Assignment,
  type AssignmentBatchInput,
  type AssignmentPatch,
  type CallInput,
  type NewAssignmentInput,
  type TourCall,
} from '@crew/core/crew/schemas';
import { staleEdit } from '@crew/core/edits';
import { listNames } from '@crew/core/list-names';
import { isManager } from '@crew/core/members/roles';
import { callFinder } from '@crew/core/party/rules';
import { invalid, notFound } from '@crew/core/refusal';
import { nounOfDay } from '@crew/core/shows/names';
import { itemWithId } from '@crew/core/schedule/items';
import { readMember } from '../../access/members';
import type { LockedShow } from '../../access/show-locks';
import type { ShowRow } from '../../access/shows';
import { publish, publishToShow } from '../../realtime/publish';
import { rooms } from '../../realtime/signals';
import { insertAll } from '../../store/insert-all';
import { createOnce, isRepeat } from '../../store/once';
import type { Tx } from '../../store/store';
import { listAssignments, readAssignment } from '../calls/queries';
import { isSoon, retimeCalls, tellOfCalls } from '../calls/retime';
import type { OpenSchedule } from '../schedule/change';
import { recountAnnouncements } from '../talkback/announcements/counts';
import { lockThread } from '../talkback/thread/locked-thread';
import { noteFormerShows } from './former';
import { listCallRules, listParty } from './party-queries';

type WantedCall = CallInput & { tourCall?: TourCall };
type NewCall = WantedCall & { id?: string; memberId: string; role: string };

interface CallColumns {
  callTime: string | null;
  followsItemId: string | null;
  minutesBefore: number;
  tourCallLabel: string | null;
}

export function tourCallColumns({
  label,
  minutesBefore,
}: TourCall): Pick<CallColumns, 'minutesBefore' | 'tourCallLabel'> {
  return { tourCallLabel: label ?? '', minutesBefore };
}

function columnsOn({ items }: OpenSchedule): (call: WantedCall) => CallColumns {
  const place = tourCallPlacer(items);
  return ({ callTime, follows, tourCall }) => {
    if (tourCall) {
      const tie = place(tourCall);
      return {
        callTime: tie.callTime,
        followsItemId: tie.follows?.itemId ?? null,
        ...tourCallColumns(tourCall),
      };
    }
    return {
      callTime: follows
        ? followingCallTime(itemWithId(items, follows.itemId), follows.minutesBefore)
        : (callTime ?? null),
      followsItemId: follows?.itemId ?? null,
      minutesBefore: follows?.minutesBefore ?? 0,
      tourCallLabel: null,
    };
  };
}

/** After these members have come onto a show or left it. */
async function publishCrewChange(tx: Tx, show: ShowRow, memberIds: string[]): Promise<void> {
  await recountAnnouncements(tx, [await lockThread(tx, show.threadId)]);
  await publishToShow(tx, show, ['crew', 'schedule-views']);
  publish(tx, memberIds.map(rooms.member), { subject: 'shows', showId: show.id });
  publish(tx, memberIds.map(rooms.member), { subject: 'inbox' });
  if (show.tourId) publish(tx, memberIds.map(rooms.member), { subject: 'tours' });
}

async function requireAssignable({ tx, actor, show }: LockedShow, memberIds: string[]): Promise<void> {
  const members = await tx.db
    .selectFrom('members')
    .select(['id', 'displayName'])
    .where('id', 'in', memberIds)
    .where('orgId', '=', actor.orgId)
    .where('status', '!=', 'removed')
    // A day pass is for its own day alone.
    .where((eb) =>
      eb('role', '!=', 'local').or(
        'id',
        'in',
        eb.selectFrom('passHolders').select('memberId').where('showId', '=', show.id),
      ),
    )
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
export async function assignCrew(open: OpenSchedule, inputs: NewCall[]): Promise<Assignment[]> {
  if (inputs.length === 0) return [];
  const { tx, show } = open;
  const memberIds = inputs.map((input) => input.memberId);
  await requireAssignable(open, memberIds);
  const partyRoles = new Map(
    (await listParty(tx.db, show.tourId)).map(({ memberId, role }) => [memberId, role]),
  );
  const columnsOf = columnsOn(open);
  const rows = inputs.map((input) => ({
    id: input.id ?? randomUUID(),
    showId: show.id,
    memberId: input.memberId,
    role: input.role,
    partyRole: partyRoles.get(input.memberId) ?? null,
    ...columnsOf(input),
  }));
  await insertAll(tx.db, 'assignments', rows).execute();
  await publishCrewChange(tx, show, memberIds);

  const assigned = await listAssignments(tx.db, show.id, memberIds);
  const soon = assigned.filter(({ callTime }) => isSoon(tx, callTime));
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

/** The call that a patch asks for, if it asks for one. An empty call has no time to be left at. */
async function wantedCall(
  { tx, show }: LockedShow,
  call: Assignment,
  patch: AssignmentPatch,
): Promise<WantedCall | undefined> {
  if (patch.useTourCall) {
    if (!call.party || !show.tourId) throw invalid(`${call.displayName} is not in the tour's party`);
    return { tourCall: callFinder(await listCallRules(tx.db, show.tourId))(call) };
  }
  const { follows, callTime = call.callTime ?? undefined } = patch;
  return changesCall(patch) && (follows || callTime) ? { follows, callTime } : undefined;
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
  const wanted = await wantedCall(open, call, patch);
  const { callTime, ...tie } = wanted ? columnsOn(open)(wanted) : { callTime: call.callTime };
  await tx.db
    .updateTable('assignments')
    .set((eb) => ({
      role: patch.role,
      ...tie,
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
  await noteFormerShows(tx, memberId, [show.id]);
  const { role } = await readMember(tx.db, show.orgId, memberId);
  if (!isManager(role)) {
    tx.signal({ type: 'leave', who: rooms.member(memberId), rooms: [rooms.thread(show.threadId)] });
    publish(tx, [rooms.member(memberId)], { subject: 'removal', showId: show.id });
  }
  await publishCrewChange(tx, show, [memberId]);
  if (callTime ? callTime >= tx.now : isSoon(tx, show.overAt))
    await tellOfCalls(
      locked,
      [{ call, callTime }],
      () => `You are no longer on this ${nounOfDay(locked.show)}`,
    );
}

/** A production manager's own choice, which the party does not undo. */
export async function takeOffDay(locked: LockedShow, id: string): Promise<void> {
  const { tx, show } = locked;
  const { memberId } = await readAssignment(tx.db, show.id, id);
  await unassign(locked, id);
  if (!(await listParty(tx.db, show.tourId)).some((person) => person.memberId === memberId)) return;
  await tx.db
    .insertInto('partyAbsences')
    .values({ showId: show.id, memberId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
