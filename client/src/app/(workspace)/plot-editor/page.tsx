import { describeHome } from '@crew/core/plots/names';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@/app/params';
import { IconButton } from '@/components/IconButton';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useIsManager } from '@/lib/session';
import { plotQuery } from '@/lib/subjects/plots';
import { PlotEditor } from './components/PlotEditor';
import { PlotViewer } from './components/PlotViewer';
import { useSharePdf } from './use-share-pdf';

export function PlotEditorPage({ route }: ScreenProps<'Plot'>): ReactElement {
  const { showId, plotId } = route.params;
  const query = useQuery(plotQuery(showId, plotId));
  const { data } = query;
  const pdf = useSharePdf();
  const manager = useIsManager();
  // An editor stays open when someone else deletes its plot, so that unsaved work can be kept as a copy.
  const [latest, setLatest] = useState(query.data);
  if (query.data && query.data !== latest) setLatest(query.data);

  if (manager && latest?.id === plotId)
    return <PlotEditor key={plotId} showId={showId} plot={latest} deleted={!query.data} />;
  return (
    <Screen
      back
      title={data?.title ?? 'Stage plot'}
      subtitle={data && describeHome(data)}
      menu={
        data && (
          <IconButton
            icon="share"
            label="Share PDF"
            disabled={pdf.isPending}
            onPress={() => pdf.share(data)}
          />
        )
      }
    >
      <QueryState key={plotId} query={query} of="plot">
        {(plot) => <PlotViewer showId={showId} plot={plot} />}
      </QueryState>
    </Screen>
  );
}
