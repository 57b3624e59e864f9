import { nameOfDay } from '@crew/core/shows/names';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useDebounce } from 'use-debounce';
import type { ScreenProps } from '@/app/params';
import { ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SearchBox } from '@/components/SearchBox';
import { MessageCard } from '@/components/talkback/MessageCard';
import { showQuery } from '@/lib/subjects/shows';
import { threadSummaryQuery } from '@/lib/subjects/talkback/groups';
import { searchQuery } from '@/lib/subjects/talkback/queries';
import { useOnline } from '@/lib/sync/connection';
import { Matches } from './components/Matches';

const TYPING_MS = 250;

export function SearchPage({ route }: ScreenProps<'Search'>): ReactElement {
  const showId = route.params?.showId;
  const show = useQuery({ ...showQuery(showId ?? ''), enabled: Boolean(showId) }).data;
  const ofThread = route.params?.threadId;
  const thread = useQuery({ ...threadSummaryQuery(ofThread ?? ''), enabled: Boolean(ofThread) }).data;
  const here = show ? { id: show.threadId, title: nameOfDay(show) } : thread;
  const online = useOnline();
  const [typed, setTyped] = useState('');
  const [scope, setScope] = useState<'here' | 'all'>('here');
  const [search] = useDebounce(typed.trim(), TYPING_MS);
  const threadId = scope === 'here' ? here?.id : undefined;
  const results = useInfiniteQuery({ ...searchQuery(search, threadId), enabled: search !== '' });

  function content(): ReactElement {
    if (!online && !results.data) {
      return (
        <EmptyState
          icon="wifi-off"
          title="Search needs a connection"
          hint="It runs when you are back online."
        />
      );
    }
    if (search === '') {
      return <EmptyState icon="search" title="Find a message" hint="Type a word, or the start of one." />;
    }
    return (
      <PagedList
        query={results}
        empty={<EmptyState icon="search" title="No messages found" hint="Try fewer or shorter words." />}
        renderItem={({ message, ...where }) => (
          <MessageCard
            where={where}
            message={message}
            stripe={message.kind === 'announcement' ? 'amber' : 'grey'}
            text={<Matches text={`${message.body} ${message.file?.name ?? ''}`.trim()} search={search} />}
            jumps
          />
        )}
      />
    );
  }

  return (
    <Screen back narrow title="Search talkback">
      <SearchBox label="Search messages" value={typed} onChange={setTyped} autoFocus />
      {here && (
        <ChipRow
          label="Where to search"
          options={[
            { value: 'here', label: here.title },
            { value: 'all', label: 'All threads' },
          ]}
          value={scope}
          onChange={setScope}
        />
      )}
      {content()}
    </Screen>
  );
}
