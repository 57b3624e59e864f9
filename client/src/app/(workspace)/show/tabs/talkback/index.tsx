import type { Show } from '@crew/core/shows/schemas';
import { READ_ONLY_REASON } from '@crew/core/talkback/rules';
import type { Message } from '@crew/core/talkback/schemas';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { ShowTabProps } from '@/app/params';
import { Banner } from '@/components/Banner';
import { QueryState } from '@/components/QueryState';
import { space } from '@/constants/layout';
import { useInFront } from '@/lib/in-front';
import { dismissNotifications, registerDevice } from '@/lib/notifications';
import type { LiveThread } from '@/lib/talkback/live-thread';
import type { ListedMessage } from '@/lib/talkback/outgoing';
import { nudge } from '@/lib/talkback/queries';
import { useLiveThread } from '@/lib/talkback/threads';
import { Composer } from './components/Composer';
import { ConfirmationsSheet } from './components/ConfirmationsSheet';
import { MessageActions } from './components/MessageActions';
import { MessageList } from './components/MessageList';
import { PinnedBar } from './components/PinnedBar';
import { QuickReplies } from './components/QuickReplies';
import { ThreadContext, type ThreadTools } from './context';
import { useJumps } from './useJumps';
import { useListedMessages } from './useListedMessages';

export function TalkbackTab({ show }: ShowTabProps): ReactElement | null {
  const live = useLiveThread(show);
  return live ? <ThreadView show={show} live={live} /> : null;
}

function ThreadView({ show, live }: { show: Show; live: LiveThread }): ReactElement {
  const inFront = useInFront();
  const readOnly = show.status === 'cancelled';
  const { place, jumpTo, jumpToLatest } = useJumps(live);
  const [acting, setActing] = useState<ListedMessage>();
  const [replyTo, setReplyTo] = useState<Message>();
  const [tracking, setTracking] = useState<Message>();
  const nudging = useMutation({ mutationFn: nudge });
  const { mutate: startNudge, reset: forgetNudge } = nudging;

  useEffect(() => {
    if (!inFront) return;
    dismissNotifications((_id, { showId, messageId }) => showId === show.id && messageId !== undefined);
    return live.watch();
  }, [live, inFront, show.id]);

  const tools = useMemo<ThreadTools>(
    () => ({
      show,
      readOnly,
      jumpTo,
      openActions: setActing,
      openConfirmations(message) {
        forgetNudge();
        setTracking(message);
      },
      nudge(message) {
        startNudge(message);
        setTracking(message);
      },
    }),
    [show, readOnly, jumpTo, forgetNudge, startNudge],
  );

  function onSent(): void {
    jumpToLatest();
    void registerDevice();
  }

  return (
    <ThreadContext value={tools}>
      <View style={styles.tab}>
        <PinnedBar live={live} />
        <History live={live} place={place} inFront={inFront} onLatest={jumpToLatest} />
        {readOnly ? (
          <Banner icon="lock" message={READ_ONLY_REASON} />
        ) : (
          <>
            <QuickReplies onSent={onSent} />
            <Composer replyTo={replyTo} onEndReply={() => setReplyTo(undefined)} onSent={onSent} />
          </>
        )}
      </View>
      {acting && (
        <MessageActions message={acting} onReply={setReplyTo} onClose={() => setActing(undefined)} />
      )}
      {tracking && (
        <ConfirmationsSheet message={tracking} nudging={nudging} onClose={() => setTracking(undefined)} />
      )}
    </ThreadContext>
  );
}

type HistoryProps = Omit<Parameters<typeof MessageList>[0], 'messages' | 'thread'>;

/** The only part that follows every message, so that the composer is left alone while they arrive. */
function History(props: HistoryProps): ReactElement {
  const { live } = props;
  const { thread, error } = useStore(live.state);
  const messages = useListedMessages(live.ref.threadId, thread);
  // What is queued shows even where the thread itself has never loaded.
  const data = thread || messages.length > 0 ? messages : undefined;
  return (
    <View style={styles.history}>
      <QueryState query={{ data, error, fetchStatus: 'idle', refetch: () => live.sync.catchUp() }}>
        {() => <MessageList {...props} thread={thread} messages={messages} />}
      </QueryState>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, gap: space.sm },
  history: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
});
