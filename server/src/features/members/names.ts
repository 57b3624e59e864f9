import { withoutLocalMark } from '@crew/core/passes/names';
import { sortKeyOf } from '../../store/sort-key';

/** A member's name columns. The address stands in until the person has given a name. */
export function named(person: { displayName?: string | null; email: string }): {
  displayName: string;
  sortName: string;
  email: string;
} {
  const displayName = withoutLocalMark(person.displayName ?? '') || person.email;
  return { displayName, sortName: sortKeyOf(displayName), email: person.email };
}

export const hasName = ({ displayName, email }: { displayName: string; email: string }): boolean =>
  displayName !== email;
