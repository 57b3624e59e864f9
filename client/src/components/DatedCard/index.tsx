import { dayParts } from '@crew/core/time/dates';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Label } from '@/components/Label';
import type { Status } from '@/constants/colors';
import { space } from '@/constants/layout';

interface Props {
  date: string;
  /** The year is given when it is not this date's. */
  today: string;
  stripe: Status;
  onPress: (() => void) | undefined;
  /** At the end of the line: badges or an icon. */
  aside: ReactNode;
  warning?: string;
  children: ReactNode;
}

/** A card that leads with its date. */
export function DatedCard({ date, today, aside, warning, children, ...card }: Props): ReactElement {
  const { weekday, day, month, year } = dayParts(date);
  return (
    <Card {...card} style={styles.card}>
      <View style={styles.line}>
        <View style={styles.date}>
          <Label variant="caps">{weekday}</Label>
          <Label variant="time">{day}</Label>
          <Label variant="small">{year === dayParts(today).year ? month : `${month} ’${year % 100}`}</Label>
        </View>
        <View style={styles.text}>{children}</View>
        <View style={styles.aside}>{aside}</View>
      </View>
      {warning && (
        <Label variant="meta" color="warning" bold>
          {warning}
        </Label>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: space.sm, padding: space.gutter },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.gutter },
  date: { minWidth: 44, alignItems: 'center' },
  text: { flex: 1, gap: 1 },
  aside: { alignItems: 'flex-end', gap: space.xs },
});
