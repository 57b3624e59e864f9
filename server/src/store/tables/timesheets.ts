import type { TimeEntry } from '@crew/core/timesheets/schemas';

export interface TimesheetTables {
  timeEntries: Omit<TimeEntry, 'hours' | 'memberName' | 'overlap'> & {
    orgId: string;
    /** The hours as a whole number, so that totals are exact. */
    quarters: number;
  };
  /** Entries that shared time when they came from version 0.1, each pair both ways. They may since have parted. */
  storedOverlaps: { memberId: string; entryId: string; otherId: string };
}
