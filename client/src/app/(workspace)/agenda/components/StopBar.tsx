import { nameOfDay } from '@crew/core/shows/names';
import type { Show } from '@crew/core/shows/schemas';
import { formatDay } from '@crew/core/time/dates';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Label } from '@/components/Label';
import { Touchable } from '@/components/Touchable';
import { statusColors } from '@/constants/colors';
import { radius, space, target } from '@/constants/layout';
import { colorOfDay, SHOW_STATUSES } from '@/lib/subjects/shows';

export function StopBar({ stop, onPress }: { stop: Show; onPress: () => void }): ReactElement {
  const isShow = stop.kind === 'show';
  // A routing is read by its cities.
  const [title, detail] = isShow ? [stop.city, nameOfDay(stop)] : [nameOfDay(stop), stop.city];
  const label = stop.status !== 'confirmed' && SHOW_STATUSES[stop.status].label;
  return (
    <Touchable
      onPress={onPress}
      aria-label={[formatDay(stop.date), title, detail, label].filter(Boolean).join(' ')}
      style={[styles.bar, { backgroundColor: statusColors[colorOfDay(stop)] }]}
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
