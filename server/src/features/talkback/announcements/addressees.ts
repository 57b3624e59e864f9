import { fold } from '@crew/core/fold';
import { invalid } from '@crew/core/refusal';
import type { CrewPerson } from '@crew/core/schedule/audience';
import type { Addressees } from '@crew/core/talkback/checks';
import { isAddressed } from '@crew/core/talkback/rules';
import type { SelectQueryBuilder } from 'kysely';
import { selectThreadMembers } from '../../../access/threads';
import type { Db } from '../../../store/store';
import type { Tables } from '../../../store/tables';
import type { LockedThread } from '../thread/locked-thread';

/** Whom an announcement to everyone is for: the active members who confirm now. */
export function activeConfirmers(db: Db, threadId: string): SelectQueryBuilder<Tables, 'members', object> {
  return db
    .selectFrom('members')
    .where('members.id', 'in', selectThreadMembers(threadId, 'confirmers'))
    .where('members.status', '=', 'active');
}

export function listConfirmers(db: Db, threadId: string): Promise<CrewPerson[]> {
  return activeConfirmers(db, threadId).select(['members.id as memberId', 'members.department']).execute();
}

export function readCrewPerson(db: Db, memberId: string): Promise<CrewPerson> {
  const member = db.selectFrom('members').where('id', '=', memberId);
  return member.select(['id as memberId', 'department']).executeTakeFirstOrThrow();
}

export function addressedAmong(people: CrewPerson[], to: Addressees | undefined): string[] {
  return people.filter((person) => isAddressed(to, person)).map(({ memberId }) => memberId);
}

export async function listAddressed(db: Db, threadId: string, to: Addressees | undefined): Promise<string[]> {
  return addressedAmong(await listConfirmers(db, threadId), to);
}

/** A slip in a name must not leave someone silently unasked. A department may still be waiting for its crew. */
export async function requireKnownAddressees(
  db: Db,
  { audience }: LockedThread,
  to: Addressees,
): Promise<void> {
  if (to.memberIds.some((memberId) => !audience.confirmerIds.includes(memberId))) {
    throw invalid('One of the people that it is addressed to is not on this crew');
  }
  const inUse = await db
    .selectFrom('members')
    .select('department')
    .distinct()
    .where('orgId', '=', audience.orgId)
    .execute();
  const known = new Set(inUse.map(({ department }) => fold(department ?? '')));
  const unknown = to.departments.find((name) => !known.has(fold(name)));
  if (unknown) throw invalid(`Nobody is in a department named ${unknown}`);
}
