import { useEffect } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { dismissNotifications, hush } from '@/lib/device/notifications';
import type { LiveThread } from '@/lib/subjects/talkback/live-thread';
import { refreshInbox } from '@/lib/subjects/talkback/unread';

const BADGES_EVERY_MS = 2_000;

/** An open thread is quiet only while its foot is in view. Covered or scrolled up, it notifies and counts. */
export function useAttention(live: LiveThread, footInView: boolean): void {
  const refreshBadgesSoon = useThrottledCallback(refreshInbox, BADGES_EVERY_MS);

  useEffect(() => {
    const { threadId } = live.ref;
    if (!footInView) return live.state.subscribe(() => refreshBadgesSoon());
    dismissNotifications((_id, target) => target.threadId === threadId);
    return hush(threadId);
  }, [live, footInView, refreshBadgesSoon]);

  // What arrived in the last moment was neither seen nor counted.
  useEffect(() => refreshInbox, []);
}
