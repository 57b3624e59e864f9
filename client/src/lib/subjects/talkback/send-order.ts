import type { OutboxEntry } from '@crew/core/outbox/entry';
import { accountScope } from '@/lib/device/storage';
import { startTimer } from '@/lib/helpers/timers';
import { getOutbox } from '@/lib/sync/outbox';

// A thread's messages and uploads are in separate lanes, so that a long upload cannot stall talkback.
// They keep their order by waiting for each other.

/** The longest that messages wait for the files that were queued before them. */
export const HOLD_MS = 15_000;
/** Larger than a phone's photos. Nothing waits for a file past this. */
const HOLDING_BYTES = 20 * 1024 * 1024;
const LOOK_AGAIN_MS = 50;

type Entry = OutboxEntry<{ clientId: string; threadId?: string; sizeBytes?: number }>;

/** The uploads that have had their time. Messages then pass them without waiting again. */
const overtaken = new Set<string>();

export function entryOf(kind: string, clientId: string): Entry | undefined {
  return (getOutbox().entries as Entry[]).find(
    (one) => one.kind === kind && one.payload.clientId === clientId,
  );
}

/** Resolves once no chosen entry is ahead in the thread, or with those that still are when the time is up. */
async function waitBehind(
  own: Entry | undefined,
  chosen: (entry: Entry) => boolean,
  limitMs: number,
): Promise<Entry[]> {
  if (!own) return [];
  const [outbox, scope, until] = [getOutbox(), accountScope(), performance.now() + limitMs];
  const isAhead = (entry: Entry): boolean =>
    chosen(entry) &&
    !entry.refusal &&
    entry.order < own.order &&
    entry.payload.threadId === own.payload.threadId;
  for (;;) {
    if (!outbox.entries.some(({ id }) => id === own.id)) throw new Error('It is no longer queued.');
    const ahead = (outbox.entries as Entry[]).filter(isAhead);
    if (ahead.length === 0 || performance.now() >= until) return ahead;
    await new Promise<void>((resolve) => startTimer(resolve, LOOK_AGAIN_MS));
    if (accountScope() !== scope) throw new Error('The account changed.');
  }
}

export async function waitForEarlierFiles(clientId: string): Promise<void> {
  const holds = ({ id, kind, payload: { sizeBytes = 0 } }: Entry): boolean =>
    kind === 'upload' && sizeBytes <= HOLDING_BYTES && !overtaken.has(id);
  for (const { id } of await waitBehind(entryOf('message', clientId), holds, HOLD_MS)) overtaken.add(id);
}

/** Rejects if they are not getting through, so that the outbox tries again later. */
export async function waitForEarlierMessages(clientId: string): Promise<void> {
  const ahead = await waitBehind(entryOf('upload', clientId), ({ kind }) => kind === 'message', HOLD_MS);
  if (ahead.length > 0) throw new Error('Earlier messages are still on their way.');
}
