import { nameOfDay } from '@crew/core/shows/names';
import type { Show } from '@crew/core/shows/schemas';
import { describeDayThread } from '@crew/core/talkback/description';
import { startOfDay } from '@crew/core/time/clock';
import { formatDay } from '@crew/core/time/dates';
import { addMinutes } from '@crew/core/time/instants';
import { deviceZone, zoneAbbreviation, zoneLabel, zonesDiffer } from '@crew/core/time/zones';
import { memo, useMemo, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps, ShowTab, ShowTabProps } from '@/app/params';
import { AfterPaint } from '@/components/AfterPaint';
import { Box } from '@/components/Box';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { SubTabs, type SubTab } from '@/components/SubTabs';
import { KeepThread, ThreadView } from '@/components/talkback/ThreadView';
import { space, useBreakpoints } from '@/constants/layout';
import { nonBreaking } from '@/lib/helpers/non-breaking';
import { useShow } from '@/lib/subjects/shows';
import { useUnreadCount } from '@/lib/subjects/talkback/unread';
import { KeptTab } from './components/KeptTab';
import { ShowMenu } from './components/ShowMenu';
import { CrewTab } from './tabs/crew';
import { FilesTab } from './tabs/files';
import { PlotsTab } from './tabs/plots';
import { ScheduleTab } from './tabs/schedule';
import { VenueNotesTab } from './tabs/venue-notes';
import { useChosenTab } from './use-chosen-tab';

interface Tab extends SubTab<ShowTab> {
  Content: ComponentType<ShowTabProps>;
  keptMs?: number;
}

/** After longer away than this, the schedule should open at what is on by then. */
const SCHEDULE_KEPT_MS = 5 * 60_000;

const SCHEDULE: Tab = {
  value: 'schedule',
  label: 'Schedule',
  icon: 'clock',
  Content: ScheduleTab,
  keptMs: SCHEDULE_KEPT_MS,
};
const TABS: Tab[] = [
  SCHEDULE,
  { value: 'crew', label: 'Crew', icon: 'users', Content: CrewTab },
  { value: 'talkback', label: 'Talkback', icon: 'message-square', Content: TalkbackTab },
  { value: 'files', label: 'Files', icon: 'folder', Content: FilesTab },
  { value: 'plots', label: 'Plots', icon: 'grid', Content: PlotsTab },
  { value: 'venue-notes', label: 'Venue notes', shortLabel: 'Notes', icon: 'edit-3', Content: VenueNotesTab },
];
const STATUS_NOTES: Partial<Record<Show['status'], string>> = { draft: 'Draft', cancelled: 'Cancelled' };

function TalkbackTab({ show }: ShowTabProps): ReactElement {
  const description = useMemo(() => describeDayThread(show), [show]);
  return <ThreadView description={description} />;
}

/** Clocks change in the small hours, so midday names the zone that the show runs in. */
const middayOf = (show: Show): string => addMinutes(startOfDay(show), 12 * 60);
const isElsewhere = (show: Show): boolean => zonesDiffer(middayOf(show), show.timezone, deviceZone());

function subtitleOf(show: Show): string {
  const abbreviation = zoneAbbreviation(middayOf(show), show.timezone);
  // A tour's day shares the bar with two arrows, so its zone is spelt out only where the device's differs.
  const isBrief = show.tourId !== null && !isElsewhere(show);
  const zone = isBrief ? abbreviation : `${zoneLabel(show.timezone)} (${abbreviation})`;
  return [STATUS_NOTES[show.status], formatDay(show.date), nonBreaking(zone)].filter(Boolean).join(' · ');
}

export function ShowPage({ route }: ScreenProps<'Show'>): ReactElement {
  return <ShowFrame showId={route.params.showId} />;
}

/** Memoised, so that a change of tab leaves the bar alone. */
const ShowFrame = memo(function ShowFrame({ showId }: { showId: string }): ReactElement {
  const query = useShow(showId);
  const { data } = query;
  const { cramped, twoColumns } = useBreakpoints();
  // The smallest phones have the arrows in the menu.
  const crowded = Boolean(data?.tourId) && !cramped && !twoColumns;
  return (
    <Screen
      back
      title={data ? [nameOfDay(data), data.city].filter(Boolean).join(', ') : 'Show'}
      subtitle={data && subtitleOf(data)}
      subtitleBelow={crowded && data && isElsewhere(data)}
      menu={data && <ShowMenu show={data} />}
    >
      <QueryState key={showId} query={query} of="show">
        {(show) => <ShowTabs show={show} />}
      </QueryState>
    </Screen>
  );
});

function ShowTabs({ show }: ShowTabProps): ReactElement {
  const [chosen, choose] = useChosenTab();
  const { wide } = useBreakpoints();
  const count = useUnreadCount(show.id);
  const tabs = TABS.flatMap((tab) => (tab.value !== 'talkback' ? tab : wide ? [] : { ...tab, count }));
  const { value } = tabs.find((tab) => tab.value === chosen) ?? SCHEDULE;
  return (
    <Box style={styles.columns}>
      <AfterPaint>
        <KeepThread showId={show.id} threadId={show.threadId} />
      </AfterPaint>
      <Box style={styles.main}>
        <SubTabs tabs={tabs} value={value} onChange={choose} />
        <View style={styles.fill}>
          {tabs.map((tab) => (
            <TabContent
              key={tab.value}
              show={show}
              Content={tab.Content}
              keptMs={tab.keptMs}
              shown={tab.value === value}
            />
          ))}
        </View>
      </Box>
      {wide && (
        <Box role="region" aria-label="Talkback" style={styles.beside}>
          <TalkbackTab show={show} />
        </Box>
      )}
    </Box>
  );
}

type TabContentProps = ShowTabProps & Pick<Tab, 'Content' | 'keptMs'> & { shown: boolean };

const TabContent = memo(function TabContent({ show, Content, ...keeping }: TabContentProps): ReactElement {
  const content = useMemo(() => <Content show={show} />, [Content, show]);
  return <KeptTab {...keeping}>{content}</KeptTab>;
});

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: space.lg },
  fill: { flex: 1 },
  main: { flex: 1, gap: space.md },
  beside: { width: '39%', minWidth: 400, gap: space.md },
});
