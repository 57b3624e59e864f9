import { randomUUID } from 'node:crypto';
import type { Db } from '../store/store';

export const PRESENCE_SHARE_SECONDS = 2;
const SILENT_PROCESS_MS = 15_000;

/** Which members have a device connected. Other processes' members are known a few seconds late. */
export class Presence {
  private readonly processId = randomUUID();
  private readonly socketCounts = new Map<string, number>();
  private elsewhere = new Set<string>();

  isConnected(memberId: string): boolean {
    return this.socketCounts.has(memberId) || this.elsewhere.has(memberId);
  }

  count(memberId: string, change: 1 | -1): void {
    const count = (this.socketCounts.get(memberId) ?? 0) + change;
    if (count > 0) this.socketCounts.set(memberId, count);
    else this.socketCounts.delete(memberId);
  }

  /** Swaps lists with the other processes on the same database. */
  async share(db: Db, now: Date): Promise<void> {
    const mine = { connectedMemberIds: [...this.socketCounts.keys()].join(), seenAt: now.toISOString() };
    await db
      .insertInto('processes')
      .values({ id: this.processId, ...mine })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(mine))
      .execute();
    const silentSince = new Date(now.getTime() - SILENT_PROCESS_MS).toISOString();
    await db.deleteFrom('processes').where('seenAt', '<', silentSince).execute();
    const others = await db.selectFrom('processes').selectAll().where('id', '!=', this.processId).execute();
    this.elsewhere = new Set(others.flatMap((other) => other.connectedMemberIds.split(',')));
  }
}
