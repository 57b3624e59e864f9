import type { TimeEntry, TimeEntryInput } from '@crew/core/timesheets/schemas';
import { api } from '@/lib/api';
import { defineQueue } from '@/lib/outbox';
import { refreshTimeEntries } from './queries';

export interface QueuedHours {
  /** The saved entry that this edits, or null for a new one. */
  entryId: string | null;
  input: TimeEntryInput;
  /** What its row shows while it waits. */
  show: Pick<TimeEntry, 'venueName' | 'showDate' | 'timezone'>;
}

export const hoursQueue = defineQueue<QueuedHours>({
  name: 'time-entry',
  lane: () => 'time-entries',
  async send({ entryId, input }) {
    await (entryId ? api.patch(`/time-entries/${entryId}`, input) : api.post('/time-entries', input));
    // The waiting row stays until the saved one is there to take its place.
    await refreshTimeEntries();
  },
});
