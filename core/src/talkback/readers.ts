import { listNames } from '../list-names';
import type { Person } from './schemas';
import type { ThreadSummary } from './threads';

export const THREAD_CAPTIONS: Record<ThreadSummary['kind'], string> = {
  tour: 'Whole tour',
  group: 'Private group',
  direct: 'Private',
};

const NAMED_AT_MOST = 4;

/** At most `most` parts, so that a count always stands for two or more people. */
export function listBriefly(names: string[], most: number = NAMED_AT_MOST): string {
  return listNames(names, names.length > most ? most - 1 : most);
}

export const namesOf = (people: Pick<Person, 'displayName'>[]): string[] =>
  people.map(({ displayName }) => displayName);

/** Who will read what is written in a tour's or a group's thread. */
export function readersOf({ kind, title, people }: ThreadSummary): string {
  if (kind === 'tour') return `To the party of ${title}, and the PMs`;
  return people.length === 0 ? 'Nobody else is in this group' : `Only to ${listBriefly(namesOf(people))}`;
}
