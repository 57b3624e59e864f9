import type { StagePlot } from '@crew/core/plots/schemas';

type StoredAsJson = 'items' | 'stage' | 'inputs' | 'mixes';

export interface PlotTables {
  plots: Omit<StagePlot, StoredAsJson> & Record<StoredAsJson, string> & { createdAt: string };
}
