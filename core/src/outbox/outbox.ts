import { isTemporary, Refusal } from '../refusal';
import { ENTRY_VERSION, STALE_REASON, type OutboxEntry, type OutboxKind } from './entry';
import { StoredQueue, type OutboxStorage } from './queue';
import { retryDelay, type StartTimer } from './retry';

export const ACKNOWLEDGEMENT_MS = 10_000;
export const STALE_AFTER_MS = 60 * 60 * 1000;

const heldBecause = (message: string): OutboxEntry['refusal'] => ({ status: 0, message });

export interface OutboxOptions {
  kinds: OutboxKind<unknown>[];
  storage: OutboxStorage;
  now(): number;
  startTimer: StartTimer;
  /** The entries changed, in this tab or (as seen by `refresh`) in another. */
  onChange(entries: readonly OutboxEntry[]): void;
  /**
   * Keeps two tabs from sending a lane at once, as Web Locks can. It only saves traffic: without it both
   * tabs send the oldest entry until it is acknowledged, and the server takes each once.
   */
  exclusively?<Result>(lane: string, task: () => Promise<Result>): Promise<Result>;
}

/** Writes that wait for a connection: stored before they are sent, then delivered once and in order. */
export class Outbox {
  private readonly queue: StoredQueue;
  private readonly runningLanes = new Set<string>();
  private readonly pauses = new Set<() => void>();
  private connected = false;
  private stopped = false;

  constructor(private readonly options: OutboxOptions) {
    this.queue = new StoredQueue(options.storage, () => {
      if (!this.stopped) options.onChange(this.entries);
    });
  }

  get entries(): readonly OutboxEntry[] {
    return this.queue.entries;
  }

  /** Reads storage and sends what is there. Call at the start, and when another tab may have written. */
  async refresh(): Promise<void> {
    await this.queue.load();
    this.startLanes();
  }

  /**
   * Lists the entry at once and resolves when it is stored. Rejects if it could not be. One id is queued once.
   * Given a reason to hold it, it waits for Retry or Discard.
   */
  async add<Payload>(kind: OutboxKind<Payload>, id: string, payload: Payload, hold?: string): Promise<void> {
    const order = Math.max(this.options.now(), (this.entries.at(-1)?.order ?? 0) + 1);
    const lane = kind.lane(payload);
    await this.queue.add({
      version: ENTRY_VERSION,
      id,
      kind: kind.name,
      quiet: kind.quiet,
      lane,
      order,
      payload,
      refusal: hold ? heldBecause(hold) : null,
    });
    this.startLanes();
  }

  async retry(id: string): Promise<void> {
    await this.queue.amend(id, { refusal: null, retriedAt: this.options.now() });
    this.endPauses();
    this.startLanes();
  }

  /**
   * Corrects an entry in its place and lifts its refusal. The earlier payload may have reached the server
   * already, even if the entry is still here. The correction is sent in either case.
   */
  async replace<Payload>(kind: OutboxKind<Payload>, id: string, payload: Payload): Promise<void> {
    const found = await this.queue.amend(id, {
      payload,
      lane: kind.lane(payload),
      refusal: null,
      retriedAt: this.options.now(),
    });
    if (!found) await this.add(kind, id, payload);
    this.endPauses();
    this.startLanes();
  }

  async discard(id: string): Promise<void> {
    const entry = this.entries.find((candidate) => candidate.id === id);
    if (entry) await this.remove(entry);
  }

  /** For signing out. */
  async clear(): Promise<void> {
    this.stop();
    for (const entry of await this.queue.load()) await this.remove(entry);
  }

  /** Nothing is sent until this is set. Setting it also cuts short any wait before a retry. */
  setConnected(connected: boolean): void {
    this.connected = connected;
    this.endPauses();
    this.startLanes();
  }

  /** Ends this outbox for good and leaves its entries stored. */
  stop(): void {
    this.stopped = true;
    this.endPauses();
  }

  private get sending(): boolean {
    return this.connected && !this.stopped;
  }

  private startLanes(): void {
    for (const { lane } of this.entries) {
      if (!this.runningLanes.has(lane)) void this.runLane(lane);
    }
  }

  private async runLane(lane: string): Promise<void> {
    const { exclusively = (_lane, task) => task() } = this.options;
    this.runningLanes.add(lane);
    let failures = 0;
    while (this.sending && this.nextIn(lane, this.entries)) {
      try {
        await exclusively(lane, () => this.sendNext(lane));
        failures = 0;
      } catch {
        failures += 1;
        if (this.sending) await this.pause(retryDelay(failures));
      }
    }
    this.runningLanes.delete(lane);
  }

  private nextIn(lane: string, entries: readonly OutboxEntry[]): OutboxEntry | undefined {
    return entries.find((entry) => entry.lane === lane && !entry.refusal && this.kindOf(entry));
  }

  private kindOf(entry: OutboxEntry): OutboxKind<unknown> | undefined {
    return this.options.kinds.find((kind) => kind.name === entry.kind);
  }

  private async sendNext(lane: string): Promise<void> {
    const stored = await this.queue.load();
    const first = this.nextIn(lane, stored);
    const kind = first && this.kindOf(first);
    if (!first || !kind || !this.sending) return;
    const waiting = stored.filter(
      (entry) => entry.lane === lane && entry.kind === kind.name && !entry.refusal,
    );
    const stale = kind.goesStale ? waiting.filter((entry) => this.isStale(entry)) : [];
    if (stale.length > 0) {
      const reason = heldBecause(STALE_REASON);
      await Promise.all(stale.map((entry) => this.queue.settle(entry, reason)));
      return;
    }
    const refusals = await this.send(kind, first, waiting);
    await Promise.all(
      waiting.slice(0, refusals.length).map(async (entry, at) => {
        const error = kind.quiet ? null : refusals[at];
        const refusal = error
          ? { status: error.status, message: error.message, details: error.details }
          : null;
        if (await this.queue.settle(entry, refusal)) await kind.release?.(entry.payload);
      }),
    );
  }

  private isStale({ retriedAt, order }: OutboxEntry): boolean {
    return this.options.now() - (retriedAt ?? order) > STALE_AFTER_MS;
  }

  /** What became of the first of the waiting entries, or of several. Rejects if they should be sent again. */
  private async send(
    kind: OutboxKind<unknown>,
    first: OutboxEntry,
    waiting: OutboxEntry[],
  ): Promise<(Refusal | null)[]> {
    try {
      const sent =
        'send' in kind
          ? kind.send(first.payload).then(() => [null])
          : kind.sendTogether(waiting.map(({ payload }) => payload));
      return await this.withTimeout(sent, kind.timeoutMs);
    } catch (error) {
      // After a 401 the entry waits for its account to sign in again.
      if (!(error instanceof Refusal) || isTemporary(error) || error.status === 401) throw error;
      return [error];
    }
  }

  private async remove(entry: OutboxEntry): Promise<void> {
    await this.queue.remove(entry.id);
    await this.kindOf(entry)?.release?.(entry.payload);
  }

  private withTimeout<Result>(
    sent: Promise<Result>,
    limit: number | null = ACKNOWLEDGEMENT_MS,
  ): Promise<Result> {
    if (limit === null) return sent;
    return new Promise((resolve, reject) => {
      const cancel = this.options.startTimer(() => reject(new Error('No acknowledgement')), limit);
      sent.finally(cancel).then(resolve, reject);
    });
  }

  private pause(delayMs: number): Promise<void> {
    return new Promise((resolve) => {
      const end = (): void => {
        cancel();
        this.pauses.delete(end);
        resolve();
      };
      const cancel = this.options.startTimer(end, delayMs);
      this.pauses.add(end);
    });
  }

  private endPauses(): void {
    for (const end of [...this.pauses]) end();
  }
}
