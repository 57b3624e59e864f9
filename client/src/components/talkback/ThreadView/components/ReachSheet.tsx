import { joined } from '@crew/core/details/sheet-parts';
import { excerpt } from '@crew/core/talkback/rules';
import type { Message, Reached } from '@crew/core/talkback/schemas';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Label } from '@/components/Label';
import { PhoneButton } from '@/components/PhoneButton';
import { QueryState } from '@/components/QueryState';
import { RecyclingList } from '@/components/RecyclingList';
import { Sheet } from '@/components/Sheet';
import { describeReach } from '@/components/talkback/Reach/steps';
import { TextUnreached } from '@/components/talkback/Reach/TextUnreached';
import { reachQuery } from '@/lib/subjects/notifications';
import { useThreadTools } from '../context';
import { PersonLine } from './PersonLine';

const STEPS: Reached['reach'][] = ['none', 'mail', 'device'];

function renderPerson({ item }: { item: Reached }): ReactElement {
  const { displayName, department, phone, reach } = item;
  return (
    <PersonLine name={displayName} detail={joined(department, describeReach(item))}>
      {phone && reach !== 'device' && <PhoneButton name={displayName} phone={phone} />}
    </PersonLine>
  );
}

/** For a PM: how far an automatic post has got with each person, the furthest behind first. */
export function ReachSheet({ message, onClose }: { message: Message; onClose: () => void }): ReactElement {
  const { showId, title } = useThreadTools().description;
  const query = useQuery(reachQuery(showId, message.id));
  const at = (step: Reached['reach']): Reached[] => query.data?.filter(({ reach }) => reach === step) ?? [];
  return (
    <Sheet fill title="Who was reached" onClose={onClose}>
      <Label numberOfLines={2}>{excerpt(message)}</Label>
      <QueryState query={query}>
        {() => (
          <RecyclingList
            tabIndex={0}
            data={STEPS.flatMap(at)}
            keyExtractor={({ memberId }) => memberId}
            renderItem={renderPerson}
            ListHeaderComponent={<TextUnreached message={message} title={title} unreached={at('none')} />}
            ListEmptyComponent={
              <EmptyState
                icon="bell"
                title="Nothing is recorded for this post"
                hint="If an announcement came with it, tap that one’s count."
              />
            }
          />
        )}
      </QueryState>
    </Sheet>
  );
}
