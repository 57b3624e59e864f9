import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@/app/params';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useIsManager } from '@/lib/session';
import { plotQuery } from '@/lib/subjects/plots';
import { PlotEditor } from './components/PlotEditor';
import { PlotViewer } from './components/PlotViewer';

export function PlotEditorPage({ route }: ScreenProps<'Plot'>): ReactElement {
  const { showId, plotId } = route.params;
  const query = useQuery(plotQuery(showId, plotId));
  const manager = useIsManager();
  // An editor stays open when someone else deletes its plot, so that unsaved work can be kept as a copy.
  const [latest, setLatest] = useState(query.data);
  if (query.data && query.data !== latest) setLatest(query.data);

  if (manager && latest?.id === plotId)
    return <PlotEditor key={plotId} showId={showId} plot={latest} deleted={!query.data} />;
  return (
    <Screen back scroll title={query.data?.title ?? 'Stage plot'}>
      <QueryState key={plotId} query={query} of="plot">
        {(plot) => <PlotViewer items={plot.items} />}
      </QueryState>
    </Screen>
  );
}
