import { refuseOverwriting } from '@crew/core/edits';
import { isManager, type Role } from '@crew/core/members/roles';
import { MEMBER_FIELDS, memberSchema, type Member, type MemberPatch } from '@crew/core/members/schemas';
import { forbidden, invalid, notFound } from '@crew/core/refusal';
import { requireManager, type Actor } from '../../access/actor';
import { lockRights } from '../../access/checked-write';
import { readMember } from '../../access/members';
import { publish } from '../../realtime/publish';
import { rooms } from '../../realtime/signals';
import { lockedIn } from '../../store/dialect';
import type { Tx } from '../../store/store';
import { endFeed } from '../calendar-feed/addresses';
import { unassignEverywhere } from '../crew/membership';
import { recountAddressed } from '../talkback/announcements/counts';
import { named } from './names';

type Standing = Pick<Member, 'id' | 'orgId' | 'userId' | 'role' | 'status'>;

/** Makes changes to one roster take turns, so that it never has two owners or none. */
export async function lockRoster(tx: Tx, orgId: string): Promise<void> {
  await tx.db.selectFrom('organisations').select('id').where('id', '=', orgId).$call(lockedIn(tx)).execute();
}

/** Names and departments also show on every show's crew list. */
export function publishRoster(tx: Tx, orgId: string): void {
  publish(tx, [rooms.managers(orgId)], { subject: 'members' });
  publish(tx, [rooms.organisation(orgId)], { subject: 'crew' });
  publish(tx, [rooms.organisation(orgId)], { subject: 'names' });
}

/** Reads both people afresh under the lock, since either role may just have changed. */
async function openRoster(tx: Tx, actor: Actor, id: string): Promise<{ me: Member; member: Member }> {
  await lockRoster(tx, actor.orgId);
  const me = await readMember(tx.db, actor.orgId, actor.memberId);
  requireManager({ ...actor, role: me.role });
  publishRoster(tx, actor.orgId);
  return { me, member: await readMember(tx.db, actor.orgId, id) };
}

/** For someone who is being removed, or made crew. */
async function endManagerRights(tx: Tx, member: Standing): Promise<void> {
  if (!isManager(member.role) || member.status !== 'active') return;
  await tx.db.deleteFrom('showFollows').where('memberId', '=', member.id).execute();
  // They could read every pending code, and any of those would let them back in.
  await tx.db
    .updateTable('members')
    .set({ inviteExpiresAt: tx.now })
    .where('orgId', '=', member.orgId)
    .where('inviteExpiresAt', '>', tx.now)
    .execute();
}

async function changeRole(tx: Tx, member: Member, role: Role): Promise<void> {
  await tx.db.updateTable('members').set({ role }).where('id', '=', member.id).execute();
  if (!isManager(role)) await endManagerRights(tx, member);
  publish(tx, [rooms.member(member.id)], { subject: 'me' });
  // Its sockets are in the rooms of the old role.
  if (isManager(role) !== isManager(member.role)) tx.signal({ type: 'drop', who: rooms.member(member.id) });
}

export async function changeMember(tx: Tx, actor: Actor, id: string, patch: MemberPatch): Promise<Member> {
  const { member } = await openRoster(tx, actor, id);
  refuseOverwriting(MEMBER_FIELDS, memberSchema.parse(member), patch);
  if (patch.displayName !== undefined || patch.phone !== undefined) {
    if (member.status === 'active')
      throw invalid(`${member.displayName} has joined, and sets these in Settings`);
    const { displayName = member.displayName, phone } = patch;
    if (!displayName && !member.email) throw invalid('Name is required');
    const details = { ...named({ displayName, email: member.email }), listedPhone: phone };
    await tx.db.updateTable('members').set(details).where('id', '=', id).execute();
  }
  if (patch.department !== undefined) {
    await tx.db.updateTable('members').set({ department: patch.department }).where('id', '=', id).execute();
    publish(tx, [rooms.member(id)], { subject: 'me' });
    await recountAddressed(tx, actor.orgId);
  }
  if (patch.role && patch.role !== member.role) {
    if (!member.email) throw invalid(`Add an address for ${member.displayName} first`);
    if (member.role === 'owner') throw forbidden("The owner's role changes only by handing over ownership");
    await changeRole(tx, member, patch.role);
  }
  return readMember(tx.db, actor.orgId, id);
}

/** The row stays, so past messages and hours keep their name. Hold the organisation's rights alone. */
export async function endMembership(tx: Tx, member: Standing): Promise<void> {
  await tx.db
    .updateTable('members')
    .set({ status: 'removed', inviteCode: null, inviteExpiresAt: null })
    .where('id', '=', member.id)
    .execute();
  // For their devices that have another organisation open.
  if (member.userId) publish(tx, [rooms.user(member.userId)], { subject: 'me' });
  tx.signal({ type: 'drop', who: rooms.member(member.id) });
  await endFeed(tx, member.id);
  await endManagerRights(tx, member);
  await unassignEverywhere(tx, member);
}

/** Also revokes an invite. */
export async function removeMember(tx: Tx, actor: Actor, id: string): Promise<void> {
  const { member } = await openRoster(tx, actor, id);
  if (member.role === 'owner') throw forbidden('The owner cannot be removed. Hand over ownership first');
  await endMembership(tx, member);
}

/** Ends a membership that someone else may have made with this address, without its holder opening it. */
export async function leaveInherited(tx: Tx, userId: string, orgId: string): Promise<void> {
  await lockRights(tx, orgId);
  const member = await tx.db
    .selectFrom('members')
    .selectAll()
    .where((eb) => eb.and({ orgId, userId, status: 'active', inherited: 1 }))
    .executeTakeFirstOrThrow(() => notFound('organisation'));
  if (member.role === 'owner')
    throw invalid('You own it. Open it, then hand it over in Roster or delete it in Settings');
  await endMembership(tx, member);
  publishRoster(tx, orgId);
}

export async function handOverOwnership(tx: Tx, actor: Actor, id: string): Promise<Member> {
  const { me, member } = await openRoster(tx, actor, id);
  if (me.role !== 'owner') throw forbidden('Only the owner can hand over ownership');
  if (member.status !== 'active' || member.role === 'local')
    throw invalid('They must accept their invite before they can be the owner');
  if (member.id === me.id) throw invalid('You are already the owner');
  await changeRole(tx, me, 'pm');
  await changeRole(tx, member, 'owner');
  return readMember(tx.db, actor.orgId, id);
}
