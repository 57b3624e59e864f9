import { entriesOf, type OutboxEntry, type OutboxKind } from '@crew/core/outbox/entry';
import { Outbox } from '@crew/core/outbox/outbox';
import { OUTBOX_KEY_PREFIX } from '@crew/core/outbox/queue';
import { focusManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isInOrganisation } from '@/lib/session';
import { useSession } from '@/lib/session/store';
import { getSocket } from '@/lib/socket';
import { accountScope, accountStorage, storageOf } from '@/lib/storage';
import { schedule } from '@/lib/timers';
import { refreshUnsentSoon } from '@/lib/unsent';
import { joinTabs } from './tabs';

const kinds: OutboxKind<unknown>[] = [];
const useListed = create<{ entries: readonly OutboxEntry[] }>(() => ({ entries: [] }));
let current: Outbox | undefined;

function open(): Outbox {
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
    schedule,
    exclusively: tabs.exclusively,
    onChange(entries) {
      useListed.setState({ entries });
      // The change may be another tab's.
      refreshUnsentSoon();
    },
  });

  const stops = [
    focusManager.subscribe((focused) => focused && refresh()),
    useSession.subscribe(({ me }) => {
      if (isInOrganisation(me)) return;
      current = undefined;
      stops.forEach((stop) => stop());
      outbox.stop();
      tabs.stopListening();
      useListed.setState({ entries: [] });
    }),
  ];
  followSocket();
  refresh();
  return outbox;
}

/** The one outbox of this account in this organisation. It closes itself when either changes. */
export function getOutbox(): Outbox {
  return (current ??= open());
}

/** For an entry of an organisation that the account was removed from, whose outbox no longer opens. */
export async function discardStored(scope: string, { id, kind, payload }: OutboxEntry): Promise<void> {
  await storageOf(scope).remove(OUTBOX_KEY_PREFIX + id);
  await kinds.find(({ name }) => name === kind)?.release?.(payload);
}

export interface Queue<Payload> {
  /** Lists the entry at once, and resolves when it is stored. Rejects if it could not be. */
  add(id: string, payload: Payload): Promise<void>;
  /** Corrects a waiting or refused entry. The server may have its earlier payload, and is sent this one too. */
  replace(id: string, payload: Payload): Promise<void>;
  retry(id: string): Promise<void>;
  discard(id: string): Promise<void>;
  entries(): OutboxEntry<Payload>[];
  /** Oldest first. The caller renders again only when one of the chosen entries changes. */
  useEntries(where?: (payload: Payload) => boolean): OutboxEntry<Payload>[];
}

/** Adds a sort of write to the outbox. Call it once, at the top level of a module that `queues.ts` imports. */
export function defineQueue<Payload>(kind: OutboxKind<Payload>): Queue<Payload> {
  kinds.push(kind);
  return {
    add: (id, payload) => getOutbox().add(kind, id, payload),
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
