import type { Page } from '@crew/core/paging';
import type { InboxThread } from '@crew/core/talkback/inbox';
import { withSilentDaysByDate } from '@crew/core/talkback/inbox-order';
import { useFocusEffect } from '@react-navigation/native';
import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '@/app/params';
import { Badge, CountBadge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { inputBox } from '@/components/Input';
import { Label } from '@/components/Label';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { MessageCard } from '@/components/talkback/MessageCard';
import { NewMessageSheet } from '@/components/talkback/NewMessageSheet';
import { NotificationPrompt } from '@/components/talkback/NotificationPrompt';
import { Touchable } from '@/components/Touchable';
import { radius, space } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { messageQueue } from '@/lib/subjects/talkback/outgoing';
import { useHasPass } from '@/lib/session';
import { inboxQuery } from '@/lib/subjects/talkback/queries';
import { refreshInbox } from '@/lib/subjects/talkback/unread';
import { Owed } from './components/Owed';
import { TourChips } from './components/TourChips';

type Pages = InfiniteData<Page<InboxThread & { id: string }>>;

/** Page by page, so that loading more moves no row. */
const inReadingOrder = (data: Pages): Pages => ({
  ...data,
  pages: data.pages.map((page) => ({ ...page, items: withSilentDaysByDate(page.items, Date.now()) })),
});

export function InboxPage({ navigation }: ScreenProps<'Inbox'>): ReactElement {
  const colors = useColors();
  const [writing, setWriting] = useState(false);
  const threads = useInfiniteQuery({ ...inboxQuery, select: inReadingOrder });
  const refused = messageQueue.useEntries().filter(({ refusal }) => refusal);
  // What was said in a thread while it was on screen told the inbox nothing.
  const hasPass = useHasPass();
  useFocusEffect(refreshInbox);

  return (
    <Screen
      title="Talkback"
      narrow
      footer={!hasPass && <Button grow label="New message" icon="edit" onPress={() => setWriting(true)} />}
    >
      <Touchable
        onPress={() => navigation.navigate('Search')}
        style={[
          inputBox,
          styles.search,
          { backgroundColor: colors.surface, borderColor: colors.inputBorder },
        ]}
      >
        <Icon name="search" color="muted" />
        <Label color="muted">Search messages</Label>
      </Touchable>
      <PagedList
        query={threads}
        header={
          <View style={styles.header}>
            <NotificationPrompt />
            <TourChips />
            <Owed />
          </View>
        }
        empty={
          <EmptyState
            icon="message-square"
            title="No threads yet"
            hint="Each show that you are on or follow has one here. You can also write to one person or a group."
          />
        }
        renderItem={({ show, thread, threadId, lastMessage, unreadCount, muted }) => (
          <MessageCard
            where={{ show, thread }}
            message={lastMessage}
            stripe={unreadCount > 0 && !muted ? 'blue' : 'grey'}
          >
            {refused.some(({ payload }) => payload.threadId === threadId) && (
              <Badge label="Not sent" status="red" />
            )}
            {muted && <Label variant="caps">Muted</Label>}
            <CountBadge count={unreadCount} />
          </MessageCard>
        )}
      />
      {writing && <NewMessageSheet onClose={() => setWriting(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { flexDirection: 'row', alignItems: 'center', gap: space.md, borderRadius: radius.button },
  header: { gap: space.md },
});
