import { describeThread } from '@crew/core/talkback/description';
import { THREAD_CAPTIONS } from '@crew/core/talkback/readers';
import { deviceZone } from '@crew/core/time/zones';
import { useQuery } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import type { ScreenProps } from '@/app/params';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ThreadView } from '@/components/talkback/ThreadView';
import { threadSummaryQuery } from '@/lib/subjects/talkback/groups';
import { isHidden } from '@/lib/sync/queries';
import { ThreadMenu } from './components/ThreadMenu';

/** A tour's or a group's thread. A day's is a tab of that day. */
export function ThreadPage({ route, navigation }: ScreenProps<'Thread'>): ReactElement {
  const { threadId } = route.params;
  const query = useQuery(threadSummaryQuery(threadId));
  const thread = query.data;
  const description = useMemo(() => thread && describeThread(thread, deviceZone()), [thread]);
  return (
    <Screen
      back
      narrow
      title={thread?.title ?? 'Talkback'}
      subtitle={thread && THREAD_CAPTIONS[thread.kind]}
      menu={thread && description && <ThreadMenu thread={thread} description={description} />}
    >
      {isHidden(query.error) ? (
        <EmptyState
          icon="lock"
          title="You are not in this thread"
          hint="A group is open only to its people, and a tour’s thread to its party and the PMs."
          action={{ label: 'Go to Talkback', onPress: () => navigation.popTo('Inbox') }}
        />
      ) : (
        <QueryState key={threadId} query={{ ...query, data: description }}>
          {(described) => <ThreadView description={described} />}
        </QueryState>
      )}
    </Screen>
  );
}
