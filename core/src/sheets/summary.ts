import type { ImportResult } from './schemas';

/** "3 added, 1 changed" */
export function describeImport({ added, changed, removed }: ImportResult): string {
  const parts = Object.entries({ added, changed, removed }).filter(([, count]) => count > 0);
  return parts.map(([verb, count]) => `${count} ${verb}`).join(', ') || 'Nothing to change';
}
