import { describeFollows, followingCallTime } from '@crew/core/crew/calls';
import type { Headcount } from '@crew/core/passes/schemas';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import { isUpcoming } from '@crew/core/shows/over';
import type { Show } from '@crew/core/shows/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { KeyTime } from '../../../components/KeyTime';

interface Props {
  day: Show;
  headcount: Headcount;
  items: ScheduleItem[];
  onEdit: (() => void) | undefined;
}

export function HeadcountCard({ day, headcount, items, onEdit }: Props): ReactElement {
  const { role, wanted, here, itemId, minutesBefore, callTime = null } = headcount;
  const item = items.find(({ id }) => id === itemId);
  const time = item ? followingCallTime(item, minutesBefore) : callTime;
  const untied = callTime ? 'Fixed time' : 'No time set';
  const status = here < wanted ? 'amber' : 'green';
  return (
    <Card stripe={status} onPress={onEdit} testID="headcount">
      <Row>
        <KeyTime instant={time} day={day} />
        <View style={styles.words}>
          <Row wrap style={styles.line}>
            <Label variant="strong" style={styles.role}>{`${wanted} × ${role}`}</Label>
            <Badge label={`${here} of ${wanted} here`} status={status} />
          </Row>
          <Label variant="meta">{item ? describeFollows(item.label, minutesBefore) : untied}</Label>
          {time && !isUpcoming(day, time) && (
            <Label variant="meta">
              The code stops admitting by then. Give the day’s last item a later end.
            </Label>
          )}
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 }, line: { rowGap: 0 }, role: { flexShrink: 1 } });
