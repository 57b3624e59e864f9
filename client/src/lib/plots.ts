import type { Page } from '@crew/core/paging';
import type { NewPlotInput, PlotPatch, StagePlot } from '@crew/core/plots/schemas';
import type { InfiniteData, UseQueryOptions } from '@tanstack/react-query';
import { call, itemsOf, pagedQuery, type PagedQuery } from '@/lib/api';
import { queryClient, startingFrom } from '@/lib/queries';
import { applyChange } from '@/lib/queries/changes';

export function plotsQuery(showId: string): PagedQuery<StagePlot> {
  return pagedQuery(['plots', showId], 'GET /shows/:id/plots', { id: showId });
}

export function plotQuery(showId: string, plotId: string): UseQueryOptions<StagePlot> {
  const list = queryClient.getQueryData<InfiniteData<Page<StagePlot>>>(['plots', showId]);
  return {
    ...startingFrom(['plots', showId, plotId], () => itemsOf(list).find(({ id }) => id === plotId)),
    queryFn: () => call('GET /plots/:id', { id: plotId }),
  };
}

function keepPlot(plot: StagePlot): StagePlot {
  queryClient.setQueryData(['plots', plot.showId, plot.id], plot);
  void applyChange({ subject: 'plots', showId: plot.showId });
  return plot;
}

export async function createPlot(showId: string, input: NewPlotInput): Promise<StagePlot> {
  return keepPlot(await call('POST /shows/:id/plots', { id: showId, body: input }));
}

export async function savePlot(plotId: string, patch: PlotPatch): Promise<StagePlot> {
  return keepPlot(await call('PATCH /plots/:id', { id: plotId, body: patch }));
}

export async function deletePlot({ id, showId }: StagePlot): Promise<void> {
  await call('DELETE /plots/:id', { id });
  void applyChange({ subject: 'plots', showId });
}
