import type { Message } from '@crew/core/talkback/schemas';
import { findMessage, type Thread } from '@crew/core/talkback/thread';
import type { FetchQueryOptions } from '@tanstack/react-query';
import { useLayoutEffect, useState } from 'react';
import { queryClient } from '@/lib/sync/queries';
import { declareQuery } from '@/lib/sync/queries/declaration';
import { COPY_SUBJECT, copyKeyOf, keeperOf, keptWith, LiveThread, type ThreadRef } from './live-thread';

const held = new Map<string, { live: LiveThread; holders: number }>();

/** A screen and the work in the background share one LiveThread, which closes when the last lets go. */
function hold(ref: ThreadRef): { live: LiveThread; release: () => void } {
  const entry = held.get(ref.threadId) ?? { live: new LiveThread(ref), holders: 0 };
  const { live } = entry;
  entry.holders += 1;
  held.set(ref.threadId, entry);

  function release(): void {
    entry.holders -= 1;
    if (entry.holders > 0) return;
    held.delete(ref.threadId);
    live.close();
    // The device's copy stood still while an old part was open.
    if (live.sync.thread?.newerThan) void refreshThread(ref.threadId);
  }
  return { live, release };
}

async function whileHeld(ref: ThreadRef, task: (live: LiveThread) => Promise<void>): Promise<void> {
  const { live, release } = hold(ref);
  await task(live).finally(release);
}

/** Undefined for a thread that is neither open nor on this device. */
function knownRef(threadId: string): ThreadRef | undefined {
  const copies = queryClient.getQueryCache().findAll({ queryKey: [COPY_SUBJECT] });
  const copy = copies.find(({ queryKey }) => queryKey[2] === threadId);
  return copy ? { showId: copy.meta?.showId, threadId } : held.get(threadId)?.live.ref;
}

export const keptThread = (ref: ThreadRef): Thread | undefined => queryClient.getQueryData(copyKeyOf(ref));

/** A message as the device's copy of its thread has it. */
export function keptMessage(threadId: string, id: string): Message | undefined {
  const thread = keptThread(knownRef(threadId) ?? { threadId });
  return thread && findMessage(thread, id);
}

/** Brings the device's copy up to date. Given `ref`, it makes one if there is none. Never rejects. */
export async function refreshThread(
  threadId: string,
  ref: ThreadRef | undefined = knownRef(threadId),
): Promise<void> {
  if (!ref) return;
  await whileHeld(ref, async ({ sync, state }) => {
    await sync.catchUp();
    // The socket may outlast a short loss of signal, and would then list nothing. Fetching ahead asks again.
    if (state.getState().error)
      await queryClient.invalidateQueries({ queryKey: threadCopyQuery(ref).queryKey });
  });
}

/** Passes the answer to this device's own write to its thread, open or not. */
export async function acknowledge(message: Message): Promise<void> {
  const ref = knownRef(message.threadId);
  if (ref) await whileHeld(ref, (live) => live.acknowledge(message));
}

/** For fetching ahead. It holds only the revision that it reached, and goes stale when the thread has moved on. */
export function threadCopyQuery(ref: ThreadRef): FetchQueryOptions<number> {
  async function catchUp({ sync, state }: LiveThread): Promise<void> {
    await sync.catchUp();
    const { error } = state.getState();
    if (error) throw error;
  }
  return {
    ...declareQuery(['thread-fetched', keeperOf(ref)], {
      ...keptWith(ref),
      subjects: [ref.showId ? 'messages' : 'threads'],
      version: 1,
    }),
    queryFn: () => whileHeld(ref, catchUp).then(() => keptThread(ref)?.revision ?? 0),
  };
}

/** Undefined only in the first render, which is never painted. */
export function useLiveThread({ showId, threadId }: ThreadRef): LiveThread | undefined {
  const [thread, setThread] = useState<LiveThread>();
  useLayoutEffect(() => {
    const { live, release } = hold({ showId, threadId });
    setThread(live);
    return release;
  }, [showId, threadId]);
  return thread;
}
