import { Badge } from '@/components/Badge';
import { Label } from '@/components/Label';
import type { Column } from '@/components/StackingTable';
import { useHourCycle } from '@/lib/device/preferences';
import type { HoursRow } from '@/lib/subjects/timesheets/waiting';
import { describeBreak, describeHours, describeShow, describeSpan, STATE_BADGES } from './wording';

export function useHoursColumns(): Column<HoursRow>[] {
  const cycle = useHourCycle();
  return [
    { title: 'Show', flex: 2.2, cell: (row) => <Label variant="strong">{describeShow(row)}</Label> },
    { title: 'Time', flex: 2.2, cell: (row) => describeSpan(row, cycle) },
    { title: 'Break', flex: 0.8, cell: describeBreak },
    { title: 'Hours', flex: 0.8, cell: (row) => <Label variant="time">{describeHours(row.hours)}</Label> },
    { title: 'Status', cell: (row) => <Badge {...STATE_BADGES[row.state]} /> },
  ];
}
