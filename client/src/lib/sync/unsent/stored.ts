import type { OutboxEntry } from '@crew/core/outbox/entry';
import { OUTBOX_KEY_PREFIX, parseEntry } from '@crew/core/outbox/queue';
import { storageOf, storedScopes } from '@/lib/device/storage';
import { placeIdIn, TYPED_PREFIXES } from '@/lib/device/storage/keys';

/** Something that a person wrote and the server lacks, as the device holds it. */
export interface StoredUnsent {
  scope: string;
  orgId: string;
  key: string;
  value: string;
  /** Left out for a draft, which nobody has asked to send. */
  entry?: OutboxEntry;
  /** The id of the show or thread that it is for. */
  placeId?: string;
}

/** A payload says where it is going with a field of either name. */
function placeIdOf({ payload }: OutboxEntry): string | undefined {
  const { showId, threadId, input } = payload as {
    showId?: string;
    threadId?: string;
    input?: { showId?: string };
  };
  return showId ?? threadId ?? input?.showId;
}

async function readScope(owner: Pick<StoredUnsent, 'scope' | 'orgId'>): Promise<StoredUnsent[]> {
  const { entries } = storageOf(owner.scope);
  const [queued, typed] = await Promise.all([
    entries(OUTBOX_KEY_PREFIX),
    Promise.all(TYPED_PREFIXES.map((prefix) => entries(prefix))),
  ]);
  const written = queued.flatMap(([key, value]) => {
    const entry = parseEntry(value);
    return entry && !entry.quiet ? { ...owner, key, value, entry, placeId: placeIdOf(entry) } : [];
  });
  return [
    ...written.sort((first, second) => first.entry.order - second.entry.order),
    ...typed.flat().map(([key, value]) => ({ ...owner, key, value, placeId: placeIdIn(key) })),
  ];
}

/** In all of the account's organisations, also those that it has been removed from. */
export async function readUnsent(userId: string): Promise<StoredUnsent[]> {
  return (await Promise.all((await storedScopes(userId)).map(readScope))).flat();
}
