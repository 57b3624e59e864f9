import type { Page } from '@crew/core/paging';
import type { NewPlotInput, PlotPatch, StagePlot } from '@crew/core/plots/schemas';
import type { HomeInput } from '@crew/core/tours/homes';
import type { InfiniteData, UseQueryOptions } from '@tanstack/react-query';
import { call, itemsOf, pagedQuery, WITHOUT_WAITING, type PagedQuery } from '@/lib/sync/api';
import { keepData, queryClient, startingFrom } from '@/lib/sync/queries';
import { declareQuery } from '@/lib/sync/queries/declaration';

export function plotsQuery(showId: string): PagedQuery<StagePlot> {
  return pagedQuery(
    declareQuery(['plots', showId], { showId, subjects: ['plots'], version: 1 }),
    'GET /shows/:id/plots',
    { id: showId },
  );
}

export function plotQuery(showId: string, plotId: string): UseQueryOptions<StagePlot> {
  const list = queryClient.getQueryData<InfiniteData<Page<StagePlot>>>(plotsQuery(showId).queryKey);
  return {
    ...startingFrom(
      declareQuery(['plots', showId, plotId], { showId, subjects: ['plots'], version: 1 }),
      () => itemsOf(list).find(({ id }) => id === plotId),
    ),
    queryFn: () => call('GET /plots/:id', { id: plotId }),
  };
}

/** A tour's plot is kept with the day that it was opened from. */
function keepPlot(showId: string, plot: StagePlot): StagePlot {
  keepData(plotQuery(showId, plot.id), plot);
  return plot;
}

export async function createPlot(showId: string, input: NewPlotInput): Promise<StagePlot> {
  return keepPlot(showId, await call('POST /shows/:id/plots', { id: showId, body: input }, WITHOUT_WAITING));
}

export async function savePlot(showId: string, plotId: string, patch: PlotPatch): Promise<StagePlot> {
  return keepPlot(showId, await call('PATCH /plots/:id', { id: plotId, body: patch }, WITHOUT_WAITING));
}

export async function movePlot({ id }: StagePlot, to: HomeInput): Promise<void> {
  await call('PUT /plots/:id/home', { id, body: to });
}

export async function deletePlot({ id }: StagePlot): Promise<void> {
  await call('DELETE /plots/:id', { id }, WITHOUT_WAITING);
}
