import type { Show } from './schemas';

/** Whether the person who fetched this day is on its crew. */
export function isAssignedTo({ myCallTime, awaitsCall }: Pick<Show, 'myCallTime' | 'awaitsCall'>): boolean {
  return myCallTime !== null || awaitsCall === true;
}
