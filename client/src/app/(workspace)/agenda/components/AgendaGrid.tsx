import type { Show } from '@crew/core/shows/schemas';
import { dayParts } from '@crew/core/time/dates';
import type { Lane } from '@crew/core/tours/agenda';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Label } from '@/components/Label';
import { Touchable } from '@/components/Touchable';
import { radius, space, target } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { StopBar } from './StopBar';

const DAY_WIDTH = 84;
const HEAD_HEIGHT = 48;

const stopsOn = (date: string, { stops }: Lane): Show[] => stops.filter((stop) => stop.date === date);

interface Props {
  lanes: Lane[];
  dates: string[];
  today: string;
  onOpen: (stop: Show) => void;
}

/** Tours down the side and days across: a tinted band for each tour, with a bar for each of its days. */
export function AgendaGrid({ lanes, dates, today, onOpen }: Props): ReactElement {
  const navigation = useNavigation();
  const colors = useColors();
  // The names do not scroll with the days, so both sides are told a lane's height.
  const boxes = lanes.map((lane) => {
    const busiest = Math.max(1, ...dates.map((date) => stopsOn(date, lane).length));
    return {
      lane,
      box: [styles.lane, { height: busiest * (target.normal + space.xs) + 13, borderColor: colors.line }],
    };
  });

  function renderDay(date: string, lane: Lane): ReactElement {
    const { tour } = lane;
    const band = tour !== null &&
      tour.startDate <= date &&
      date <= tour.endDate && [
        { backgroundColor: colors.actionTint },
        date === tour.startDate && styles.first,
        date === tour.endDate && styles.last,
      ];
    return (
      <View key={date} style={[styles.day, styles.cell, band]}>
        {stopsOn(date, lane).map((stop) => (
          <StopBar key={stop.id} stop={stop} onPress={() => onOpen(stop)} />
        ))}
      </View>
    );
  }

  return (
    <Card accessibilityLabel="Tours by day" style={styles.card}>
      <View style={[styles.names, { borderColor: colors.line }]}>
        <View style={[styles.head, styles.name]}>
          <Label variant="caps">Tour</Label>
        </View>
        {boxes.map(({ lane: { tour }, box }) => {
          const name = (
            <Label
              variant="meta"
              color={tour ? 'actionText' : 'strong'}
              bold
              numberOfLines={3}
              maxFontSizeMultiplier={1.1}
            >
              {tour?.name ?? 'One-offs'}
            </Label>
          );
          return tour ? (
            <Touchable
              key={tour.id}
              onPress={() => navigation.navigate('Tour', { tourId: tour.id })}
              style={[box, styles.name]}
            >
              {name}
            </Touchable>
          ) : (
            <View key="one-offs" style={[box, styles.name]}>
              {name}
            </View>
          );
        })}
      </View>
      <ScrollView key={dates[0]} horizontal tabIndex={0} contentContainerStyle={styles.grow}>
        <View style={[styles.grow, { width: dates.length * DAY_WIDTH }]}>
          <View style={[styles.head, styles.days]}>
            {dates.map((date) => {
              const { weekday, month, day } = dayParts(date);
              const isToday = date === today;
              return (
                <View key={date} style={[styles.day, styles.date]}>
                  <Label variant="caps" color={isToday ? 'actionText' : 'muted'} maxFontSizeMultiplier={1.3}>
                    {isToday ? 'Today' : weekday}
                  </Label>
                  <Label
                    variant="meta"
                    color={isToday ? 'actionText' : 'strong'}
                    bold
                    maxFontSizeMultiplier={1.3}
                  >
                    {month} {day}
                  </Label>
                </View>
              );
            })}
          </View>
          {boxes.map(({ lane, box }) => (
            <View key={lane.tour?.id ?? 'one-offs'} style={[box, styles.days]}>
              {dates.map((date) => renderDay(date, lane))}
            </View>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0, overflow: 'hidden' },
  grow: { flexGrow: 1 },
  names: { width: 92, borderRightWidth: 1 },
  name: { justifyContent: 'center', paddingHorizontal: space.md },
  head: { height: HEAD_HEIGHT },
  lane: { borderTopWidth: 1, paddingVertical: space.xs },
  days: { flexDirection: 'row' },
  day: { flex: 1, minWidth: 0 },
  date: { alignItems: 'center', justifyContent: 'center' },
  cell: { paddingTop: space.xs, paddingHorizontal: 3 },
  first: { borderTopLeftRadius: radius.button, borderBottomLeftRadius: radius.button },
  last: { borderTopRightRadius: radius.button, borderBottomRightRadius: radius.button },
});
