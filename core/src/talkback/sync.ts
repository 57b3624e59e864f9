import { isTemporary } from '../refusal';
import { retryDelay, type StartTimer } from '../outbox/retry';
import type { ChangesReply, Message, Receipt, ThreadChanges, ThreadPage, ThreadQuery } from './schemas';
import {
  applyChanges,
  applyReceipt,
  needsCatchUp,
  threadFrom,
  withNewer,
  withOlder,
  type Thread,
} from './thread';

/** Each call must settle in bounded time: the next waits for it. */
interface ThreadTransport {
  /** Enters the thread's room. Resolve without doing so while there is no socket. */
  join(): Promise<unknown>;
  fetchPage(query: Partial<ThreadQuery>): Promise<ThreadPage>;
  fetchChanges(since: number): Promise<ChangesReply>;
}

interface ThreadSyncOptions {
  transport: ThreadTransport;
  startTimer: StartTimer;
  /** What the device stored last time. */
  cached?: Thread;
  onChange(thread: Thread): void;
  /** After each catch-up, with its error if it failed. A temporary failure is tried again. */
  onSynced?(error?: unknown): void;
}

/**
 * Keeps one thread equal to the server's: join, then fetch, then apply what arrived meanwhile.
 * Fetches run one at a time and events wait for them, so no page is older than the thread it joins.
 */
export class ThreadSync {
  thread: Thread | undefined;
  private waiting: (ThreadChanges | Receipt)[] = [];
  private fetches: Promise<unknown> = Promise.resolve();
  private unfinished = 0;
  private nextCatchUp: Promise<void> | undefined;
  private failures = 0;
  private cancelRetry: (() => void) | undefined;
  private stopped = false;

  constructor(private readonly options: ThreadSyncOptions) {
    this.thread = options.cached;
  }

  /** Call on opening the thread, on reconnecting and on coming to the front. Never rejects. */
  catchUp(): Promise<void> {
    this.cancelRetry?.();
    this.nextCatchUp ??= this.inTurn(async () => {
      this.nextCatchUp = undefined;
      try {
        await this.options.transport.join();
        await this.fetchMissed();
        this.failures = 0;
        if (!this.stopped) this.options.onSynced?.();
      } catch (error) {
        this.retryAfter(error);
      }
    });
    return this.nextCatchUp;
  }

  /** Takes any of the four thread events, or a `receipt`. */
  receive(event: ThreadChanges | Receipt): void {
    this.waiting.push(event);
    if (this.unfinished === 0) this.applyWaiting();
  }

  /** Takes the answer to this device's own write, and resolves once the thread shows it or a fetch has failed. */
  async acknowledge(message: Message): Promise<void> {
    const { id: messageId, threadId, readAt, confirmedAt = null, answer, answeredAt } = message;
    if (readAt) this.receive({ threadId, messageId, readAt, confirmedAt, answer, answeredAt });
    await this.fetches;
    if (message.revision > (this.thread?.revision ?? 0)) await this.catchUp();
  }

  loadOlder(): Promise<void> {
    return this.inTurn(async () => {
      const { thread } = this;
      if (!thread?.olderThan) return;
      this.extend(withOlder, thread, await this.options.transport.fetchPage({ before: thread.olderThan }));
    });
  }

  loadNewer(): Promise<void> {
    return this.inTurn(async () => {
      const { thread } = this;
      if (!thread?.newerThan) return;
      this.extend(withNewer, thread, await this.options.transport.fetchPage({ after: thread.newerThan }));
    });
  }

  /** Makes sure that the run holds this position, replacing it with the page around it if need be. */
  jumpTo(position: number): Promise<void> {
    return this.inTurn(async () => {
      if (this.thread?.messages.some((message) => message.position === position)) return;
      await this.load({ around: position });
    });
  }

  jumpToLatest(): Promise<void> {
    return this.inTurn(async () => {
      if (this.thread?.newerThan !== null) await this.load({});
    });
  }

  stop(): void {
    this.stopped = true;
    this.cancelRetry?.();
  }

  private inTurn(fetch: () => Promise<void>): Promise<void> {
    this.unfinished += 1;
    const done = this.fetches
      .then(() => (this.stopped ? undefined : fetch()))
      .finally(() => {
        this.unfinished -= 1;
        this.applyWaiting();
      });
    this.fetches = done.catch(() => undefined);
    return done;
  }

  private async fetchMissed(): Promise<void> {
    for (;;) {
      const { thread } = this;
      if (!thread) return this.load({});
      const reply = await this.options.transport.fetchChanges(thread.revision);
      if ('reload' in reply) return this.load({});
      this.set(applyChanges(thread, reply));
      if (!reply.more || this.stopped) return;
    }
  }

  private async load(query: Partial<ThreadQuery>): Promise<void> {
    this.set(threadFrom(await this.options.transport.fetchPage(query)));
  }

  private extend(join: typeof withOlder, thread: Thread, page: ThreadPage): void {
    // A page from before the device's revision comes from a restored database.
    if (page.revision < thread.revision) void this.catchUp();
    else this.set(join(thread, page));
  }

  private applyWaiting(): void {
    const events = this.waiting.splice(0);
    let { thread } = this;
    let missed = false;
    for (const event of events) {
      if (!thread) missed = true;
      else if ('messageId' in event) thread = applyReceipt(thread, event);
      else if (needsCatchUp(thread, event)) missed = true;
      else thread = applyChanges(thread, event);
    }
    if (thread) this.set(thread);
    // After a failure the retry is already on its way, and a busy room must not hurry it.
    if (missed && this.failures === 0) void this.catchUp();
  }

  private retryAfter(error: unknown): void {
    if (this.stopped) return;
    this.failures += 1;
    this.cancelRetry?.();
    if (isTemporary(error)) {
      this.cancelRetry = this.options.startTimer(() => void this.catchUp(), retryDelay(this.failures));
    }
    this.options.onSynced?.(error);
  }

  private set(thread: Thread): void {
    if (thread === this.thread || this.stopped) return;
    this.thread = thread;
    this.options.onChange(thread);
  }
}
