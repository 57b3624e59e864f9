import { formatOwnStart } from '@crew/core/schedule/journeys';
import type { ShowDay } from '@crew/core/time/clock';
import { formatExactTime } from '@crew/core/time/exact-time';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Label } from '@/components/Label';
import { useHourCycle } from '@/lib/device/preferences';

interface Props {
  instant: string | null;
  /** Of a departure, which is then given on those clocks. */
  startTimezone?: string | null;
  day: ShowDay;
  color?: 'strong' | 'muted';
}

/** The time that leads a row: large figures, then a small "AM +1". A column of them lines up. */
export function KeyTime({ instant, startTimezone, day, color = 'strong' }: Props): ReactElement {
  const cycle = useHourCycle();
  const [figures, ...marks] = instant
    ? formatOwnStart({ startsAt: instant, startTimezone }, day, cycle, formatExactTime).split(' ')
    : ['–'];
  return (
    <Label variant="time" color={color} style={cycle === 12 ? styles.wide : styles.narrow}>
      {figures}
      {marks.length > 0 && (
        <Label variant="small" color={color} bold>
          {` ${marks.join(' ')}`}
        </Label>
      )}
    </Label>
  );
}

const styles = StyleSheet.create({ wide: { minWidth: 98 }, narrow: { minWidth: 78 } });
