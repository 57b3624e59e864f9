import type { OutboxEntry } from '@crew/core/outbox/entry';
import { hoursOf } from '@crew/core/timesheets/hours';
import type { TimeEntry } from '@crew/core/timesheets/schemas';
import type { QueuedHours } from './queue';

export type WaitingHours = OutboxEntry<QueuedHours>;

/** A row of the timesheet: a saved entry, or one that the outbox still holds. */
export type HoursRow = Pick<TimeEntry, 'showId' | 'start' | 'end' | 'breakMinutes' | 'hours' | 'note'> &
  QueuedHours['show'] & { state: TimeEntry['status'] | 'sending' | 'unsent' };

export const savedRow = (entry: TimeEntry): HoursRow => ({ ...entry, state: entry.status });

export function waitingRow({ payload: { input, show }, refusal }: WaitingHours): HoursRow {
  return {
    ...input,
    ...show,
    note: input.note ?? null,
    hours: hoursOf(input),
    state: refusal ? 'unsent' : 'sending',
  };
}

/** Whether this is the saved entry that queued hours edit, or have already made. */
export function isAbout({ entryId, input }: QueuedHours, entry: TimeEntry): boolean {
  return entryId === entry.id || input.clientId === entry.clientId;
}

/** Whether a waiting row stands in for this saved entry. A refused edit does not: the saved one still counts. */
export function isSuperseded(entry: TimeEntry, waiting: readonly WaitingHours[]): boolean {
  return waiting.some(({ payload, refusal }) => !refusal && isAbout(payload, entry));
}
