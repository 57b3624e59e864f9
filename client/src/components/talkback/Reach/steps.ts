import type { Reach } from '@crew/core/reach/schemas';

/** Undefined in a copy that version 0.1 kept, which knew nothing of it. */
export function describeReach({ reach, mailing }: Partial<Reach>): string | undefined {
  if (reach === 'device') return 'On their device';
  if (reach === 'mail') return 'Mailed';
  return reach && (mailing ? 'Not reached yet, mail to follow' : 'Not reached');
}
