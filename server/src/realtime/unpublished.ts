import type { Store } from '../store/store';
import { rooms, type Signal } from './signals';

export const UNPUBLISHED_LIMIT_SECONDS = 60;

/**
 * The writes that have saved some days and will publish them all at the end. If the process dies first, or the
 * database fails, nobody knows what changed, and the organisation's devices must fetch everything again.
 */
export class Unpublished {
  private readonly writes = new Map<string, { orgId: string; heardAt: number }>();

  note({ writeId, orgId, isPublished }: Extract<Signal, { type: 'long-write' }>, now: Date): void {
    if (isPublished) this.writes.delete(writeId);
    else this.writes.set(writeId, { orgId, heardAt: now.getTime() });
  }

  async endAbandoned(store: Store, now: Date): Promise<void> {
    for (const [writeId, { orgId, heardAt }] of this.writes) {
      if (now.getTime() - heardAt < UNPUBLISHED_LIMIT_SECONDS * 1000) continue;
      await store.write((tx) => {
        tx.signal({ type: 'drop', who: rooms.organisation(orgId) });
        return Promise.resolve(tx.signal({ type: 'long-write', writeId, orgId, isPublished: true }));
      });
    }
  }
}
