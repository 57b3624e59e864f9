// People who have no address: those who will never sign in, and pass holders.
import type { AddressInput, Invite, ListedInput, Member } from '@crew/core/members/schemas';
import { withoutLocalMark } from '@crew/core/passes/names';
import { invalid, notFound } from '@crew/core/refusal';
import { gone } from '@crew/core/repeats';
import type { Actor } from '../../access/actor';
import { readMember, selectRoster } from '../../access/members';
import type { Context } from '../../context';
import { createOnce } from '../../store/once';
import { requireRoom } from '../../store/record-limits';
import type { Tx } from '../../store/store';
import { addInvite, newCode, refuseTakenAddress, sendInvite } from './invites';
import { named } from './names';
import { changeMember, lockRoster, publishRoster } from './roster';

export async function addListed(tx: Tx, actor: Actor, input: ListedInput): Promise<Member> {
  const { orgId } = actor;
  await lockRoster(tx, orgId);
  return createOnce(tx, actor, 'members', input, {
    async create(id, { displayName, phone, department }) {
      await requireRoom(tx, 'members', actor);
      const details = { ...named({ displayName, email: '' }), listedPhone: phone, department };
      await tx.db
        .insertInto('members')
        .values({ ...details, id, orgId, role: 'crew', status: 'listed' })
        .execute();
      publishRoster(tx, orgId);
      return readMember(tx.db, orgId, id);
    },
    // The row of a removed member stays.
    read: (id) =>
      selectRoster(tx.db, orgId)
        .where('id', '=', id)
        .executeTakeFirstOrThrow(() => gone('person')),
    correct: (id, patch) => changeMember(tx, actor, id, patch),
  });
}

/** The pass goes on working until the invite is accepted. One invite may stand for a hand's several days. */
async function inviteHolder(
  tx: Tx,
  actor: Actor,
  holder: Pick<Member, 'id' | 'displayName'>,
  email: string,
): Promise<string> {
  const earlier = await tx.db
    .selectFrom('passHolders')
    .innerJoin('members', 'members.id', 'passHolders.inviteId')
    .select('email')
    .where('memberId', '=', holder.id)
    .where('status', '!=', 'removed')
    .executeTakeFirst();
  if (earlier && earlier.email !== email)
    throw invalid(`${holder.displayName} has already been invited at ${earlier.email}`);
  const pending = await tx.db
    .selectFrom('members')
    .select('id')
    .where((eb) => eb.and({ orgId: actor.orgId, email, status: 'invited' }))
    .executeTakeFirst();
  const displayName = withoutLocalMark(holder.displayName);
  const inviteId = pending?.id ?? (await addInvite(tx, actor, { email, displayName, role: 'crew' }));
  await tx.db.updateTable('passHolders').set({ inviteId }).where('memberId', '=', holder.id).execute();
  return inviteId;
}

/** Makes an ordinary invite of a listed person or a pass holder, even one whose pass has ended. A repeat mails it again. */
export function addAddress(
  context: Context,
  actor: Actor,
  id: string,
  { email }: AddressInput,
): Promise<Invite> {
  const { orgId } = actor;
  return sendInvite(context, actor, async (tx) => {
    await lockRoster(tx, orgId);
    const person = await tx.db
      .selectFrom('members')
      .selectAll()
      .where((eb) => eb.and({ id, orgId }))
      .where((eb) => eb('status', '!=', 'removed').or('role', '=', 'local'))
      .executeTakeFirstOrThrow(() => notFound('member'));
    if (person.role === 'local') return inviteHolder(tx, actor, person, email);
    if (person.status === 'invited' && person.email === email) return id;
    if (person.status !== 'listed') throw invalid(`${person.displayName} already has an address`);
    await refuseTakenAddress(tx, person, email);
    await tx.db
      .updateTable('members')
      .set({ email, status: 'invited', ...newCode(tx.now) })
      .where('id', '=', id)
      .execute();
    return id;
  });
}
