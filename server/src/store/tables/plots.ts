export type PlotTables = Record<never, never>;
