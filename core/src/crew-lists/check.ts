import { fold } from '../fold';
import { groupedBy } from '../grouped-by';
import type { Member } from '../members/schemas';
import { listedPersonInput, type ListedPerson, type ReadPerson } from './schemas';

export type OnRoster = Pick<Member, 'id' | 'displayName' | 'email' | 'phone' | 'department' | 'status'>;

export const MISSING_MESSAGES = {
  email: 'An invite needs a whole email address',
  phone: 'Correct or clear the phone number',
  length: 'Shorten the name, department or role',
};

/** What the list says that someone on the roster has otherwise, and keeps. */
function differences(person: ReadPerson, member: OnRoster): string[] {
  const saved = { ...member, displayName: member.displayName === member.email ? null : member.displayName };
  const plain = (text: string): string => fold(text).replace(/[^\p{L}\d]/gu, '');
  return (['displayName', 'phone', 'department'] as const).flatMap((field) => {
    const [listed, kept] = [person[field], saved[field]];
    if (listed && !kept && field === 'phone' && member.status === 'active')
      return 'They have joined, so only they can add their phone number';
    return listed && kept && plain(listed) !== plain(kept) ? `The roster has “${kept}”, which stays` : [];
  });
}

/** Sets a list against the roster. The app runs it again after each correction. */
export function checkCrewList(read: ReadPerson[], roster: readonly OnRoster[]): ListedPerson[] {
  const byAddress = new Map(roster.map((member) => [member.email, member]));
  const byName = groupedBy(roster, ({ displayName }) => fold(displayName));
  const firstLines = new Map<string, number>();

  return read.map((person) => {
    const namesakes = (person.displayName && byName.get(fold(person.displayName))) || [];
    const member = person.email
      ? byAddress.get(person.email)
      : namesakes.length === 1
        ? namesakes[0]
        : undefined;
    const email = person.email ?? member?.email ?? null;
    const firstLine = firstLines.get(email ?? '');
    if (email && !firstLine) firstLines.set(email, person.line);
    const faults =
      listedPersonInput.safeParse({ ...person, email }).error?.issues.map(({ path }) => path[0]) ?? [];
    const warnings = [
      firstLine && `Line ${firstLine} has this address, so this line adds nothing`,
      !member &&
        namesakes[0] &&
        `The roster has ${namesakes[0].displayName} ${namesakes[0].email ? `at ${namesakes[0].email}` : 'with no account. To keep their calls and hours, add the address there'}`,
      !member && !person.displayName && 'Without a name, they are listed by their address until they join',
      ...(member ? differences(person, member) : []),
    ].filter((warning) => typeof warning === 'string');
    const missing =
      (['email', 'phone'] as const).find((field) => faults.includes(field)) ??
      (faults.length > 0 ? 'length' : null);
    return {
      ...person,
      email,
      memberId: member?.id ?? null,
      missing,
      repeated: firstLine !== undefined,
      warnings,
    };
  });
}
