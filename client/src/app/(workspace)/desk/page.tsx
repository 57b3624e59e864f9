import { joined } from '@crew/core/details/sheet-parts';
import type { Show } from '@crew/core/shows/schemas';
import { dayTitle, describeDayThread } from '@crew/core/talkback/description';
import { excerpt } from '@crew/core/talkback/rules';
import type { Message } from '@crew/core/talkback/schemas';
import { formatDay } from '@crew/core/time/dates';
import { formatDayAndTime, formatTime } from '@crew/core/time/format';
import { later } from '@crew/core/time/instants';
import { dateIn, zoneAbbreviation } from '@crew/core/time/zones';
import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ScreenProps } from '@/app/params';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { QueryState } from '@/components/QueryState';
import { factsOf } from '@/components/schedule/NowNextCard/Facts';
import { Screen } from '@/components/Screen';
import { space } from '@/constants/layout';
import { useAwake } from '@/lib/device/desk/awake';
import { useChime } from '@/lib/device/desk/chime';
import { useHourCycle } from '@/lib/device/preferences';
import { useInFront } from '@/lib/helpers/in-front';
import { useNow } from '@/lib/helpers/now';
import { showFailure } from '@/lib/helpers/overlays';
import { showOnly } from '@/lib/subjects/notifications';
import { scheduleQuery } from '@/lib/subjects/schedule/queries';
import { useShow } from '@/lib/subjects/shows';
import type { LiveThread } from '@/lib/subjects/talkback/live-thread';
import { useLiveThread } from '@/lib/subjects/talkback/threads';
import { toursQuery } from '@/lib/subjects/tours';
import { Panel, sized } from './components/Panel';
import { useLatestWord } from './use-latest-word';

const TICK_MS = 1_000;
/** A tour's thread runs for weeks, and what it announced before this is no longer news. */
const TOUR_NEWS_HOURS = 24;

/** The clock fills the width or a quarter of the height, and the rest keeps in proportion. */
function useSizes(): Record<'clock' | 'fact' | 'word', number> {
  const { width, height } = useWindowDimensions();
  const clock = Math.round(Math.min(width / 5.6, height / 4));
  return { clock, fact: Math.max(28, clock / 4), word: Math.max(20, clock / 6) };
}

/** For a tablet or laptop that stays at front of house. */
export function DeskPage({ route }: ScreenProps<'Desk'>): ReactElement {
  const query = useShow(route.params.showId);
  const staysAwake = useAwake(useInFront());
  const { play, needsTap } = useChime();
  const chime = (): void => void play().catch(showFailure);
  return (
    <Screen
      back
      title="Desk mode"
      subtitle={query.data && dayTitle(query.data)}
      menu={<IconButton icon="volume-2" label="Test the sound" onPress={chime} />}
    >
      {needsTap && (
        <Banner
          icon="volume-x"
          message="This browser stays silent until you tap"
          action={{ label: 'Turn sound on', onPress: chime }}
        />
      )}
      {!staysAwake && (
        <Banner icon="moon" message="This device would not keep its screen on. Turn off its auto-lock." />
      )}
      <QueryState query={query} of="show">
        {(show) => <Desk show={show} onAlert={chime} />}
      </QueryState>
    </Screen>
  );
}

interface DeskProps {
  show: Show;
  onAlert: () => void;
}

function Desk({ show, onAlert }: DeskProps): ReactElement {
  const live = useLiveThread(describeDayThread(show));
  const tour = useQuery(toursQuery).data?.find(({ id }) => id === show.tourId);
  const [dayThreadId, tourThreadId, inFront] = [show.threadId, tour?.threadId, useInFront()];
  useEffect(() => {
    if (inFront) return showOnly(tourThreadId ? [dayThreadId, tourThreadId] : [dayThreadId]);
  }, [inFront, dayThreadId, tourThreadId]);
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.desk}>
      <Times show={show} />
      {live && <Words live={live} show={show} onAlert={onAlert} />}
      {tourThreadId && <TourWord threadId={tourThreadId} show={show} onAlert={onAlert} />}
    </ScrollView>
  );
}

function Times({ show }: { show: Show }): ReactElement {
  const [now, cycle, sizes] = [useNow(TICK_MS), useHourCycle(), useSizes()];
  const schedule = useQuery(scheduleQuery(show.id));
  const { timezone } = show;
  return (
    <>
      <View role="timer">
        <Label
          variant="time"
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.centred, sized(sizes.clock)]}
        >
          {formatTime(now, timezone, cycle)}
        </Label>
        <Label variant="strong" style={styles.centred}>
          {formatDay(dateIn(now, timezone))} · {zoneAbbreviation(now, timezone)}
        </Label>
      </View>
      <QueryState query={schedule}>
        {({ items }) => {
          const facts = show.status === 'cancelled' ? [] : factsOf(show, items, now, cycle);
          const idle =
            show.status === 'cancelled'
              ? 'Cancelled'
              : items.length > 0
                ? 'Nothing more today'
                : 'No times yet';
          return (
            <View style={styles.panels}>
              {facts.map((fact) => (
                <Panel key={fact.name} {...fact} size={sizes.fact} stripe="blue" />
              ))}
              {facts.length === 0 && <Panel name="Now" headline={idle} size={sizes.fact} />}
            </View>
          );
        }}
      </QueryState>
    </>
  );
}

function useTold({ timezone }: Show): (message: Message) => { headline: string; detail: string } {
  const cycle = useHourCycle();
  return (message) => ({
    headline: message.body || excerpt(message),
    detail: joined(message.senderName, formatDayAndTime(message.writtenAt, timezone, cycle)),
  });
}

function TourWord({ threadId, ...desk }: DeskProps & { threadId: string }): ReactElement | undefined {
  const live = useLiveThread({ threadId });
  return live && <TourAnnouncement live={live} {...desk} />;
}

function TourAnnouncement({ live, show, onAlert }: DeskProps & { live: LiveThread }): ReactElement {
  const { alert } = useLatestWord(live, onAlert);
  const [told, now, { word: size }] = [useTold(show), useNow(), useSizes()];
  const isNews = alert && alert.createdAt > later(now, { hours: -TOUR_NEWS_HOURS });
  return (
    <View aria-live="polite" style={styles.panels}>
      {isNews && <Panel name="Tour announcement" {...told(alert)} size={size} stripe="amber" />}
    </View>
  );
}

function Words({ live, show, onAlert }: DeskProps & { live: LiveThread }): ReactElement {
  const { alert, word, isLoaded } = useLatestWord(live, onAlert);
  const [told, { word: size }] = [useTold(show), useSizes()];
  return (
    <View aria-live="polite" style={styles.panels}>
      {alert && (
        <Panel
          name={alert.kind === 'system' ? 'Latest change' : 'Latest announcement'}
          {...told(alert)}
          size={size}
          stripe="amber"
        />
      )}
      {word && <Panel name="Latest word" {...told(word)} size={size} />}
      {isLoaded && !alert && !word && (
        <Panel name="Latest word" headline="Nothing on talkback yet" size={size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { gap: space.gutter, paddingBottom: space.sm },
  centred: { textAlign: 'center' },
  panels: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gutter },
});
