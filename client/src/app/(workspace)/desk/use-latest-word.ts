import type { Message } from '@crew/core/talkback/schemas';
import type { Thread } from '@crew/core/talkback/thread';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import type { LiveThread } from '@/lib/subjects/talkback/live-thread';

const isAlert = ({ kind }: Message): boolean => kind === 'announcement' || kind === 'system';

const latestAlert = (thread: Thread | undefined): Message | undefined => thread?.messages.findLast(isAlert);

interface LatestWord {
  /** The latest announcement or automatic post, which chatter does not push away. */
  alert?: Message;
  /** The latest message since then. */
  word?: Message;
  isLoaded: boolean;
}

/**
 * It goes by the thread, not by notifications, which pass over whoever made a change: a desk is often signed in
 * as that PM. Nothing is marked as read, since nobody may be looking.
 */
export function useLatestWord(live: LiveThread, onAlert: () => void): LatestWord {
  const thread = useStore(live.state, (state) => state.thread);
  const tell = useEffectEvent(onAlert);

  useEffect(() => {
    /** Undefined until the thread has caught up, so that what was there already makes no sound. */
    let heardUpTo: number | undefined;
    const stopWatching = live.watch();
    const isInThePast = Boolean(live.sync.thread?.newerThan);
    void (isInThePast ? live.returnToLatest() : live.sync.catchUp())
      .catch(() => undefined)
      .then(() => (heardUpTo = live.state.getState().thread?.messages.at(-1)?.position ?? 0));
    const unsubscribe = live.state.subscribe((state) => {
      const position = latestAlert(state.thread)?.position ?? 0;
      if (heardUpTo === undefined || position <= heardUpTo) return;
      heardUpTo = position;
      tell();
    });
    return () => {
      unsubscribe();
      stopWatching();
    };
  }, [live]);

  const last = thread?.messages.at(-1);
  return {
    alert: latestAlert(thread),
    word: last && !isAlert(last) ? last : undefined,
    isLoaded: Boolean(thread),
  };
}
