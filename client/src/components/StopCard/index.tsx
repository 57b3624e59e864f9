import type { Stop } from '@crew/core/tours/itinerary';
import { TOUR_DAY_NAMES, type TourDay } from '@crew/core/tours/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { DateBlock } from '@/components/DateBlock';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { ShowCard } from '@/components/ShowCard';
import { space } from '@/constants/layout';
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
  const name = TOUR_DAY_NAMES[kind];
  return (
    <Card stripe="amber" onPress={isManager ? () => onEditDay(stop.day) : undefined} style={styles.card}>
      <DateBlock date={date} today={today} />
      <View style={styles.text}>
        <Label variant="strong">{name}</Label>
        {city && <Label variant="meta">{city}</Label>}
        {note && <Label variant="meta">{note}</Label>}
      </View>
      <Icon name={kind === 'travel' ? 'truck' : 'coffee'} color="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gutter,
    paddingVertical: space.gutter,
    paddingHorizontal: space.gutter,
  },
  text: { flex: 1, gap: 1 },
});
