import { crossesZones, formatItemEnd, formatOwnStart } from '@crew/core/schedule/journeys';
import { formatLanded, landingsOf } from '@crew/core/schedule/landings';
import { nowAndNext } from '@crew/core/schedule/now-next';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { Show } from '@crew/core/shows/schemas';
import type { ShowDay } from '@crew/core/time/clock';
import { formatCountdown, formatTimeAway, type HourCycle } from '@crew/core/time/format';
import { millisecondsOf } from '@crew/core/time/instants';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { Label } from '@/components/Label';
import { space } from '@/constants/layout';

interface Fact {
  name: string;
  headline: string;
  detail: string;
}

export function labelOf(first: ScheduleItem, count: number): string {
  return count > 1 ? `${first.label} and ${count - 1} more` : first.label;
}

/** On the clocks where it ends, or "" without an end. */
export function endOf(item: ScheduleItem, day: ShowDay, cycle: HourCycle): string {
  if (crossesZones(item, day)) return formatItemEnd(item, day, cycle);
  return item.endsAt ? formatTimeAway(item.endsAt, day, cycle) : '';
}

/** My call while it is ahead, what is on and what is next. After a landing, by the clocks there. */
export function factsOf(
  show: Show,
  items: readonly ScheduleItem[],
  moment: number,
  cycle: HourCycle,
): Fact[] {
  const landings = landingsOf(items, show);
  const landed = (instant: string): string => formatLanded(instant, landings, show, cycle);
  const timeOf = (instant: string): string => landed(instant) || formatTimeAway(instant, show, cycle);
  const startOf = (item: ScheduleItem): string =>
    (!item.startTimezone && landed(item.startsAt)) || formatOwnStart(item, show, cycle, formatTimeAway);
  const { now, next } = nowAndNext(items, moment);
  const [current] = now;
  const [coming] = next;
  const facts: Fact[] = [];
  if (show.myCallTime && millisecondsOf(show.myCallTime) > moment) {
    const detail = formatCountdown(show.myCallTime, moment);
    facts.push({ name: 'Your call', headline: timeOf(show.myCallTime), detail });
  }
  if (current) {
    const end =
      (current.endsAt && !crossesZones(current, show) && landed(current.endsAt)) ||
      endOf(current, show, cycle);
    const detail = end ? `until ${end}` : `since ${startOf(current)}`;
    facts.push({ name: 'Now', headline: labelOf(current, now.length), detail });
  }
  if (coming) {
    const name = `Next, ${formatCountdown(coming.startsAt, moment)}`;
    facts.push({ name, headline: labelOf(coming, next.length), detail: startOf(coming) });
  }
  return facts;
}

export function Facts({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <Box testID="now-next" style={styles.facts}>
      {facts.map(({ name, headline, detail }) => (
        <Box key={name} style={styles.fact}>
          <Label variant="meta">{name}</Label>
          <Label variant="card" numberOfLines={2}>
            {headline}
          </Label>
          <Label variant="meta">{detail}</Label>
        </Box>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  fact: { flexGrow: 1, flexBasis: 120 },
});
