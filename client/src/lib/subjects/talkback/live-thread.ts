import { isTemporary } from '@crew/core/refusal';
import { THREAD_COPY_EVENTS } from '@crew/core/talkback/events';
import type { ChangesReply, Message, Receipt, ThreadChanges } from '@crew/core/talkback/schemas';
import { ThreadSync } from '@crew/core/talkback/sync';
import { trimmed, type Thread } from '@crew/core/talkback/thread';
import type { QueryKey } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { startTimer } from '@/lib/helpers/timers';
import { call } from '@/lib/sync/api';
import { keepData, queryClient } from '@/lib/sync/queries';
import { declareQuery, type DeclaredQuery } from '@/lib/sync/queries/declaration';
import { askSocket, getSocket } from '@/lib/sync/socket';
import { forgetMessages } from './withdrawal';

/** How many of a thread's latest messages stay on the device. */
const KEPT_MESSAGES = 60;
/** After an event is drawn, those that follow within this time are drawn together. */
const BATCH_MS = 150;

export const COPY_SUBJECT = 'thread';

export interface ThreadRef {
  /** Only a day's thread has one. */
  showId?: string;
  threadId: string;
}

/** What a thread's queries are kept under and forgotten with: its day, or else the thread itself. */
export const keeperOf = ({ showId, threadId }: ThreadRef): string => showId ?? threadId;
export const keptWith = ({ showId, threadId }: ThreadRef): Partial<ThreadRef> =>
  showId ? { showId } : { threadId };

export const copyKeyOf = (ref: ThreadRef): QueryKey => [COPY_SUBJECT, keeperOf(ref), ref.threadId];

interface ThreadState {
  thread: Thread | undefined;
  /** Why the latest catch-up failed. */
  error: Error | null;
}

/** One thread, bound to the socket, the API and the device's copy. */
export class LiveThread {
  readonly state = createStore<ThreadState>(() => ({ thread: undefined, error: null }));
  readonly sync: ThreadSync;
  private readonly copyQuery: DeclaredQuery;
  private readonly socket = getSocket();
  private watchers = 0;
  private readonly arrived: (ThreadChanges | Receipt)[] = [];
  private batching = false;

  constructor(readonly ref: ThreadRef) {
    const { threadId } = ref;
    // Its own events keep it current.
    this.copyQuery = declareQuery(copyKeyOf(ref), { ...keptWith(ref), subjects: [], version: 1 });
    this.state.setState({ thread: this.copy });
    this.sync = new ThreadSync({
      transport: {
        join: async () => this.watchers > 0 && this.socket.connected && askSocket('join', { threadId }),
        fetchPage: (query) => call('GET /threads/:id/messages', { id: threadId, query }),
        fetchChanges: (since) => this.fetchChanges(since),
      },
      startTimer,
      cached: this.copy,
      onChange: (thread) => this.show(thread),
      onSynced: (error) => this.noteOutcome(error),
    });
    for (const event of THREAD_COPY_EVENTS) this.socket.on(event, this.receive);
  }

  /** Follows the thread as it happens, in place of notifications of plain messages. Returns a function that stops. */
  watch(): () => void {
    const catchUp = (): void => void this.sync.catchUp();
    this.watchers += 1;
    this.socket.on('connect', catchUp);
    catchUp();
    return () => {
      this.watchers -= 1;
      this.socket.off('connect', catchUp);
      // A socket that cannot be told has left its rooms anyway.
      if (this.watchers === 0) askSocket('leave', { threadId: this.ref.threadId }).catch(() => undefined);
    };
  }

  /** Comes back from an old part of the thread: to the device's copy when the server is out of reach. */
  async returnToLatest(): Promise<void> {
    try {
      await this.sync.jumpToLatest();
    } catch (error) {
      if (!this.copy) throw error;
      this.sync.thread = this.copy;
      this.state.setState({ thread: this.copy });
    }
  }

  /** Resolves once the thread shows the result of this device's own write. */
  acknowledge(message: Message): Promise<void> {
    this.applyArrived();
    return this.sync.acknowledge(message);
  }

  close(): void {
    this.applyArrived();
    this.sync.stop();
    for (const event of THREAD_COPY_EVENTS) this.socket.off(event, this.receive);
  }

  private async fetchChanges(since: number): Promise<ChangesReply> {
    const reply = await call('GET /threads/:id/changes', { id: this.ref.threadId, query: { since } });
    // They may have been deleted while this device could not be told.
    if ('removedIds' in reply) forgetMessages(reply.removedIds);
    return reply;
  }

  private get copy(): Thread | undefined {
    return queryClient.getQueryData<Thread>(this.copyQuery.queryKey);
  }

  private readonly receive = (event: ThreadChanges | Receipt): void => {
    if (event.threadId !== this.ref.threadId) return;
    this.arrived.push(event);
    if (!this.batching) this.drawBatch();
  };

  private drawBatch(): void {
    this.batching = this.arrived.length > 0;
    this.applyArrived();
    // Timed from after React has drawn them, so that a slow device gets its rest too.
    if (this.batching) startTimer(() => startTimer(() => this.drawBatch(), BATCH_MS), 0);
  }

  private applyArrived(): void {
    for (const event of this.arrived.splice(0)) this.sync.receive(event);
  }

  private show(thread: Thread): void {
    this.state.setState({ thread });
    if (thread.newerThan === null) keepData(this.copyQuery, trimmed(thread, KEPT_MESSAGES));
  }

  private noteOutcome(error: unknown): void {
    this.state.setState({ error: error instanceof Error ? error : null });
    if (!error || isTemporary(error)) return;
    this.sync.thread = undefined;
    this.state.setState({ thread: undefined });
    queryClient.removeQueries({ queryKey: this.copyQuery.queryKey });
  }
}
