import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useIsManager } from '@/lib/session';
import type { When } from '../use-show-list';

export function NoShows({ when, hasOthers }: { when: When; hasOthers: boolean }): ReactElement {
  const navigation = useNavigation();
  const isManager = useIsManager();
  if (when === 'past') {
    return <EmptyState icon="archive" title="No past shows" hint="A show moves here once its day is over." />;
  }
  const title = hasOthers ? 'No upcoming shows' : 'No shows yet';
  if (!isManager) {
    const hint = 'A show appears here as soon as a production manager puts you on it.';
    return <EmptyState icon="calendar" title={title} hint={hint} />;
  }
  return (
    <EmptyState
      icon="calendar"
      title={title}
      hint="Start with a date and a venue. The schedule and the crew come next."
      action={{ label: 'Add a show', icon: 'plus', onPress: () => navigation.navigate('NewShow') }}
    >
      <Button
        label="Plan a whole tour"
        icon="truck"
        variant="secondary"
        onPress={() => navigation.navigate('Tours')}
      />
    </EmptyState>
  );
}
