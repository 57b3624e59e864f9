import { formatDay } from '@crew/core/time/dates';
import type { Stop } from '@crew/core/tours/itinerary';
import { TOUR_DAY_NAMES } from '@crew/core/tours/schemas';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Label } from '@/components/Label';
import { Touchable } from '@/components/Touchable';
import { statusColors, type Status } from '@/constants/colors';
import { radius, space, target } from '@/constants/layout';
import { SHOW_STATUSES } from '@/lib/subjects/shows';

function lookOf(stop: Stop): { title: string; detail: string | null; status: Status; label?: string } {
  if ('day' in stop) return { title: TOUR_DAY_NAMES[stop.day.kind], detail: stop.day.city, status: 'amber' };
  return { title: stop.show.city ?? '', detail: stop.show.venueName, ...SHOW_STATUSES[stop.show.status] };
}

export function StopBar({ stop, onPress }: { stop: Stop; onPress: () => void }): ReactElement {
  const { title, detail, status, label } = lookOf(stop);
  return (
    <Touchable
      onPress={onPress}
      aria-label={[formatDay(stop.date), title, detail, label].filter(Boolean).join(' ')}
      style={[styles.bar, { backgroundColor: statusColors[status] }]}
    >
      <Label variant="small" color="onAction" bold numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {title}
      </Label>
      {detail && (
        <Label variant="small" color="onAction" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {detail}
        </Label>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: target.normal,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.bar,
    marginBottom: space.xs,
  },
});
