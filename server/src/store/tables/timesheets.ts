export type TimesheetTables = Record<never, never>;
