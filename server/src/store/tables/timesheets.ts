import type { TimeEntry } from '@crew/core/timesheets/schemas';
import type { TimeRules } from '@crew/core/timesheets/sheet-schemas';

export interface TimesheetTables {
  timeEntries: Omit<TimeEntry, 'hours' | 'memberName' | 'overlap' | 'enteredByName'> & {
    orgId: string;
    /** The manager who last wrote it for them. Null once they have edited it themselves. */
    enteredById: string | null;
    /** The hours as a whole number, so that totals are exact. */
    quarters: number;
  };
  /** Only for an organisation that has set them. */
  timeRules: TimeRules & { orgId: string };
  /** Entries that shared time when they came from version 0.1, each pair both ways. They may since have parted. */
  storedOverlaps: { memberId: string; entryId: string; otherId: string };
}
