import type { Person } from './schemas';
import type { ThreadSummary } from './threads';

export const THREAD_CAPTIONS: Record<ThreadSummary['kind'], string> = {
  tour: 'Whole tour',
  group: 'Private group',
  direct: 'Private',
};

const NAMED_AT_MOST = 4;

/** "Sam, Lee and Alex". Past a few names, the rest are counted. */
export function listNames(names: string[], most: number = NAMED_AT_MOST): string {
  const parts =
    names.length > most ? [...names.slice(0, most - 1), `${names.length - most + 1} more`] : names;
  return [parts.slice(0, -1).join(', '), ...parts.slice(-1)].filter(Boolean).join(' and ');
}

export const namesOf = (people: Pick<Person, 'displayName'>[]): string[] =>
  people.map(({ displayName }) => displayName);

/** Who will read what is written in a tour's or a group's thread. */
export function readersOf({ kind, title, people }: ThreadSummary): string {
  if (kind === 'tour') return `To the party of ${title}, and the PMs`;
  return people.length === 0 ? 'Nobody else is in this group' : `Only to ${listNames(namesOf(people))}`;
}
