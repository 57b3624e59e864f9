import type { Moment } from '../time/instants';
import { dateIn } from '../time/zones';
import type { InboxThread } from './inbox';

/**
 * Days that were added together have no order of activity, so those where nothing is written yet go by date,
 * after the rest, with the past ones last.
 */
export function withSilentDaysByDate<Thread extends InboxThread>(threads: Thread[], now: Moment): Thread[] {
  const keyOf = ({ show, lastMessage }: InboxThread): string =>
    lastMessage || !show ? '' : `${show.date < dateIn(now, show.timezone) ? 'past' : 'coming'} ${show.date}`;
  return [...threads].sort((first, second) => keyOf(first).localeCompare(keyOf(second)));
}
