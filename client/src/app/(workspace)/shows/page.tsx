import type { Show } from '@crew/core/shows/schemas';
import { groupByTour, type ShowGroup } from '@crew/core/tours/groups';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeferredHoursNotice } from '@/app/deferred';
import type { ScreenProps } from '@/app/params';
import { Button } from '@/components/Button';
import { ChipRow, type Choice } from '@/components/Chip';
import { loadMore, NextPage } from '@/components/PagedList/NextPage';
import { QueryState } from '@/components/QueryState';
import { RecyclingList } from '@/components/RecyclingList';
import { MailNotice } from '@/components/roster/MailNotice';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ShowCard } from '@/components/shows/ShowCard';
import { ZoneCheckNotice } from '@/components/shows/ZoneCheckNotice';
import { space, useBreakpoints } from '@/constants/layout';
import { usePainted } from '@/lib/helpers/after-paint';
import { useNow, useToday } from '@/lib/helpers/now';
import { useIsManager } from '@/lib/session';
import { NoShows } from './components/NoShows';
import { TodayCard } from './components/TodayCard';
import { TourHeading } from './components/TourHeading';
import { useShowList, type When } from './use-show-list';

const WHEN: Choice<When>[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

/** A heading, or the cards of one line with a gap for each that it is short of. */
type Line = { key: string } & ({ group: ShowGroup } | { cells: (Show | undefined)[] });

function linesOf(shows: Show[], columns: number): Line[] {
  return groupByTour(shows).flatMap((group) => [
    { key: group.tourId ?? 'one-offs', group },
    ...group.shows.flatMap(({ id }, index) =>
      index % columns === 0
        ? { key: id, cells: Array.from({ length: columns }, (_, next) => group.shows[index + next]) }
        : [],
    ),
  ]);
}

export function ShowsPage({ navigation }: ScreenProps<'Shows'>): ReactElement {
  const [when, setWhen] = useState<When>('upcoming');
  const isManager = useIsManager();
  const now = useNow();
  const today = useToday();
  const { query, shows, ahead, hasOthers } = useShowList(when, now);
  const { twoColumns, desktop, wide } = useBreakpoints();
  // The open drawer takes the room of a column.
  const columns = wide || (twoColumns && !desktop) ? 2 : 1;
  // What is on now and next is drawn first, and the other days a frame later.
  const waits = !usePainted() && shows.length > 0;
  const lines = useMemo(() => (waits ? [] : linesOf(shows, columns)), [waits, shows, columns]);

  function renderLine(line: Line): ReactElement {
    if ('group' in line) return <TourHeading group={line.group} today={today} />;
    return (
      <View style={styles.line}>
        {line.cells.map((show, column) => (
          <View key={column} style={styles.cell}>
            {show && <ShowCard show={show} today={today} />}
          </View>
        ))}
      </View>
    );
  }

  return (
    <Screen title="Shows">
      <RecyclingList
        data={lines}
        keyExtractor={(line) => line.key}
        getItemType={(line) => ('group' in line ? 'heading' : 'cards')}
        renderItem={({ item }) => renderLine(item)}
        onEndReached={() => !waits && loadMore(query)}
        ListHeaderComponent={
          <View style={styles.head}>
            {isManager && <ZoneCheckNotice />}
            <MailNotice />
            <TodayCard days={ahead} />
            <DeferredHoursNotice />
            <Row wrap justify="space-between">
              <ChipRow label="Which shows" options={WHEN} value={when} onChange={setWhen} />
              {isManager && (
                <Button label="New show" icon="plus" onPress={() => navigation.navigate('NewShow')} />
              )}
            </Row>
          </View>
        }
        ListEmptyComponent={
          waits ? null : (
            <QueryState query={query}>{() => <NoShows when={when} hasOthers={hasOthers} />}</QueryState>
          )
        }
        ListFooterComponent={<NextPage query={query} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.md, paddingBottom: space.sm },
  line: { flexDirection: 'row', gap: space.gutter, paddingBottom: space.gutter },
  cell: { flex: 1 },
});
