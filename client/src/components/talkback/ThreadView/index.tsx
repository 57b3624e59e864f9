import type { ThreadDescription } from '@crew/core/talkback/description';
import type { Message } from '@crew/core/talkback/schemas';
import { wasDeleted, type Thread } from '@crew/core/talkback/thread';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '@/components/Banner';
import { Box } from '@/components/Box';
import { AttachMenu } from '@/components/files/AttachMenu';
import { FileSheet } from '@/components/files/FileSheet';
import { QueryState } from '@/components/QueryState';
import { space } from '@/constants/layout';
import { registerDevice } from '@/lib/device/notifications';
import { useFileDrop } from '@/lib/device/pickers/drop';
import type { PickedFile } from '@/lib/device/pickers/picked-file';
import { useInFront } from '@/lib/helpers/in-front';
import { showToast } from '@/lib/helpers/overlays';
import { useSteadyCallback } from '@/lib/helpers/steady-callback';
import type { FileSummary } from '@/lib/subjects/files';
import { useIntent } from '@/lib/subjects/talkback/drafts';
import type { LiveThread, ThreadRef } from '@/lib/subjects/talkback/live-thread';
import type { ListedMessage } from '@/lib/subjects/talkback/outgoing';
import { nudge } from '@/lib/subjects/talkback/queries';
import { useLiveThread } from '@/lib/subjects/talkback/threads';
import { uploadFiles } from '@/lib/subjects/uploads';
import { Composer } from './components/Composer';
import { ConfirmationsSheet } from './components/ConfirmationsSheet';
import { MessageActions } from './components/MessageActions';
import { MessageList } from './components/MessageList';
import { OwedDock } from './components/OwedDock';
import { PinnedBar } from './components/PinnedBar';
import { QuickReplies } from './components/QuickReplies';
import { Readers } from './components/Readers';
import { Uploads } from './components/Uploads';
import { ThreadContext, type ThreadTools } from './context';
import { useJumps } from './use-jumps';
import { useListedMessages, useOpened } from './use-listed-messages';
import { useSpace } from './use-space';

interface ThreadViewProps {
  /** Keep it the same object until it changes, or every row is drawn again. */
  description: ThreadDescription;
}

/** A whole thread: its pins, its messages and the means to write. */
export function ThreadView({ description }: ThreadViewProps): ReactElement | null {
  const live = useLiveThread(description);
  return live ? <OpenThread description={description} live={live} /> : null;
}

/** Draws nothing. While it is mounted, a thread that is closed and opened again keeps its messages and its place. */
export function KeepThread(ref: ThreadRef): null {
  useLiveThread(ref);
  return null;
}

const lostFile = ({ messages }: Thread, file: FileSummary): boolean =>
  !messages.some(({ fileId }) => fileId === file.id);

function OpenThread({ description, live }: ThreadViewProps & { live: LiveThread }): ReactElement {
  const inFront = useInFront();
  const { threadId, showId, readOnlyReason } = description;
  const readOnly = readOnlyReason !== null;
  const { place, jumpTo, jumpToLatest } = useJumps(live);
  const [acting, setActing] = useOpened<ListedMessage>(
    live,
    (thread, one) => !one.queued && wasDeleted(thread, one),
  );
  const [tracking, setTracking] = useOpened<Message>(live, wasDeleted);
  const [intent, changeIntent] = useIntent(threadId);
  const [repliesBegun, setRepliesBegun] = useState(0);
  const [attaching, setAttaching] = useState(false);
  const [file, setFile] = useOpened(live, lostFile);
  const [space, measureSpace] = useSpace();
  const [typed, setTyped] = useState(false);
  const writing = typed || Boolean(intent.announcing || intent.replyTo);
  const short = space !== 'ample';
  const composerOnly = short && writing && !readOnly;
  const inOneRow = space === 'short-and-wide';
  const drop = useFileDrop(sendFiles);
  const nudging = useMutation({ mutationFn: (message: Message) => nudge(showId, message) });
  const { mutate: startNudge, reset: forgetNudge } = nudging;

  useEffect(() => (inFront ? live.watch() : undefined), [live, inFront]);

  const tools = useMemo<ThreadTools>(
    () => ({
      description,
      readOnly,
      jumpTo,
      openActions: setActing,
      openFile: setFile,
      openConfirmations(message) {
        forgetNudge();
        setTracking(message);
      },
      nudge(message) {
        startNudge(message);
        setTracking(message);
      },
    }),
    [description, readOnly, jumpTo, forgetNudge, startNudge, setActing, setFile, setTracking],
  );

  const onSent = useSteadyCallback(() => {
    jumpToLatest();
    // Settings offers it again, and the message has gone either way.
    registerDevice().catch(() => undefined);
  });
  const attach = useCallback(() => setAttaching(true), []);

  // Text that is still in the box keeps its Reply and Announce when a quick reply or a file goes before it.
  const onQuickReply = useSteadyCallback(() => {
    if (!typed && intent.replyTo) changeIntent({ replyTo: undefined });
    onSent();
  });

  function beginReply({ id, position, revision, senderName }: Message): void {
    changeIntent({ replyTo: { id, position, revision, senderName } });
    setRepliesBegun(repliesBegun + 1);
  }

  function sendFiles(files: PickedFile[]): void {
    if (readOnly) return showToast(readOnlyReason);
    void uploadFiles(files, { showId, threadId, intent });
    if (!typed) changeIntent({ announcing: false, replyTo: undefined });
    jumpToLatest();
  }

  return (
    <ThreadContext value={tools}>
      <View ref={drop.ref} onLayout={measureSpace} style={[styles.tab, short && styles.short]}>
        {!composerOnly && <PinnedBar live={live} />}
        <History live={live} place={place} inFront={inFront} onLatest={jumpToLatest} />
        <Uploads />
        {!readOnly && <OwedDock live={live} inFront={inFront} short={short} />}
        {drop.hovering && !readOnly && (
          <Banner tone="info" icon="upload" message={`Drop to send it. ${description.readers}`} />
        )}
        {readOnly ? (
          <Banner icon="lock" message={readOnlyReason} />
        ) : (
          <Box style={[styles.foot, inOneRow && styles.row]}>
            {!composerOnly && (
              <Box style={inOneRow && styles.fill}>
                <QuickReplies replyTo={intent.replyTo} onSent={onQuickReply} />
              </Box>
            )}
            <Box style={inOneRow && styles.fill}>
              <Readers />
              <Composer
                live={live}
                intent={intent}
                onIntent={changeIntent}
                repliesBegun={repliesBegun}
                short={short}
                onAttach={attach}
                onSent={onSent}
                onTyped={setTyped}
              />
            </Box>
          </Box>
        )}
      </View>
      {attaching && (
        <AttachMenu
          title={`${intent.announcing ? 'Announce' : 'Send'} to ${showId ? 'the crew' : description.title}`}
          onPicked={sendFiles}
          onClose={() => setAttaching(false)}
        />
      )}
      {file && <FileSheet file={file} onClose={() => setFile(undefined)} />}
      {acting && (
        <MessageActions
          live={live}
          chosen={acting}
          onReply={beginReply}
          onClose={() => setActing(undefined)}
        />
      )}
      {tracking && (
        <ConfirmationsSheet message={tracking} nudging={nudging} onClose={() => setTracking(undefined)} />
      )}
    </ThreadContext>
  );
}

type HistoryProps = Omit<ComponentProps<typeof MessageList>, 'messages' | 'thread'>;

/** The only part that follows every message, so that the composer is left alone while they arrive. */
function History(props: HistoryProps): ReactElement {
  const { live } = props;
  const { thread, error } = useStore(live.state);
  const messages = useListedMessages(live.ref.threadId, thread);
  // What is queued shows even where the thread itself has never loaded.
  const data = thread || messages.length > 0 ? messages : undefined;
  return (
    <Box style={styles.history}>
      <QueryState query={{ data, error, refetch: () => live.sync.catchUp() }}>
        {() => <MessageList {...props} thread={thread} messages={messages} />}
      </QueryState>
    </Box>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, gap: space.sm },
  // Whatever still does not fit goes off the top, so that the composer stays above the keyboard.
  short: { justifyContent: 'flex-end', overflow: 'hidden' },
  foot: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  fill: { flex: 1 },
  history: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
});
