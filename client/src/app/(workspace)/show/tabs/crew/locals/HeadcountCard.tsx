import { describeFollows, followingCallTime } from '@crew/core/crew/calls';
import type { Headcount } from '@crew/core/passes/schemas';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { ShowDay } from '@crew/core/time/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { KeyTime } from '../../../components/KeyTime';

interface Props {
  day: ShowDay;
  headcount: Headcount;
  items: ScheduleItem[];
  onEdit: (() => void) | undefined;
}

export function HeadcountCard({ day, headcount, items, onEdit }: Props): ReactElement {
  const { role, wanted, here, itemId, minutesBefore, callTime = null } = headcount;
  const item = items.find(({ id }) => id === itemId);
  const untied = callTime ? 'Fixed time' : 'No time set';
  const status = here < wanted ? 'amber' : 'green';
  return (
    <Card stripe={status} onPress={onEdit} testID="headcount">
      <Row>
        <KeyTime instant={item ? followingCallTime(item, minutesBefore) : callTime} day={day} />
        <View style={styles.words}>
          <Row wrap style={styles.line}>
            <Label variant="strong" style={styles.role}>{`${wanted} × ${role}`}</Label>
            <Badge label={`${here} of ${wanted} here`} status={status} />
          </Row>
          <Label variant="meta">{item ? describeFollows(item.label, minutesBefore) : untied}</Label>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 }, line: { rowGap: 0 }, role: { flexShrink: 1 } });
