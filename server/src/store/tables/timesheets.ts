import type { TimeEntry } from '@crew/core/timesheets/schemas';

export interface TimesheetTables {
  timeEntries: Omit<TimeEntry, 'hours' | 'memberName' | 'overlap'> & {
    orgId: string;
    /** The hours as a whole number, so that totals are exact. */
    quarters: number;
  };
}
