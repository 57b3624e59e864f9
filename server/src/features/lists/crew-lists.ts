import type { OnRoster } from '@crew/core/crew-lists/check';
import type { CrewImportInput, CrewImportResult, ListedPersonInput } from '@crew/core/crew-lists/schemas';
import type { MemberPatch } from '@crew/core/members/schemas';
import { PLAIN_ROLE } from '@crew/core/party/rules';
import { PARTY_LIMIT, type Traveller } from '@crew/core/party/schemas';
import { invalid } from '@crew/core/refusal';
import type { Actor } from '../../access/actor';
import { checkedWrite, rightsWrite } from '../../access/checked-write';
import { phoneColumn } from '../../access/members';
import type { Context } from '../../context';
import { inTurns } from '../../in-turns';
import { isRepeat, wasSaved } from '../../store/once';
import type { Db } from '../../store/store';
import { listParty } from '../crew/party-queries';
import { addInvite, sendInvites } from '../members/invites';
import { hasName } from '../members/names';
import { changeMember, lockRoster } from '../members/roster';
import { followDepartment, setParty } from '../party/service';
import { readTour } from '../tours/queries';

/** All of it, or those with these addresses. */
export function readRoster(db: Db, orgId: string, addresses?: string[]): Promise<OnRoster[]> {
  const roster = db
    .selectFrom('members')
    .select(['id', 'displayName', 'email', 'department', 'status', phoneColumn])
    .where('orgId', '=', orgId)
    .where('role', '!=', 'local')
    .where('status', '!=', 'removed');
  return (addresses ? roster.where('email', 'in', ['', ...addresses]) : roster).execute();
}

function blanksFilled(member: OnRoster, { displayName, phone, department }: ListedPersonInput): MemberPatch {
  const isInvite = member.status === 'invited';
  return {
    ...(department && !member.department && { department }),
    ...(displayName && isInvite && !hasName(member) && { displayName }),
    ...(phone && isInvite && !member.phone && { phone }),
  };
}

export async function importCrewList(
  context: Context,
  actor: Actor,
  { people: listed, tourId, clientId }: CrewImportInput,
): Promise<CrewImportResult> {
  const { store } = context;
  const people = listed.filter((person) => person === listed.find(({ email }) => email === person.email));
  const readListed = async (db: Db): Promise<Map<string, OnRoster>> => {
    const members = await readRoster(
      db,
      actor.orgId,
      people.map(({ email }) => email),
    );
    return new Map(members.map((member) => [member.email, member]));
  };
  if (tourId) await readTour(store.db, actor, tourId);
  if (await wasSaved(store.db, actor, 'tourCrew', { clientId }))
    return { invited: 0, mailed: 0, joinedParty: 0 };
  const before = await readListed(store.db);
  const party = await listParty(store.db, tourId ?? null);
  const inParty = new Set(party.map(({ memberId }) => memberId));
  const joining = tourId ? people.filter(({ email }) => !inParty.has(before.get(email)?.id ?? '')) : [];
  if (party.length + joining.length > PARTY_LIMIT)
    throw invalid(`A party can have at most ${PARTY_LIMIT} people`);

  const newcomers = people.filter(({ email }) => !before.has(email));
  const invites = await sendInvites(context, actor, newcomers.length, async (tx) => {
    await lockRoster(tx, actor.orgId);
    if (await isRepeat(tx, actor, 'import', { clientId })) return [];
    const present = await readListed(tx.db);
    const ids: string[] = [];
    for (const { email, displayName, phone, department, role } of newcomers) {
      if (!present.has(email))
        ids.push(await addInvite(tx, actor, { email, displayName, phone, department, role }));
    }
    return ids;
  });

  for await (const [person] of inTurns(people, 1)) {
    const member = before.get(person.email);
    const patch = member && blanksFilled(member, person);
    if (!patch || Object.keys(patch).length === 0) continue;
    await rightsWrite(store, actor, (tx) => changeMember(tx, actor, member.id, patch));
    if (patch.department) await followDepartment(context, actor, member.id);
  }

  const members = await readListed(store.db);
  const travellers = joining.flatMap(({ email, job }): Traveller[] => {
    const member = members.get(email);
    return member ? [{ memberId: member.id, role: job ?? member.department ?? PLAIN_ROLE }] : [];
  });
  if (tourId)
    await setParty(context, actor, tourId, {
      people: [...party.map(({ memberId, role }) => ({ memberId, role })), ...travellers],
      basedOn: party,
    });
  // Noted last, so that a try that stopped part of the way is finished by the next.
  await checkedWrite(store, actor, (tx) => isRepeat(tx, actor, 'tourCrew', { clientId }));
  return {
    invited: invites.length,
    mailed: invites.filter(({ mailed }) => mailed).length,
    joinedParty: travellers.length,
  };
}
