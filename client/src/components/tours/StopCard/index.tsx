import type { Stop } from '@crew/core/tours/itinerary';
import { TOUR_DAY_NAMES, type TourDay } from '@crew/core/tours/schemas';
import type { ReactElement } from 'react';
import { DatedCard } from '@/components/DatedCard';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { ShowCard } from '@/components/shows/ShowCard';
import { useIsManager } from '@/lib/session';

interface Props {
  stop: Stop;
  today: string;
  warning?: string;
  onEditDay: (day: TourDay) => void;
}

/** A show, a travel day or a day off, in a list by date. */
export function StopCard({ stop, today, warning, onEditDay }: Props): ReactElement {
  const isManager = useIsManager();
  if ('show' in stop) return <ShowCard show={stop.show} today={today} warning={warning} />;

  const { kind, date, city, note } = stop.day;
  return (
    <DatedCard
      date={date}
      today={today}
      stripe="amber"
      onPress={isManager ? () => onEditDay(stop.day) : undefined}
      aside={<Icon name={kind === 'travel' ? 'truck' : 'coffee'} color="muted" />}
    >
      <Label variant="strong">{TOUR_DAY_NAMES[kind]}</Label>
      {city && (
        <Label variant="meta" numberOfLines={1}>
          {city}
        </Label>
      )}
      {note && <Label variant="meta">{note}</Label>}
    </DatedCard>
  );
}
