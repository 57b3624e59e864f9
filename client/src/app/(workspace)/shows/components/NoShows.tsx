import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { useIsManager } from '@/lib/session';
import type { When } from './useShowList';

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
      hint="Add a show with its date and venue, then build its schedule and invite your crew. Or lay out a run of dates in one go."
      action={{ label: 'Plan a tour', icon: 'truck', onPress: () => navigation.navigate('Tours') }}
    />
  );
}
