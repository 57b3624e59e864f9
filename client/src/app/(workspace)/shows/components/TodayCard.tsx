import { isMeantFor } from '@crew/core/schedule/audience';
import { formatItemTimes, formatOwnStart, formatRoute, isJourney } from '@crew/core/schedule/journeys';
import { formatLocalStart, landingsOf } from '@crew/core/schedule/landings';
import { pastItems } from '@crew/core/schedule/now-next';
import { sortedByTime } from '@crew/core/schedule/order';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import { nowAndNextByStage } from '@crew/core/schedule/stages';
import { nameOfDay } from '@crew/core/shows/names';
import type { Show } from '@crew/core/shows/schemas';
import { daysAtHand, todayAndNext, type PlannedDay } from '@crew/core/shows/today';
import { daysBetween, formatDay } from '@crew/core/time/dates';
import { formatTimeAway, type HourCycle } from '@crew/core/time/format';
import { dateIn } from '@crew/core/time/zones';
import { useNavigation } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Label } from '@/components/Label';
import { COUNTDOWN_TICK_MS } from '@/components/schedule/NowNextCard';
import { Facts, factsOf } from '@/components/schedule/NowNextCard/Facts';
import { Touchable } from '@/components/Touchable';
import { space } from '@/constants/layout';
import { useHourCycle } from '@/lib/device/preferences';
import { useNow } from '@/lib/helpers/now';
import { useIsManager, useMe } from '@/lib/session';
import { scheduleQuery } from '@/lib/subjects/schedule/queries';
import { useUnsentOverlays } from '@/lib/subjects/schedule/unsent-overlays';
import { useOnline } from '@/lib/sync/connection';
import { HotelLine, VenueLine } from './Places';
import { StageLines } from './StageLines';
import { TodayLine } from './TodayLine';

type Plan = PlannedDay<Show, ScheduleItem>;

/** By the day's own calendar. `today` is the word for a day whose date it is. */
function titleOf(day: Show, now: number, today: string): string {
  const days = daysBetween(dateIn(now, day.timezone), day.date);
  const when = days < 0 ? 'Tonight' : ([today, 'Tomorrow'][days] ?? formatDay(day.date));
  return [when, nameOfDay(day), day.kind !== 'show' && day.city].filter(Boolean).join(' · ');
}

function firstCallOf({ day, items }: Plan, cycle: HourCycle): string {
  if (day.myCallTime) return `Your call ${formatTimeAway(day.myCallTime, day, cycle)}`;
  const [first] = sortedByTime(items ?? []);
  return first ? `${first.label} ${formatOwnStart(first, day, cycle, formatTimeAway)}` : 'No call';
}

/** The day that I am in, of any kind, from the device's own copy. `days` are those that are not over. */
export function TodayCard({ days }: { days: Show[] }): ReactElement | null {
  const navigation = useNavigation();
  const now = useNow(COUNTDOWN_TICK_MS);
  const cycle = useHourCycle();
  const online = useOnline();
  const { member } = useMe();
  const atHand = daysAtHand(days, now, useIsManager());
  const schedules = useQueries({ queries: atHand.map(({ id }) => scheduleQuery(id)) });
  const { overlays } = useUnsentOverlays();
  const { today, next } = todayAndNext(
    atHand.map((day, index) => {
      const saved = schedules[index]?.data?.items;
      const overlay = overlays.get(day.id);
      return {
        day,
        items: saved && (overlay?.(saved) ?? saved),
        failed: schedules[index]?.isError,
        unsent: overlay !== undefined,
      };
    }),
    now,
  );
  if (!today) return null;

  const { day, items = [] } = today;
  const open = ({ id }: Show): void => navigation.navigate('Show', { showId: id });
  const past = new Set(pastItems(items, now));
  const stages = nowAndNextByStage(items, now);
  // Before the first item of all, one Next says it.
  const byStage = stages.length > 1 && (past.size > 0 || stages.some((each) => each.now.length > 0));
  const facts = factsOf(day, byStage ? [] : items, now, cycle);
  const me = { memberId: member.id, department: member.department };
  const journey = sortedByTime(items).find(
    (item) => isJourney(item) && !past.has(item) && isMeantFor(item, me),
  );
  const missing = today.failed || !online ? 'The schedule is not on this device.' : 'Loading the schedule…';

  return (
    <Card stripe="blue" testID="today" style={styles.card}>
      <Touchable onPress={() => open(day)} style={styles.head}>
        <Label variant="caps" color="actionText" numberOfLines={1}>
          {titleOf(day, now, 'Today')}
        </Label>
        {facts.length > 0 && <Facts facts={facts} />}
        {byStage && <StageLines stages={stages} day={day} cycle={cycle} />}
        {(today.unsent || next?.unsent) && (
          <Label variant="meta" color="warning">
            Your changes are not sent yet. The crew still see the old times, and calls have not moved.
          </Label>
        )}
        {day.zoneGuessed && (
          <Label variant="meta" color="warning">
            This day’s time zone is a guess.
          </Label>
        )}
        {!today.items && <Label variant="meta">{missing}</Label>}
        {today.items && facts.length === 0 && !byStage && (
          <Label variant="card">{items.length > 0 ? 'Nothing more today' : 'Nothing scheduled'}</Label>
        )}
      </Touchable>
      {journey && (
        <TodayLine
          icon="navigation"
          caption={`${journey.label} · ${formatRoute(journey)}`}
          text={[
            formatItemTimes(journey, day, cycle),
            formatLocalStart(journey, landingsOf(items, day), day, cycle),
          ]
            .filter(Boolean)
            .join('\n')}
          onPress={() => open(day)}
        />
      )}
      {day.venueId && <VenueLine venueId={day.venueId} />}
      <HotelLine day={day} now={now} />
      {next && (
        <TodayLine
          icon="sunrise"
          caption={titleOf(next.day, now, 'Later today')}
          text={firstCallOf(next, cycle)}
          onPress={() => open(next.day)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  head: { gap: 6, padding: space.gutter },
});
