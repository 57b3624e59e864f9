import { formatOwnStart } from '@crew/core/schedule/journeys';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { StageNowNext } from '@crew/core/schedule/stages';
import type { ShowDay } from '@crew/core/time/clock';
import { formatTimeAway, type HourCycle } from '@crew/core/time/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { endOf, labelOf } from '@/components/schedule/NowNextCard/Facts';
import { space } from '@/constants/layout';

/** More would push the list off a phone. */
const STAGE_LIMIT = 3;

interface Props {
  stages: StageNowNext<ScheduleItem>[];
  day: ShowDay;
  cycle: HourCycle;
}

export function StageLines({ stages, day, cycle }: Props): ReactElement {
  const line = (name: string, items: ScheduleItem[], time?: string | null): ReactElement | undefined =>
    items[0] && (
      <Row style={styles.line}>
        <Label variant="meta" numberOfLines={1} style={styles.label}>
          {name}{' '}
          <Label variant="meta" color="strong" bold>
            {labelOf(items[0], items.length)}
          </Label>
        </Label>
        {time && <Label variant="meta">{time}</Label>}
      </Row>
    );
  return (
    <View testID="today-stages" style={styles.stages}>
      {stages.slice(0, STAGE_LIMIT).map(({ stage, now, next }) => (
        <Row key={stage ?? ''} style={styles.stage}>
          <Label variant="meta" numberOfLines={2} style={styles.name}>
            {stage ?? 'General'}
          </Label>
          <View style={styles.label}>
            {line('Now', now, now[0]?.endsAt && `to ${endOf(now[0], day, cycle)}`)}
            {line('Next', next, next[0] && formatOwnStart(next[0], day, cycle, formatTimeAway))}
          </View>
        </Row>
      ))}
      {stages.length > STAGE_LIMIT && (
        <Label variant="meta">and {stages.length - STAGE_LIMIT} more in the schedule</Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stages: { gap: space.xs, maxWidth: 480 },
  stage: { alignItems: 'flex-start' },
  name: { width: '25%' },
  line: { gap: space.xs },
  label: { flex: 1 },
});
