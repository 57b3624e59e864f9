import { fold } from '@crew/core/fold';

// Folding can lengthen text many times over, and an index entry has a size limit.
const SORT_KEY_LIMIT = 300;

/** Text as an indexed column holds it, for ordering and searching alike on both stores. */
export function sortKeyOf(text: string): string {
  return [...fold(text)].slice(0, SORT_KEY_LIMIT).join('');
}
