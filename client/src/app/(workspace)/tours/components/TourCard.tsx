import { counted } from '@crew/core/counted';
import { formatTourDates } from '@crew/core/tours/groups';
import type { Tour } from '@crew/core/tours/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Label } from '@/components/Label';
import { space } from '@/constants/layout';

function standingOf({ startDate, endDate }: Tour, today: string, isRunning: boolean): BadgeProps {
  if (today < startDate) return { label: 'Upcoming', status: 'blue' };
  return today > endDate && !isRunning
    ? { label: 'Finished', status: 'grey' }
    : { label: 'On the road', status: 'green' };
}

interface Props {
  tour: Tour;
  today: string;
  /** Whether one of its shows is still going on after its date. */
  isRunning: boolean;
}

export function TourCard({ tour, today, isRunning }: Props): ReactElement {
  const navigation = useNavigation();
  const standing = standingOf(tour, today, isRunning);
  return (
    <Card
      stripe={standing.status}
      onPress={() => navigation.navigate('Tour', { tourId: tour.id })}
      style={styles.card}
    >
      <View style={styles.text}>
        <Label variant="card">{tour.name}</Label>
        <Label variant="meta">
          {formatTourDates(tour, today)} · {counted(tour.showCount, 'show')}
        </Label>
      </View>
      <Badge {...standing} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.gutter },
  text: { flex: 1 },
});
