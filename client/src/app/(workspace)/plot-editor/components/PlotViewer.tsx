import { contentOf, type StagePlot } from '@crew/core/plots/schemas';
import { useState, type ReactElement } from 'react';
import { DrawingTable } from './DrawingTable';

export function PlotViewer({ showId, plot }: { showId: string; plot: StagePlot }): ReactElement {
  // After someone's save, the same index may be another shape.
  const [marked, setMarked] = useState<{ index: number | null; version: number }>();
  return (
    <DrawingTable
      showId={showId}
      content={contentOf(plot)}
      selected={marked?.version === plot.version ? marked.index : null}
      onSelect={(index) => setMarked({ index, version: plot.version })}
    />
  );
}
