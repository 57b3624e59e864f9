import { formatTourDates, type ShowGroup } from '@crew/core/tours/groups';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Touchable } from '@/components/Touchable';
import { radius, space, target } from '@/constants/layout';
import { toursQuery } from '@/lib/subjects/tours';

export function TourHeading({ group, today }: { group: ShowGroup; today: string }): ReactElement {
  const navigation = useNavigation();
  const { tourId, name } = group;
  const tour = useQuery(toursQuery).data?.find(({ id }) => id === tourId);
  const title = (
    <Label variant="caps" color="strong" numberOfLines={2} style={styles.title}>
      {tour ? `${name} · ${formatTourDates(tour, today)}` : name}
    </Label>
  );
  if (!tourId) return <View style={styles.heading}>{title}</View>;
  return (
    <Touchable onPress={() => navigation.navigate('Tour', { tourId })} style={styles.heading}>
      {title}
      <Icon name="chevron-right" size={16} color="strong" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: target.normal,
    marginTop: -space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.input,
  },
  title: { flexShrink: 1 },
});
