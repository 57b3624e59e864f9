import type { TimeEntry } from '@crew/core/timesheets/schemas';

export interface TimesheetTables {
  timeEntries: Omit<TimeEntry, 'hours' | 'memberName' | 'venueName' | 'timezone'> & {
    orgId: string;
    /** A copy, so that one index gives a period's totals. It is written only under the show's lock. */
    showDate: string;
    /** The hours as a whole number, so that totals are exact. */
    quarters: number;
    /** The client id of the latest edit. */
    lastEditId: string | null;
  };
}
