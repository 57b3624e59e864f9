import type { DayKind } from '@crew/core/shows/schemas';
import { sumOf } from '@crew/core/timesheets/overtime';
import { isCounted, isUnlogged, kindOfDate } from '@crew/core/timesheets/sheet';
import type { SheetPerson } from '@crew/core/timesheets/sheet-schemas';
import type { WaitingHours } from '@/lib/subjects/timesheets/waiting';
import { describeHours } from '../wording';

export interface Cell {
  text: string;
  state: 'approved' | 'pending' | 'remarked' | 'lacking' | 'quiet';
  /** What a screen reader says. */
  said: string;
}

const KIND_TEXTS: Record<DayKind, string> = { show: 'Show', travel: 'Travel', off: 'Off', work: 'Work' };

/** What the grid shows for one person on one date. Null where they had nothing. */
export function cellOf(person: SheetPerson, date: string, waiting: WaitingHours[], now: string): Cell | null {
  const days = person.days.filter((day) => day.date === date);
  const entries = person.entries.filter(({ showDate }) => showDate === date);
  const counted = entries.filter(isCounted);
  const plain = (text: string, state: Cell['state']): Cell => ({ text, state, said: text });
  if (waiting.some(({ refusal }) => refusal)) return plain('Not sent', 'lacking');
  if (waiting.length > 0) return plain('sending', 'quiet');
  const isMissing = days.some((day) => isUnlogged(day, now));
  if (counted.length === 0) {
    if (entries.length > 0) return plain('Rejected', 'lacking');
    if (isMissing) return plain('Missing', 'lacking');
    const kind = kindOfDate(days);
    return kind ? plain(KIND_TEXTS[kind], 'quiet') : null;
  }
  const text = describeHours(sumOf(counted, ({ hours }) => hours));
  const pending = counted.filter(({ status }) => status === 'pending');
  const remarks = [
    ...pending.flatMap((entry) => entry.remarks),
    ...(isMissing ? ['A call has no hours'] : []),
  ];
  const status = pending.length > 0 ? 'pending' : 'approved';
  const said = [`${text} hours, ${status}`, ...remarks].join('. ');
  return { text, state: remarks.length > 0 ? 'remarked' : status, said };
}
