import type { TimeEntry } from '@crew/core/timesheets/schemas';
import type { ReactElement } from 'react';
import { Fact } from '@/components/Fact';
import { useHourCycle } from '@/lib/device/preferences';
import { savedRow } from '@/lib/subjects/timesheets/waiting';
import { describeBreak, describeHours, describeShow, describeSpan } from '../wording';

export function EntryFacts({ entry }: { entry: TimeEntry }): ReactElement {
  const row = savedRow(entry);
  return (
    <>
      <Fact label="Show" value={describeShow(row)} />
      <Fact label="Time" value={describeSpan(row, useHourCycle())} />
      <Fact label="Break" value={describeBreak(row)} />
      <Fact label="Hours" value={describeHours(row.hours)} />
      <Fact label="Entered by" value={entry.enteredByName} />
      <Fact label="Note" value={row.note} />
      <Fact label="Reviewer’s comment" value={entry.reason} />
    </>
  );
}
