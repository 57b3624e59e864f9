import { Refusal } from '@crew/core/refusal';
import type { Author } from '@crew/core/repeats';
import { pendingAdd, type PendingEdit } from '@crew/core/schedule/pending';
import type { ItemInput } from '@crew/core/schedule/schemas';
import { accountStorage } from '@/lib/device/storage';
import { UNSAVED_LINE_PREFIX } from '@/lib/device/storage/keys';
import { newId } from '@/lib/helpers/ids';
import { getMe } from '@/lib/session';
import { call } from '@/lib/sync/api';
import { defineQueue } from '@/lib/sync/outbox';

/** With the words that its writer knows it by: "7p Doors", "Move Doors to 7:25 PM". */
export type QueuedEdit = PendingEdit & { text: string };

/** Resolves once the saved schedule has the edit, which stays queued, and so on screen, until then. */
function send({ kind, showId, itemId, body }: PendingEdit): Promise<unknown> {
  switch (kind) {
    case 'add':
      return call('POST /shows/:id/schedule-items', { id: showId, body });
    case 'edit':
      return call('PATCH /schedule-items/:id', { id: itemId, body });
    case 'place':
      return call('PUT /schedule-items/:id/position', { id: itemId, body });
    case 'push':
      return call('POST /shows/:id/schedule-shifts', { id: showId, body });
    case 'remove':
      return call('DELETE /schedule-items/:id', { id: itemId, body }).catch((error: unknown) => {
        // It has gone already, perhaps by a try whose answer was lost.
        if (!(error instanceof Refusal && error.status === 404)) throw error;
      });
  }
}

export const scheduleQueue = defineQueue<QueuedEdit>({
  name: 'schedule-edit',
  lane: ({ showId }) => `schedule/${showId}`,
  goesStale: true,
  send,
});

export const queueEdit = (edit: PendingEdit, text: string): Promise<void> =>
  scheduleQueue.add(newId(), { ...edit, text });

export function myself(): Author {
  const { user, organisation } = getMe();
  return { userId: user.id, orgId: organisation.id };
}

/** Format 1 kept a show's unsent quick-entry lines apart. They join the queue, and wait for Retry as they did. */
export async function adoptUnsavedLines(showId: string): Promise<void> {
  const [storage, author] = [accountStorage(), myself()];
  const lines = (await storage.entries(`${UNSAVED_LINE_PREFIX}${showId}/`)).map(([key, stored]) => ({
    key,
    ...(JSON.parse(stored) as { text: string; start: number; input: ItemInput & { clientId: string } }),
  }));
  for (const { key, text, input } of lines.sort((a, b) => a.start - b.start)) {
    const edit = pendingAdd(author, showId, input, input.clientId);
    await scheduleQueue.add(input.clientId, { ...edit, text }, 'It was kept from earlier.');
    await storage.remove(key);
  }
}
