import { describeFollows } from '@crew/core/crew/calls';
import type { Assignment, CrewWarning } from '@crew/core/crew/schemas';
import { isMarkedLocal } from '@crew/core/passes/names';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { Arrival } from '@crew/core/talkback/schemas';
import type { ShowDay } from '@crew/core/time/clock';
import { formatShowTime } from '@crew/core/time/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Label } from '@/components/Label';
import { PhoneButton } from '@/components/PhoneButton';
import { Row } from '@/components/Row';
import { PlainTouchable } from '@/components/Touchable/PlainTouchable';
import type { Status } from '@/constants/colors';
import { radius, space, target } from '@/constants/layout';
import { useHourCycle } from '@/lib/device/preferences';
import { describeJob } from '@/lib/subjects/roster';
import { KeyTime } from '../../components/KeyTime';

interface Props {
  day: ShowDay;
  assignment: Assignment;
  followed: ScheduleItem | undefined;
  arrival: Arrival | undefined;
  warnings: CrewWarning[];
  mine: boolean;
  /** The day has a party, and this person is not in it. */
  local: boolean;
  onEdit: (() => void) | undefined;
}

export function CrewRow({
  day,
  assignment,
  followed,
  arrival,
  warnings,
  mine,
  local,
  onEdit,
}: Props): ReactElement {
  const { displayName, phone, callTime, follows, invited, removed, pass, listed } = assignment;
  const cycle = useHourCycle();
  const arrivalStatus: Status | undefined = arrival && (arrival.body === 'Running late' ? 'red' : 'green');
  const stripe = arrivalStatus ?? (warnings.length > 0 ? 'amber' : mine ? 'blue' : 'grey');
  const Body = onEdit ? PlainTouchable : View;

  return (
    <Card stripe={stripe} testID="crew-member" style={styles.card}>
      <View style={styles.main}>
        <Body {...(onEdit && { onPress: onEdit })} style={styles.body}>
          <KeyTime instant={callTime} day={day} />
          <View style={styles.words}>
            <Row wrap style={styles.line}>
              <Label variant="strong" numberOfLines={3} style={styles.name}>
                {displayName}
              </Label>
              {mine && <Badge label="You" status="blue" />}
              {local && !pass && <Badge label="Local" />}
              {listed && <Badge label="No account" />}
              {invited && <Badge label="Invited" />}
              {removed && <Badge label={isMarkedLocal(displayName) ? 'Pass ended' : 'Former member'} />}
            </Row>
            <Label variant="meta" color="text" numberOfLines={3}>
              {describeJob(assignment)}
            </Label>
            {followed && follows && (
              <Label variant="meta" numberOfLines={2}>
                {describeFollows(followed.label, follows.minutesBefore)}
              </Label>
            )}
            {!callTime && assignment.tourCall && (
              <Label variant="meta">No call until the schedule has an item</Label>
            )}
            {arrival && (
              <Row wrap style={[styles.line, styles.arrival]}>
                <Badge label={arrival.body} status={arrivalStatus} />
                <Label variant="meta">at {formatShowTime(arrival.writtenAt, day, cycle)}</Label>
              </Row>
            )}
          </View>
        </Body>
        {phone && !mine && <PhoneButton name={displayName} phone={phone} />}
      </View>
      {warnings.map(({ otherShowId, message }) => (
        <Label key={otherShowId} variant="meta" color="warning" bold style={styles.warning}>
          {message}
        </Label>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  main: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  body: {
    flex: 1,
    minHeight: target.glove,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.gutter,
    paddingVertical: space.md,
    borderRadius: radius.button,
  },
  words: { flex: 1 },
  line: { rowGap: 0 },
  name: { flexShrink: 1 },
  arrival: { marginTop: space.xs },
  warning: { paddingHorizontal: space.gutter, paddingBottom: space.md },
});
