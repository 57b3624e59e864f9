import { counted } from '../counted';
import type { RowOutcome, RowsPlan } from './plan';
import type { ImportResult } from './schemas';

/** What a plan comes to, with this many items removed. */
export function countsOf({ outcomes }: RowsPlan, removed: number): ImportResult {
  const count = (...kinds: RowOutcome['kind'][]): number =>
    outcomes.filter(({ kind }) => kinds.includes(kind)).length;
  return { added: count('add'), changed: count('move', 'edit'), removed };
}

const WORDINGS = {
  done: ['added', 'changed', 'removed'],
  planned: ['to add', 'to change', 'to remove'],
};

/** "3 added, 1 changed", or before it is saved "3 to add, 1 to change". */
export function describeImport(
  { added, changed, removed, details = 0 }: ImportResult & { details?: number },
  stage: keyof typeof WORDINGS = 'done',
): string {
  const parts = [added, changed, removed].flatMap((count, index) =>
    count > 0 ? `${count} ${WORDINGS[stage][index]}` : [],
  );
  if (details > 0) parts.push(counted(details, 'detail'));
  return parts.join(', ') || 'Nothing to change';
}
