import { crossesZones, formatItemEnd } from '@crew/core/schedule/journeys';
import { nowAndNext } from '@crew/core/schedule/now-next';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { Show } from '@crew/core/shows/schemas';
import { formatCountdown, formatTimeAway } from '@crew/core/time/format';
import { millisecondsOf } from '@crew/core/time/instants';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Label } from '@/components/Label';
import { space } from '@/constants/layout';
import { useHourCycle } from '@/lib/device/preferences';
import { useNow } from '@/lib/helpers/now';
import { scheduleQuery } from '@/lib/subjects/schedule/queries';

export const COUNTDOWN_TICK_MS = 5_000;

interface Props {
  show: Show;
  title?: string;
  onPress?: () => void;
}

interface Fact {
  name: string;
  headline: string;
  detail: string;
}

function labelOf(first: ScheduleItem, count: number): string {
  return count > 1 ? `${first.label} and ${count - 1} more` : first.label;
}

/** What is on, what is next and my call. It counts down from the saved schedule, so it needs no signal. */
export function NowNextCard({ show, title, onPress }: Props): ReactElement | null {
  const { data } = useQuery(scheduleQuery(show.id));
  const moment = useNow(COUNTDOWN_TICK_MS);
  const cycle = useHourCycle();
  if (show.status === 'cancelled') return null;

  const timeOf = (instant: string): string => formatTimeAway(instant, show, cycle);

  const { now, next } = nowAndNext(data?.items ?? [], moment);
  const [current] = now;
  const [coming] = next;
  const facts: Fact[] = [];
  if (show.myCallTime && millisecondsOf(show.myCallTime) > moment) {
    const detail = formatCountdown(show.myCallTime, moment);
    facts.push({ name: 'Your call', headline: timeOf(show.myCallTime), detail });
  }
  if (current) {
    const end = crossesZones(current, show)
      ? formatItemEnd(current, show, cycle)
      : current.endsAt && timeOf(current.endsAt);
    const detail = end ? `until ${end}` : `since ${timeOf(current.startsAt)}`;
    facts.push({ name: 'Now', headline: labelOf(current, now.length), detail });
  }
  if (coming) {
    const name = `Next, ${formatCountdown(coming.startsAt, moment)}`;
    facts.push({ name, headline: labelOf(coming, next.length), detail: timeOf(coming.startsAt) });
  }
  if (facts.length === 0) return null;

  return (
    <Card stripe="blue" onPress={onPress} testID="now-next" style={styles.card}>
      {title && (
        <Label variant="caps" color="actionText" numberOfLines={1}>
          {title}
        </Label>
      )}
      <View style={styles.facts}>
        {facts.map(({ name, headline, detail }) => (
          <View key={name} style={styles.fact}>
            <Label variant="meta">{name}</Label>
            <Label variant="card" numberOfLines={2}>
              {headline}
            </Label>
            <Label variant="meta">{detail}</Label>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: space.gutter },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  fact: { flexGrow: 1, flexBasis: 120 },
});
