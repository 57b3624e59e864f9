import { pick } from '@crew/core/edits';
import type { TimeEntryInput, TimeEntryValues, WorkedDay } from '@crew/core/timesheets/schemas';
import { call } from '@/lib/sync/api';
import { defineQueue } from '@/lib/sync/outbox';

export interface QueuedHours {
  /** The saved entry that this edits, or null for a new one. */
  entryId: string | null;
  input: TimeEntryInput;
  /** The show as it was when the hours were typed. */
  show: WorkedDay;
  /** Set, with `input.memberId`, when a manager writes someone else's hours. */
  personName?: string;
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

export const hoursQueue = defineQueue<QueuedHours>({
  name: 'time-entry',
  lane: () => 'time-entries',
  async send(hours) {
    await (hours.entryId
      ? sendEdit(hours.entryId, hours)
      : call('POST /time-entries', { body: { ...hours.input, workedOn: hours.show } }));
  },
});
