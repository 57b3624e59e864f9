import { entriesOf, type OutboxEntry, type OutboxKind } from '@crew/core/outbox/entry';
import { Outbox } from '@crew/core/outbox/outbox';
import { focusManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { accountScope, accountStorage } from '@/lib/device/storage';
import { startTimer } from '@/lib/helpers/timers';
import { getSocket } from '@/lib/sync/socket';
import { refreshUnsentSoon } from '@/lib/sync/unsent';
import { joinTabs } from './tabs';

const useListed = create<{ entries: readonly OutboxEntry[] }>(() => ({ entries: [] }));
let current: { outbox: Outbox; kinds: OutboxKind<unknown>[] } | undefined;

/** For `connectAccount` alone. Returns a function that closes it, and leaves its entries stored. */
export function openOutbox(kinds: OutboxKind<unknown>[]): () => void {
  // Storage that cannot be read now is read again before the next send.
  const refresh = (): void => void outbox.refresh().catch(() => undefined);
  const followSocket = (): void => outbox.setConnected(socket.connected);
  const socket = getSocket().on('connect', followSocket).on('disconnect', followSocket);
  const tabs = joinTabs(accountScope(), refresh);
  const storage = accountStorage();
  const outbox = new Outbox({
    kinds,
    storage: {
      entries: storage.entries,
      set: (key, value) => storage.set(key, value).then(tabs.tell),
      remove: (key) => storage.remove(key).then(tabs.tell),
    },
    now: Date.now,
    startTimer,
    exclusively: tabs.exclusively,
    onChange(entries) {
      useListed.setState({ entries });
      // The change may be another tab's.
      refreshUnsentSoon();
    },
  });

  const stopRefreshing = focusManager.subscribe((focused) => focused && refresh());
  current = { outbox, kinds };
  followSocket();
  refresh();
  return () => {
    stopRefreshing();
    outbox.stop();
    tabs.stopListening();
    useListed.setState({ entries: [] });
  };
}

/** The outbox of the open organisation. A screen that is closing with it gets the stopped one. */
export function getOutbox(): Outbox {
  if (!current) throw new Error('Sign in to an organisation first.');
  return current.outbox;
}

/** Whether anything is being sent, or waiting to be. */
export const isOutboxBusy = (): boolean => useListed.getState().entries.some(({ refusal }) => !refusal);

export interface Queue<Payload> {
  kind: OutboxKind<Payload>;
  /** Lists the entry at once, and resolves when it is stored. With a reason to `hold` it, it waits for Retry. */
  add(id: string, payload: Payload, hold?: string): Promise<void>;
  /** Corrects a waiting or refused entry. The server may have its earlier payload, and is sent this one too. */
  replace(id: string, payload: Payload): Promise<void>;
  retry(id: string): Promise<void>;
  discard(id: string): Promise<void>;
  entries(): OutboxEntry<Payload>[];
  /** Oldest first. The caller renders again only when one of the chosen entries changes. */
  useEntries(where?: (payload: Payload) => boolean): OutboxEntry<Payload>[];
}

/** The way to one sort of write in the outbox. List it in `kinds.ts`, so that it is sent after a restart too. */
export function defineQueue<Payload>(kind: OutboxKind<Payload>): Queue<Payload> {
  return {
    kind,
    add: (id, payload, hold) =>
      current?.kinds.includes(kind)
        ? current.outbox.add(kind, id, payload, hold)
        : Promise.reject(new Error(`No open outbox sends a ${kind.name}.`)),
    replace: (id, payload) => getOutbox().replace(kind, id, payload),
    retry: (id) => getOutbox().retry(id),
    discard: (id) => getOutbox().discard(id),
    entries: () => entriesOf(useListed.getState().entries, kind),
    useEntries: (where = () => true) =>
      useListed(
        useShallow(({ entries }) => entriesOf(entries, kind).filter(({ payload }) => where(payload))),
      ),
  };
}
