import { ENTRY_VERSION, type OutboxEntry } from './entry';

/** Storage that belongs to one account in one organisation, so that no other sees or sends its queue. */
export interface OutboxStorage {
  entries(prefix: string): Promise<readonly (readonly [key: string, value: string | null])[]>;
  set(key: string, value: string): Promise<unknown>;
  remove(key: string): Promise<unknown>;
}

export const OUTBOX_KEY_PREFIX = 'outbox/';

/** Each entry has its own key, so two tabs cannot overwrite each other. */
export class StoredQueue {
  /** In order, with those still being written. An entry that did not change stays the same object. */
  entries: readonly OutboxEntry[] = [];
  private stored = new Map<string, OutboxEntry>();
  private readonly unsaved = new Map<string, OutboxEntry>();
  private operations: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: OutboxStorage,
    private readonly onChange: () => void,
  ) {}

  /** Reads what is stored now, which another tab may have changed, in order. */
  load(): Promise<OutboxEntry[]> {
    return this.inTurn(async () => {
      await this.read();
      return [...this.stored.values()].sort(inOrder);
    });
  }

  /** The entry is listed at once, and no longer if storage refuses it. */
  add(entry: OutboxEntry): Promise<void> {
    this.unsaved.set(entry.id, entry);
    this.publish();
    return this.inTurn(async () => {
      try {
        // Another tab, or an earlier run whose clock was ahead, may have stored later ones.
        await this.read();
        const order = Math.max(entry.order, ...[...this.stored.values()].map((other) => other.order + 1));
        await this.write(this.stored.get(entry.id) ?? (order === entry.order ? entry : { ...entry, order }));
      } finally {
        this.unsaved.delete(entry.id);
      }
    });
  }

  /** Resolves to false if the entry has gone meanwhile. */
  amend(
    id: string,
    changes: Partial<Pick<OutboxEntry, 'lane' | 'payload' | 'refusal' | 'retriedAt'>>,
  ): Promise<boolean> {
    return this.inTurn(async () => {
      await this.read();
      const entry = this.stored.get(id);
      if (entry) await this.write({ ...entry, ...changes });
      return entry !== undefined;
    });
  }

  /**
   * Records how a send ended: with a refusal, or else by removing the entry. An entry that was corrected
   * meanwhile is left to be sent again. Resolves to whether the entry has gone.
   */
  settle(sent: OutboxEntry, refusal: OutboxEntry['refusal']): Promise<boolean> {
    return this.inTurn(async () => {
      await this.read();
      const entry = this.stored.get(sent.id);
      if (entry && JSON.stringify(entry.payload) === JSON.stringify(sent.payload))
        await (refusal ? this.write({ ...entry, refusal }) : this.erase(entry.id));
      return !this.stored.has(sent.id);
    });
  }

  remove(id: string): Promise<void> {
    return this.inTurn(() => this.erase(id));
  }

  private async erase(id: string): Promise<void> {
    await this.storage.remove(OUTBOX_KEY_PREFIX + id);
    this.stored.delete(id);
  }

  private async write(entry: OutboxEntry): Promise<void> {
    await this.storage.set(OUTBOX_KEY_PREFIX + entry.id, JSON.stringify(entry));
    this.stored.set(entry.id, entry);
  }

  private async read(): Promise<void> {
    const stored = new Map<string, OutboxEntry>();
    for (const [, text] of await this.storage.entries(OUTBOX_KEY_PREFIX)) {
      const entry = parseEntry(text);
      if (!entry) continue;
      const known = this.stored.get(entry.id);
      stored.set(entry.id, known && JSON.stringify(known) === text ? known : entry);
    }
    this.stored = stored;
  }

  private inTurn<Result>(operation: () => Promise<Result>): Promise<Result> {
    const done = this.operations.then(operation).finally(() => this.publish());
    this.operations = done.catch(() => undefined);
    return done;
  }

  private publish(): void {
    const entries = [...new Map([...this.unsaved, ...this.stored]).values()].sort(inOrder);
    if (entries.length === this.entries.length && entries.every((one, at) => one === this.entries[at]))
      return;
    this.entries = entries;
    this.onChange();
  }
}

function inOrder(first: OutboxEntry, second: OutboxEntry): number {
  return first.order - second.order || (first.id < second.id ? -1 : 1);
}

export function parseEntry(text: string | null): OutboxEntry | undefined {
  try {
    const entry = JSON.parse(text ?? 'null') as OutboxEntry | null;
    return entry?.version === ENTRY_VERSION ? entry : undefined;
  } catch {
    // One damaged entry must not stop the rest.
    return undefined;
  }
}
