import { formatOwnStart } from '@crew/core/schedule/journeys';
import type { KeyTime } from '@crew/core/tours/key-times';
import type { ReactElement } from 'react';
import { Label } from '@/components/Label';
import { ShowCard } from '@/components/shows/ShowCard';
import { useHourCycle } from '@/lib/device/preferences';
import { nonBreaking } from '@/lib/helpers/non-breaking';
import { timesOf } from '../day-times';
import type { PlannedDay } from '../use-tour-days';

interface Props {
  day: PlannedDay;
  keyTimes: KeyTime[];
  today: string;
}

/** A row of the tour's table, stacked for a narrow screen. */
export function DayCard({ day, keyTimes, today }: Props): ReactElement {
  const { show, hotel, crewCount, blanks } = day;
  const cycle = useHourCycle();
  const times = timesOf(day, keyTimes).flatMap(({ label, item }) =>
    item ? `${label}\u00a0${nonBreaking(formatOwnStart(item, show, cycle))}${item.tbc ? ' TBC' : ''}` : [],
  );
  const lines = [times, [hotel ?? [], crewCount ? `${crewCount} crew` : []].flat()].filter(
    (parts) => parts.length > 0,
  );
  return (
    <ShowCard show={show} today={today} warning={day.warning}>
      {lines.map((parts, index) => (
        <Label key={index} variant="meta" color="text">
          {parts.join(' · ')}
        </Label>
      ))}
      {blanks.length > 0 && (
        <Label variant="meta" color="warning">
          Blank: {blanks.join(', ')}
        </Label>
      )}
    </ShowCard>
  );
}
