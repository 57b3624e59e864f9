import { differingFields, pick } from '@crew/core/edits';
import type { TimeEntryInput, TimeEntryValues, WorkedDay } from '@crew/core/timesheets/schemas';
import { call } from '@/lib/api';
import { defineQueue } from '@/lib/outbox';
import { refreshTimeEntries } from './queries';

export interface QueuedHours {
  /** The saved entry that this edits, or null for a new one. */
  entryId: string | null;
  input: TimeEntryInput;
  /** The show as it was when the hours were typed. */
  show: WorkedDay;
  /** The earlier value of each field that was edited. Only those fields are changed on a saved entry. */
  basedOn?: Partial<TimeEntryValues>;
}

export const editedFields = ({ basedOn = {} }: QueuedHours): (keyof TimeEntryValues)[] =>
  Object.keys(basedOn) as (keyof TimeEntryValues)[];

async function sendEdit(entryId: string, hours: QueuedHours): Promise<void> {
  const { input, show: workedOn, basedOn } = hours;
  const values = basedOn ? pick(input, editedFields(hours)) : input;
  await call('PATCH /time-entries/:id', {
    id: entryId,
    body: { ...values, clientId: input.clientId, workedOn, basedOn },
  });
}

async function sendNew(hours: QueuedHours): Promise<void> {
  const saved = await call('POST /time-entries', { body: { ...hours.input, workedOn: hours.show } });
  // A try whose answer was lost may have made the entry before it was corrected here.
  if (differingFields(editedFields(hours), saved, hours.input).length > 0) await sendEdit(saved.id, hours);
}

export const hoursQueue = defineQueue<QueuedHours>({
  name: 'time-entry',
  lane: () => 'time-entries',
  async send(hours) {
    await (hours.entryId ? sendEdit(hours.entryId, hours) : sendNew(hours));
    // The waiting row stays until the saved one is there to take its place.
    await refreshTimeEntries();
  },
});
