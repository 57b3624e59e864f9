import { comparePlain } from '../compare-plain';
import type { Show } from '../shows/schemas';

type Day = Pick<Show, 'id' | 'date' | 'kind'>;

/** By date. On a shared date the show comes last, after the travel or the press that leads to it. */
export function inDayOrder<Each extends Day>(days: readonly Each[]): Each[] {
  const isShow = ({ kind }: Day): number => Number(kind === 'show');
  return [...days].sort(
    (a, b) => comparePlain(a.date, b.date) || isShow(a) - isShow(b) || comparePlain(a.id, b.id),
  );
}

/** The days on either side of this one. `days` may hold an older copy of it, or none. */
export function daysAround<Each extends Day>(
  day: Each,
  days: readonly Each[],
): { before?: Each; after?: Each } {
  const inOrder = inDayOrder([day, ...days.filter(({ id }) => id !== day.id)]);
  const place = inOrder.indexOf(day);
  return { before: inOrder[place - 1], after: inOrder[place + 1] };
}
