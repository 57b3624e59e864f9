import { contentOf, type StagePlot } from '@crew/core/plots/schemas';
import { useState, type ReactElement } from 'react';
import { Workspace } from './Workspace';

export function PlotViewer({ showId, plot }: { showId: string; plot: StagePlot }): ReactElement {
  // After someone's save, the same index may be another shape.
  const [marked, setMarked] = useState<{ index: number | null; version: number }>();
  return (
    <Workspace
      showId={showId}
      content={contentOf(plot)}
      selected={marked?.version === plot.version ? marked.index : null}
      onSelect={(index) => setMarked({ index, version: plot.version })}
    />
  );
}
