import { randomBytes } from 'node:crypto';
import type { Changed } from '@crew/core/changes';
import { LRUCache } from 'lru-cache';
import type { Store } from '../store/store';
import type { Signal } from './signals';

export const CHANGES_OF_A_ROOM = 500;
const CHANGES_IN_ALL = 200_000;

interface Entry {
  position: number;
  change: Changed | { threadId: string };
}

interface RoomLog {
  /** Only the latest of each change, oldest first. */
  entries: Map<string, Entry>;
  forgottenUpTo: number;
}

/** Talkback's changes are logged apart, under an organisation's id or a member's. No socket is in these rooms. */
export const talkbackOf = (id: string): string => `talkback:${id}`;

/**
 * What has been signalled lately, in memory, so that no write waits for it. Every process hears the same commits
 * in the same order. A cursor counts them from a landmark, and so means the same to each process that heard that
 * landmark. Any other cursor is refused, which covers a restart, an upgrade and a restored backup.
 */
export class ChangeLog {
  private position = 0;
  private readonly landmarks = new Map<string, number>();
  private latest?: { id: string; position: number };
  /** The latest change of any room that has been dropped whole. */
  private forgottenUpTo = 0;
  private readonly rooms = new LRUCache<string, RoomLog>({
    maxSize: CHANGES_IN_ALL,
    sizeCalculation: ({ entries }) => entries.size,
    dispose: ({ entries }, _room, reason) => {
      if (reason !== 'evict') return;
      this.forgottenUpTo = Math.max(this.forgottenUpTo, [...entries.values()].at(-1)?.position ?? 0);
    },
  });

  /** Names this moment. It is empty until a landmark has been heard. */
  get cursor(): string {
    return this.latest ? `${this.latest.id}.${this.position - this.latest.position}` : '';
  }

  async ensureLandmark(store: Store): Promise<void> {
    if (this.latest) return;
    const id = randomBytes(9).toString('base64url');
    await store.write((tx) => Promise.resolve(tx.signal({ type: 'landmark', id })));
  }

  /** For when commits may have gone unheard, and counting from an earlier landmark would be wrong. */
  forgetLandmarks(): void {
    this.landmarks.clear();
    this.latest = undefined;
  }

  /** Takes the signals of one commit. */
  note(signals: Signal[]): void {
    if (signals.length > 0) this.position += 1;
    for (const signal of signals) {
      if (signal.type === 'thread-changed')
        this.add([talkbackOf(signal.orgId)], { threadId: signal.threadId });
      else if (signal.type === 'drop') this.add([signal.who], { subject: 'me' });
      else if (signal.type === 'landmark') {
        this.latest = { id: signal.id, position: this.position };
        this.landmarks.set(signal.id, this.position);
      } else if (signal.type !== 'emit') continue;
      else if (signal.event === 'changed') this.add(signal.to, signal.payload);
      else if (signal.event === 'unread') this.add(signal.to.map(talkbackOf), { subject: 'inbox' });
    }
  }

  /** What these rooms have been sent after the cursor. Undefined if that is not known. */
  since(cursor: string, rooms: string[]): Entry['change'][] | undefined {
    const [, landmark = '', count] = /^(.+)\.(\d+)$/.exec(cursor) ?? [];
    const start = this.landmarks.get(landmark);
    if (start === undefined) return undefined;
    const after = start + Number(count);
    const logs = rooms.map((room) => this.logOf(room));
    if (logs.some(({ forgottenUpTo }) => forgottenUpTo > after)) return undefined;
    return logs.flatMap(({ entries }) =>
      [...entries.values()].filter(({ position }) => position > after).map(({ change }) => change),
    );
  }

  private logOf(room: string): RoomLog {
    return this.rooms.get(room) ?? { entries: new Map(), forgottenUpTo: this.forgottenUpTo };
  }

  private add(rooms: string[], change: Entry['change']): void {
    const key = 'threadId' in change ? change.threadId : `${change.subject} ${change.showId}`;
    const entry = { position: this.position, change };
    for (const room of rooms) {
      const log = this.logOf(room);
      const isRepeat = log.entries.delete(key);
      log.entries.set(key, entry);
      if (isRepeat) continue;
      for (const [oldest, { position }] of log.entries) {
        if (log.entries.size <= CHANGES_OF_A_ROOM) break;
        log.entries.delete(oldest);
        log.forgottenUpTo = position;
      }
      // The cache measures a value again only if it is a new object.
      this.rooms.set(room, { ...log });
    }
  }
}
