import type { OutboxEntry, OutboxKind } from '@crew/core/outbox/entry';
import { OUTBOX_KEY_PREFIX } from '@crew/core/outbox/queue';
import { storageOf } from '@/lib/device/storage';
import { scheduleQueue } from '@/lib/subjects/schedule/queue';
import { stampQueue } from '@/lib/subjects/schedule/stamp-queue';
import { confirmationQueue, messageQueue, readQueue, seenQueue } from '@/lib/subjects/talkback/outgoing';
import { hoursQueue } from '@/lib/subjects/timesheets/queue';
import { uploadQueue } from '@/lib/subjects/uploads';
import { venueNoteQueue } from '@/lib/subjects/venue-notes';

/** Every sort of write that waits for a connection. */
export const OUTBOX_KINDS: OutboxKind<unknown>[] = [
  messageQueue,
  confirmationQueue,
  readQueue,
  seenQueue,
  hoursQueue,
  scheduleQueue,
  stampQueue,
  uploadQueue,
  venueNoteQueue,
].map(({ kind }) => kind);

/** For an entry of an organisation that the account was removed from, whose outbox no longer opens. */
export async function discardStored(scope: string, { id, kind, payload }: OutboxEntry): Promise<void> {
  await storageOf(scope).remove(OUTBOX_KEY_PREFIX + id);
  await OUTBOX_KINDS.find(({ name }) => name === kind)?.release?.(payload);
}
