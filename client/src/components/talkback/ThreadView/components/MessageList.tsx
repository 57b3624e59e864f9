import type { Thread } from '@crew/core/talkback/thread';
import { formatUnread } from '@crew/core/talkback/unread';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { RecyclingList } from '@/components/RecyclingList';
import { radius, SCREENFUL_AT_ONCE, space } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { useCovered } from '@/lib/helpers/in-front';
import { useMe } from '@/lib/session';
import type { LiveThread } from '@/lib/subjects/talkback/live-thread';
import type { ListedMessage } from '@/lib/subjects/talkback/outgoing';
import { useThreadTools } from '../context';
import { useAttention } from '../use-attention';
import { keepPlace, type Place } from '../use-jumps';
import { rowKey } from '../use-listed-messages';
import { useReading } from '../use-reading';
import { useThreadRows, type ThreadRow } from '../use-thread-rows';
import { visibleRows } from '../visible-rows';
import { MessageRow } from './MessageRow';

/** A message that only flew past has not been read. */
const SETTLE_MS = 300;
const AT_FOOT_PIXELS = 80;
const DRAWN_AHEAD_PIXELS = 200;
const HOLD_PLACE = { startRenderingFromBottom: true };

interface Props {
  live: LiveThread;
  thread: Thread | undefined;
  messages: ListedMessage[];
  place: Place;
  inFront: boolean;
  onLatest: () => void;
}

export function MessageList({ live, thread, messages, place, inFront, onLatest }: Props): ReactElement {
  const { jumpTo, readOnly, description } = useThreadTools();
  const { member } = useMe();
  const colors = useColors();
  const list = useRef<FlashListRef<ThreadRow>>(null);
  const following = useRef(place.position === undefined);
  const lastScroll = useRef({ offset: 0, foot: 0 });
  const [awayFromFoot, setAwayFromFoot] = useState(false);
  const [earliestSeen, setEarliestSeen] = useState<number>();
  const [failed, setFailed] = useState<'loadOlder' | 'loadNewer'>();
  const [footShown, setFootShown] = useState(place.position === undefined);
  const covered = useCovered();
  const { backlog, started, noteVisible } = useReading(inFront, covered);
  const inThePast = Boolean(thread?.newerThan);
  useAttention(live, inFront && !covered && footShown);

  const firstUnread =
    backlog &&
    messages.find(({ position, senderId }) => position > backlog.readPosition && senderId !== member.id);
  const backlogLoaded = backlog && (thread?.olderThan ?? 0) <= backlog.readPosition + 1;
  const belowTheLine = backlogLoaded ? firstUnread : undefined;
  const highlighted = place.resumed ? undefined : place.position;
  const [rows, unfold] = useThreadRows(messages, { firstUnread: belowTheLine, highlighted });

  const look = useDebouncedCallback(
    () => {
      if (!list.current) return;
      const visible = visibleRows(list.current, rows.length);
      const seen = visible
        .flatMap((index) => rows[index]?.all ?? [])
        .filter(({ queued }) => !queued)
        .sort((first, second) => first.position - second.position);
      const toTheEnd = !inThePast && visible.at(-1) === rows.length - 1;
      noteVisible(seen, toTheEnd);
      setFootShown(following.current);
      setAwayFromFoot(!toTheEnd && !following.current);
      const [first] = seen;
      if (first) setEarliestSeen((earliest = first.position) => Math.min(earliest, first.position));
    },
    SETTLE_MS,
    { maxWait: SETTLE_MS * 3 },
  );
  useEffect(() => void look(), [look, messages, inFront, covered, started, place]);

  function keepAtFoot(): void {
    if (following.current) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    look();
  }

  useEffect(() => {
    following.current = place.position === undefined;
    if (following.current) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [place]);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const offset = contentOffset.y;
    const foot = contentSize.height - layoutMeasurement.height;
    const last = lastScroll.current;
    // Rows that arrive move the foot away, and can pull the offset back as they are measured. Only going back
    // further than that explains stops the following.
    if (foot - offset < AT_FOOT_PIXELS) following.current = !inThePast;
    else if (last.offset - offset > Math.abs(foot - last.foot)) following.current = false;
    lastScroll.current = { offset, foot };
    setFootShown(following.current);
    look();
    notePlace();
  }

  function notePlace(): void {
    if (!list.current || !inFront) return;
    const [top = -1] = following.current ? [] : visibleRows(list.current, rows.length);
    keepPlace(live, rows[top]?.message.position);
  }

  function load(direction: 'loadOlder' | 'loadNewer'): void {
    setFailed(undefined);
    live.sync[direction]().catch(() => setFailed(direction));
  }

  function retryBanner(direction: 'loadOlder' | 'loadNewer', message: string): ReactElement | null {
    if (failed !== direction) return null;
    return <Banner message={message} action={{ label: 'Retry', onPress: () => load(direction) }} />;
  }

  const backlogStart = backlogLoaded ? firstUnread?.position : backlog && backlog.readPosition + 1;
  const backlogAbove =
    backlogStart !== undefined && earliestSeen !== undefined && earliestSeen > backlogStart;
  const floating = { backgroundColor: colors.surface, borderColor: colors.actionText };
  const { position: sought } = place;
  const soughtIndex = sought === undefined ? -1 : rows.findIndex(({ message }) => message.position >= sought);

  const renderRow = useCallback(
    ({ item }: { item: ThreadRow }) => (
      <MessageRow
        {...item}
        firstUnread={item.message === belowTheLine}
        highlighted={item.message.position === highlighted}
        onUnfold={unfold}
      />
    ),
    [belowTheLine, highlighted, unfold],
  );

  if (messages.length === 0 && !thread?.olderThan) {
    const invitation = description.showId
      ? 'Say something to the crew. Time changes are posted here too.'
      : 'Write the first one below.';
    const hint = readOnly ? undefined : invitation;
    return <EmptyState icon="message-square" title="No messages yet" hint={hint} />;
  }

  return (
    <View style={styles.fill}>
      {/* Above the list and not over it, where it could cover a Confirm button. */}
      {backlog && backlogAbove && (
        <Button
          icon="arrow-up"
          label={`${formatUnread(backlog.unreadCount)} new`}
          accessibilityLabel={`${formatUnread(backlog.unreadCount)} new: go to the first`}
          onPress={() => jumpTo(backlogStart)}
          variant="secondary"
          style={[styles.backlog, floating]}
        />
      )}
      <RecyclingList
        key={place.visit}
        ref={list}
        testID="thread"
        data={rows}
        keyExtractor={({ message }) => rowKey(message)}
        getItemType={({ message, all }) => (all.length > 1 ? 'run' : message.kind)}
        renderItem={renderRow}
        initialScrollIndex={soughtIndex < 0 ? undefined : soughtIndex}
        maintainVisibleContentPosition={HOLD_PLACE}
        drawDistance={DRAWN_AHEAD_PIXELS}
        overrideProps={SCREENFUL_AT_ONCE}
        onStartReached={() => load('loadOlder')}
        onStartReachedThreshold={1}
        onEndReached={() => load('loadNewer')}
        onScroll={onScroll}
        onLayout={keepAtFoot}
        onContentSizeChange={keepAtFoot}
        ListHeaderComponent={retryBanner('loadOlder', 'Could not load earlier messages')}
        ListFooterComponent={retryBanner('loadNewer', 'Could not load later messages')}
        keyboardShouldPersistTaps="handled"
      />
      {(awayFromFoot || inThePast) && (
        <IconButton
          icon="chevrons-down"
          label="Jump to latest"
          variant="secondary"
          onPress={onLatest}
          style={[styles.latest, floating]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backlog: { marginBottom: space.xs, alignSelf: 'center', borderRadius: radius.pill },
  latest: { position: 'absolute', right: space.xs, bottom: space.sm, borderRadius: radius.pill },
});
