import { counted } from '@crew/core/counted';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import type { ScreenProps } from '@/app/params';
import { Banner } from '@/components/Banner';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { isForSchedule } from '@/lib/device/storage/keys';
import { useHeldRows } from '@/lib/helpers/held-rows';
import { showFailure } from '@/lib/helpers/overlays';
import { useMe } from '@/lib/session';
import { switchOrganisation } from '@/lib/session/organisations';
import { refreshUnsent, useUnsent } from '@/lib/sync/unsent';
import { UnsentCard } from './components/UnsentCard';
import type { Description } from './kinds';

export function UnsentPage({ navigation }: ScreenProps<'Unsent'>): ReactElement {
  const { memberships } = useMe();
  const { items, error = null } = useUnsent();
  // Held here, so that it stays open if its item is sent meanwhile.
  const [editing, setEditing] = useState<Pick<Description, 'editor'>>({});
  useEffect(() => void refreshUnsent(), []);

  // One organisation does not show what was written for another.
  const here = useMemo(
    () =>
      (items ?? []).flatMap((item) =>
        item.standing === 'elsewhere' ? [] : { ...item, id: item.scope + item.key },
      ),
    [items],
  );
  const { rows, hold, hasLeft, release } = useHeldRows(here);
  useEffect(() => navigation.addListener('blur', release), [navigation, release]);
  const elsewhere = memberships.flatMap(({ orgId, name }) => {
    const count = items?.filter((item) => item.standing === 'elsewhere' && item.orgId === orgId).length;
    return count ? { orgId, name, count } : [];
  });

  return (
    <Screen narrow title="Unsent">
      {elsewhere.map(({ orgId, name, count }) => (
        <Banner
          key={orgId}
          message={`${counted(count, 'item waits', 'items wait')} until you open ${name}`}
          action={{ label: 'Open', onPress: () => switchOrganisation(orgId).catch(showFailure) }}
        />
      ))}
      <CardList
        query={{ data: items && rows, error, refetch: refreshUnsent }}
        empty={
          <EmptyState
            icon="check-circle"
            title={elsewhere.length > 0 ? 'Nothing is waiting here' : 'Nothing is waiting'}
            hint="Messages, files and hours that have not reached the server are kept here, with your drafts."
          />
        }
        renderItem={(item) => (
          <UnsentCard
            item={item}
            sent={hasLeft(item)}
            onRetry={() => hold(item)}
            onDiscard={release}
            onEdit={(editor) => setEditing({ editor })}
            onOpenThread={(threadId) => navigation.navigate('Thread', { threadId })}
            onOpenShow={(showId) =>
              navigation.navigate('Show', {
                showId,
                tab: isForSchedule(item.key) ? 'schedule' : 'talkback',
              })
            }
          />
        )}
      />
      {editing.editor?.(() => setEditing({}))}
    </Screen>
  );
}
