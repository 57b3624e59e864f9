import { addDays, formatDay } from '@crew/core/time/dates';
import { dateIn } from '@crew/core/time/zones';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { statusColors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { useNow } from '@/lib/helpers/now';
import { useThreadTools } from '../context';

export function DayDivider({ date }: { date: string }): ReactElement {
  const today = dateIn(useNow(), useThreadTools().description.timezone);
  const names = { [today]: 'Today', [addDays(today, -1)]: 'Yesterday' };
  return (
    <View style={[styles.day, { backgroundColor: useColors().chip }]}>
      <Label variant="caps" color="text">
        {names[date] ?? formatDay(date)}
      </Label>
    </View>
  );
}

export function NewMessagesLine(): ReactElement {
  return (
    <Row style={styles.new}>
      <View style={styles.rule} />
      <Badge label="New messages" status="red" />
      <View style={styles.rule} />
    </Row>
  );
}

const styles = StyleSheet.create({
  day: {
    alignSelf: 'center',
    marginBottom: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  new: { marginBottom: space.sm },
  rule: { flex: 1, height: 1, backgroundColor: statusColors.red },
});
