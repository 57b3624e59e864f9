import type { StagePlot } from '@crew/core/plots/schemas';

export interface PlotTables {
  /** `items` is JSON. */
  plots: Omit<StagePlot, 'items'> & { items: string; createdAt: string };
}
