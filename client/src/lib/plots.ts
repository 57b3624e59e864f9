import type { Page } from '@crew/core/paging';
import type { NewPlotInput, PlotPatch, StagePlot } from '@crew/core/plots/schemas';
import type { InfiniteData, UseQueryOptions } from '@tanstack/react-query';
import { api, itemsOf, pagedQuery, type PagedQuery } from '@/lib/api';
import { queryClient, startingFrom } from '@/lib/queries';
import { applyChange } from '@/lib/queries/changes';

export function plotsQuery(showId: string): PagedQuery<StagePlot> {
  return pagedQuery<StagePlot>(['plots', showId], `/shows/${showId}/plots`);
}

export function plotQuery(showId: string, plotId: string): UseQueryOptions<StagePlot> {
  const list = queryClient.getQueryData<InfiniteData<Page<StagePlot>>>(['plots', showId]);
  return {
    ...startingFrom(['plots', showId, plotId], () => itemsOf(list).find(({ id }) => id === plotId)),
    queryFn: () => api.get<StagePlot>(`/plots/${plotId}`),
  };
}

function keepPlot(plot: StagePlot): StagePlot {
  queryClient.setQueryData(['plots', plot.showId, plot.id], plot);
  void applyChange({ subject: 'plots', showId: plot.showId });
  return plot;
}

export async function createPlot(showId: string, input: NewPlotInput): Promise<StagePlot> {
  return keepPlot(await api.post<StagePlot>(`/shows/${showId}/plots`, input));
}

export async function savePlot(plotId: string, patch: PlotPatch): Promise<StagePlot> {
  return keepPlot(await api.patch<StagePlot>(`/plots/${plotId}`, patch));
}

export async function deletePlot({ id, showId }: StagePlot): Promise<void> {
  await api.delete(`/plots/${id}`);
  void applyChange({ subject: 'plots', showId });
}
