import type { TalkbackEvents } from '@crew/core/talkback/events';
import type { Notification } from '@crew/core/talkback/notifications';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useDebouncedCallback, useThrottledCallback } from 'use-debounce';
import { dismissNotifications, raiseNotification, targetOf } from '@/lib/notifications';
import { notifier } from '@/lib/notifications/notifier';
import type { Target } from '@/lib/notifications/types';
import { getOutbox } from '@/lib/outbox';
import { showToast } from '@/lib/overlays';
import { getSocket } from '@/lib/socket';
import { keepInboxCopy } from '@/lib/talkback/queries';
import { refreshThread } from '@/lib/talkback/threads';
import { refreshInbox } from '@/lib/talkback/unread';

const REFRESH_EVERY_MS = 2_000;

/** Sends what is queued, raises notifications, and keeps badges and the threads not on screen current. */
export function TalkbackBackground(): null {
  const navigation = useNavigation();
  const showsByThread = useRef(new Map<string, string | undefined>());

  const refreshSoon = useThrottledCallback(() => {
    refreshInbox();
    for (const [threadId, showId] of showsByThread.current) void refreshThread(threadId, showId);
    showsByThread.current.clear();
  }, REFRESH_EVERY_MS);

  const keepInboxCopySoon = useDebouncedCallback(keepInboxCopy, REFRESH_EVERY_MS);

  useEffect(() => {
    function open({ showId, messageId }: Target): void {
      navigation.navigate('Show', { showId, messageId, tab: messageId ? 'talkback' : 'schedule' });
    }

    function onChanged({ threadId, showId }: { threadId: string; showId?: string }): void {
      showsByThread.current.set(threadId, showId);
      refreshSoon();
    }

    function onNotification(notification: Notification): void {
      const { kind, body, showId, message } = notification;
      if (message) onChanged({ threadId: message.threadId, showId });
      // The PM is told that a nudge arrived, so it shows even where notifications are refused.
      if (kind === 'nudge') showToast(body, { label: 'Open', onPress: () => open(targetOf(notification)) });
      // The badges still tell of one that the system would not show.
      raiseNotification(notification).catch(() => undefined);
    }

    function onWithdrawn({ threadId, ids }: TalkbackEvents['withdrawn']): void {
      dismissNotifications((id, { messageId = id }) => ids.includes(messageId));
      onChanged({ threadId });
      keepInboxCopySoon();
    }

    getOutbox();
    const socket = getSocket();
    socket.on('notification', onNotification).on('unread', onChanged).on('withdrawn', onWithdrawn);
    socket.on('connect', keepInboxCopySoon);
    keepInboxCopySoon();
    const stopOpening = notifier.onOpen(open);
    return () => {
      socket.off('notification', onNotification).off('unread', onChanged).off('withdrawn', onWithdrawn);
      socket.off('connect', keepInboxCopySoon);
      stopOpening();
      refreshSoon.cancel();
      keepInboxCopySoon.cancel();
    };
  }, [navigation, refreshSoon, keepInboxCopySoon]);

  // They would lead into an account or organisation that has been left.
  useEffect(() => () => dismissNotifications(() => true), []);

  return null;
}
