import { fold } from '../fold';
import { groupedBy } from '../grouped-by';
import type { Mention, Person } from './schemas';

type Mentionable = Pick<Person, 'memberId' | 'displayName' | 'department'>;

interface BodyPart {
  text: string;
  /** Empty for plain text; several where people share a name. */
  mentions: Mention[];
}

/** Any further "@" in one message is plain text. */
const MENTION_LIMIT = 100;

// An "@" that starts a word, so that an email address mentions nobody.
const MENTION_START = /(?<![\p{L}\p{N}])@/gu;
const WORD_END = /[\p{L}\p{M}\p{N}]+|\S/gu;

/** Everyone, then each department, then each person. */
export function mentionChoices(people: Mentionable[]): Mention[] {
  const departments = new Map(
    people.flatMap(({ department }) => (department ? [[fold(department), department] as const] : [])),
  );
  return [
    { kind: 'everyone', name: 'everyone' },
    ...[...departments.values()].map((name): Mention => ({ kind: 'department', name })),
    ...people.map(({ memberId, displayName }): Mention => ({ kind: 'member', name: displayName, memberId })),
  ];
}

/** Cuts a body at each "@name" among `choices`, ignoring case and accents. The longest name wins. */
export function splitMentions(body: string, choices: Mention[]): BodyPart[] {
  const byName = groupedBy(choices, ({ name }) => fold(name));
  const names = [...byName.keys()];
  const parts: BodyPart[] = [];
  let taken = 0;
  for (const { index } of [...body.matchAll(MENTION_START)].slice(0, MENTION_LIMIT)) {
    if (index < taken) continue;
    const typed = longestName(body.slice(index + 1), names);
    if (!typed) continue;
    if (index > taken) parts.push({ text: body.slice(taken, index), mentions: [] });
    parts.push({ text: `@${typed}`, mentions: byName.get(fold(typed)) ?? [] });
    taken = index + 1 + typed.length;
  }
  if (taken < body.length) parts.push({ text: body.slice(taken), mentions: [] });
  return parts;
}

function longestName(text: string, names: string[]): string | undefined {
  if (/^\s/.test(text)) return undefined;
  let longest: string | undefined;
  for (const word of text.matchAll(WORD_END)) {
    const typed = text.slice(0, word.index + word[0].length);
    const folded = fold(typed);
    if (!names.some((name) => name.startsWith(folded))) break;
    if (names.includes(folded)) longest = typed;
  }
  return longest;
}

export function findMentions(body: string, choices: Mention[]): Mention[] {
  return [...new Set(splitMentions(body, choices).flatMap((part) => part.mentions))];
}

export function isMentioned(
  mentions: Mention[] | undefined,
  person: Pick<Person, 'memberId' | 'department'>,
): boolean {
  return (mentions ?? []).some(
    ({ kind, name, memberId }) =>
      kind === 'everyone' ||
      memberId === person.memberId ||
      (kind === 'department' && fold(name) === fold(person.department ?? '')),
  );
}
