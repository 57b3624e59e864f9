import { dayParts } from '@crew/core/time/dates';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/Label';

interface Props {
  date: string;
  /** The year is given when it is not this date's. */
  today: string;
}

/** A date as the first thing on a card. */
export function DateBlock({ date, today }: Props): ReactElement {
  const { weekday, day, month, year } = dayParts(date);
  return (
    <View style={styles.block}>
      <Label variant="caps">{weekday}</Label>
      <Label variant="time">{day}</Label>
      <Label variant="small">{year === dayParts(today).year ? month : `${month} ’${year % 100}`}</Label>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { minWidth: 44, alignItems: 'center' },
});
