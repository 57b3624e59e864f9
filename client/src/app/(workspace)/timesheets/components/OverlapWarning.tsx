import { describeShift } from '@crew/core/timesheets/day';
import type { TimeEntry } from '@crew/core/timesheets/schemas';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { useHourCycle } from '@/lib/device/preferences';

export function OverlapWarning({ entry: { overlap } }: { entry: TimeEntry }): ReactElement | null {
  const cycle = useHourCycle();
  if (!overlap) return null;
  return <Banner message={`Overlaps ${describeShift(overlap, cycle)}. Totals count both.`} />;
}
