import type { Author } from '@crew/core/repeats';
import { pendingAdd, type PendingEdit } from '@crew/core/schedule/pending';
import type { ItemInput } from '@crew/core/schedule/schemas';
import { sendEditRun } from '@crew/core/schedule/sending';
import { accountStorage } from '@/lib/device/storage';
import { UNSAVED_LINE_PREFIX } from '@/lib/device/storage/keys';
import { newId } from '@/lib/helpers/ids';
import { getMe } from '@/lib/session';
import { call } from '@/lib/sync/api';
import { defineQueue } from '@/lib/sync/outbox';

/** With the words that its writer knows it by: "7p Doors", "Move Doors to 7:25 PM". */
export type QueuedEdit = PendingEdit & { text: string };

export const scheduleQueue = defineQueue<QueuedEdit>({
  name: 'schedule-edit',
  lane: ({ showId }) => `schedule/${showId}`,
  goesStale: true,
  // It resolves once the saved schedule has the edits, which stay queued, and so on screen, until then.
  sendTogether: (waiting) =>
    sendEditRun(waiting, (edits) =>
      call('POST /shows/:id/schedule-edits', { id: waiting[0]?.showId ?? '', body: { edits } }),
    ),
});

export const queueEdit = (edit: PendingEdit, text: string): Promise<void> =>
  scheduleQueue.add(newId(), { ...edit, text });

/** Resolves to the id that the item will have. */
export async function queueNewItem(showId: string, input: ItemInput, text: string): Promise<{ id: string }> {
  const edit = pendingAdd(myself(), showId, input, newId());
  await queueEdit(edit, text);
  return { id: edit.itemId };
}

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
