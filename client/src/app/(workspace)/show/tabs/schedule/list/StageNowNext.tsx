import { formatItemEnd, formatItemStart } from '@crew/core/schedule/journeys';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { StageNowNext as Running } from '@crew/core/schedule/stages';
import type { ShowDay } from '@crew/core/time/clock';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import { Card } from '@/components/Card';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { space } from '@/constants/layout';
import { useHourCycle } from '@/lib/device/preferences';

export const nameOfStage = (stage: string | null): string => stage ?? 'General';

interface LineProps {
  name: string;
  items: ScheduleItem[];
  timeOf: (item: ScheduleItem) => string;
}

function Line({ name, items, timeOf }: LineProps): ReactElement {
  const [first] = items;
  return (
    <Row style={styles.line}>
      <Label variant="meta" style={styles.name}>
        {name}
      </Label>
      <Label
        variant="meta"
        color={first ? 'strong' : 'muted'}
        bold={Boolean(first)}
        numberOfLines={1}
        style={styles.label}
      >
        {first?.label ?? 'Nothing'}
        {items.length > 1 && ` and ${items.length - 1} more`}
      </Label>
      {first && <Label variant="meta">{timeOf(first)}</Label>}
    </Row>
  );
}

interface Props {
  stage: string | null;
  /** Left out when the day is not under way, or the stage has finished. */
  running: Running<ScheduleItem> | undefined;
  day: ShowDay;
  style?: ViewStyle;
}

/** A stage's name, with what is on there and what is next. */
export function StageNowNext({ stage, running, day, style }: Props): ReactElement {
  const cycle = useHourCycle();
  const until = (item: ScheduleItem): string => (item.endsAt ? `to ${formatItemEnd(item, day, cycle)}` : '');
  return (
    <Card testID="stage-now-next" style={[styles.card, style]}>
      <Label variant="caps" color="actionText" numberOfLines={1}>
        {nameOfStage(stage)}
      </Label>
      {running && <Line name="Now" items={running.now} timeOf={until} />}
      {running && (
        <Line name="Next" items={running.next} timeOf={(item) => formatItemStart(item, day, cycle)} />
      )}
    </Card>
  );
}

/** Each stage's Now and Next, side by side. They slide where there is no room for all. */
export function StageStrip({ stages, day }: { stages: Running<ScheduleItem>[]; day: ShowDay }): ReactElement {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Now and next on each stage"
      tabIndex={0}
      style={styles.strip}
      contentContainerStyle={styles.cards}
    >
      {stages.map((running) => (
        <StageNowNext
          key={running.stage ?? ''}
          stage={running.stage}
          running={running}
          day={day}
          style={styles.sliding}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm, paddingHorizontal: space.gutter },
  line: { gap: space.xs },
  name: { minWidth: 34 },
  label: { flex: 1 },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  cards: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: 2 },
  sliding: { flexGrow: 1, width: 250 },
});
