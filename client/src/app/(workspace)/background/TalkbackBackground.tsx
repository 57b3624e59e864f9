import type { Changed } from '@crew/core/changes';
import type { ServerEvent, ServerEvents } from '@crew/core/events';
import type { ThreadCopyEvent } from '@crew/core/talkback/events';
import type { Notification } from '@crew/core/talkback/notifications';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useDebouncedCallback, useThrottledCallback } from 'use-debounce';
import { isInView, targetOf } from '@/lib/device/notifications';
import { notifier } from '@/lib/device/notifications/notifier';
import type { Target } from '@/lib/device/notifications/types';
import { dismissLayers, hideToast, showToast, useOverlays } from '@/lib/helpers/overlays';
import { keepSummary } from '@/lib/subjects/talkback/groups';
import type { ThreadRef } from '@/lib/subjects/talkback/live-thread';
import { keepInboxCopy } from '@/lib/subjects/talkback/queries';
import { keptMessage, refreshThread } from '@/lib/subjects/talkback/threads';
import { refreshInbox } from '@/lib/subjects/talkback/unread';
import { dismissLostShows, forgetIfDeleted, forgetMessages } from '@/lib/subjects/talkback/withdrawal';
import { getSocket, listenTo } from '@/lib/sync/socket';

const REFRESH_EVERY_MS = 2_000;

/** Catching up takes down the notifications of what was deleted while the device could not be told. */
async function checkTray(): Promise<void> {
  const shown = await dismissLostShows();
  for (const [threadId, showId] of new Map(shown.map((target) => [target.threadId, target.showId])))
    if (threadId) await refreshThread(threadId, { threadId, showId });
  for (const { threadId, messageId } of shown)
    if (threadId && messageId && !keptMessage(threadId, messageId)) await forgetIfDeleted(messageId);
}

/** Opens tapped notifications, and keeps badges and the threads not on screen current. */
export function TalkbackBackground(): null {
  const navigation = useNavigation();
  // With its ref, a thread is fetched even if the device has no copy of it yet.
  const changed = useRef(new Map<string, ThreadRef | undefined>());

  const refreshSoon = useThrottledCallback(() => {
    refreshInbox();
    for (const [threadId, ref] of changed.current) void refreshThread(threadId, ref);
    changed.current.clear();
  }, REFRESH_EVERY_MS);

  const keepInboxCopySoon = useDebouncedCallback(keepInboxCopy, REFRESH_EVERY_MS);

  const forgetLostShowsSoon = useThrottledCallback(() => {
    // Reconnecting tries again.
    dismissLostShows().catch(() => undefined);
  }, REFRESH_EVERY_MS);

  useEffect(() => {
    let nudged: { messageId?: string; toastId?: number } = {};

    async function open({ showId, threadId, messageId }: Target): Promise<void> {
      if (!(await dismissLayers())) return;
      if (showId)
        navigation.navigate('Show', { showId, messageId, tab: messageId ? 'talkback' : 'schedule' });
      else if (threadId) navigation.navigate('Thread', { threadId, messageId });
    }

    function onChanged({ threadId }: { threadId: string }, ref?: ThreadRef): void {
      changed.current.set(threadId, ref ?? changed.current.get(threadId));
      refreshSoon();
    }

    function onNotification(notification: Notification): void {
      const { kind, body, showId, message } = notification;
      if (!showId) keepSummary(notification.threadId);
      if (message && !isInView(notification)) onChanged(message, { threadId: message.threadId, showId });
      // The PM is told that a nudge arrived, so it shows even where notifications are refused.
      if (kind === 'nudge') {
        showToast(body, { label: 'Open', onPress: () => open(targetOf(notification)) });
        nudged = { messageId: message?.id, toastId: useOverlays.getState().toast?.id };
      }
    }

    function onWithdrawn({ threadId, ids }: ServerEvents['withdrawn']): void {
      if (ids.includes(nudged.messageId ?? '') && useOverlays.getState().toast?.id === nudged.toastId)
        hideToast();
      forgetMessages(ids);
      onChanged({ threadId });
      keepInboxCopySoon();
    }

    function onShowsChanged({ subject }: Changed): void {
      if (subject === 'shows' || subject === 'me') forgetLostShowsSoon();
    }

    function onConnect(): void {
      checkTray().catch(() => undefined);
    }

    const socket = getSocket().on('connect', onConnect);
    // Every event that the open threads and catching up do not take, so a new one must be handled here.
    const stopListening = listenTo<Exclude<ServerEvent, ThreadCopyEvent | 'missed' | 'cursor'>>({
      notification: onNotification,
      unread: (thread) => onChanged(thread),
      withdrawn: onWithdrawn,
      changed: onShowsChanged,
    });
    onConnect();
    const stopOpening = notifier.onOpen(open);
    return () => {
      socket.off('connect', onConnect);
      stopListening();
      stopOpening();
      refreshSoon.cancel();
      forgetLostShowsSoon.cancel();
      keepInboxCopySoon.cancel();
    };
  }, [navigation, refreshSoon, keepInboxCopySoon, forgetLostShowsSoon]);

  return null;
}
