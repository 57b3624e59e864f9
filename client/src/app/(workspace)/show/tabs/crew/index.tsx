import type { Assignment } from '@crew/core/crew/schemas';
import type { Headcount } from '@crew/core/passes/schemas';
import { sortedByTime } from '@crew/core/schedule/order';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Extra } from '@/app/deferred/Extra';
import type { ShowTabProps } from '@/app/params';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Label } from '@/components/Label';
import { QueryState } from '@/components/QueryState';
import { Row } from '@/components/Row';
import { ScreenfulList } from '@/components/ScreenfulList';
import { space } from '@/constants/layout';
import { useIsManager, useMe } from '@/lib/session';
import { arrivalsQuery, crewQuery, crewWarningsQuery } from '@/lib/subjects/crew';
import { localsQuery } from '@/lib/subjects/passes';
import { scheduleQuery } from '@/lib/subjects/schedule/queries';
import { useOnline } from '@/lib/sync/connection';
import { CrewRow } from './CrewRow';
import { HeadcountCard } from './locals/HeadcountCard';

const ROW_HEIGHT = 70;

export function CrewTab({ show }: ShowTabProps): ReactElement {
  const query = useQuery(crewQuery(show.id));
  return <QueryState query={query}>{(crew) => <CrewList show={show} crew={crew} />}</QueryState>;
}

function CrewList({ show, crew }: ShowTabProps & { crew: Assignment[] }): ReactElement {
  const manager = useIsManager();
  const online = useOnline();
  const { member } = useMe();
  const { data: schedule, isPending: scheduleLoading } = useQuery(scheduleQuery(show.id));
  const { data: arrivals = [] } = useQuery(arrivalsQuery(show.id));
  const { data: warnings = [] } = useQuery({ ...crewWarningsQuery(show.id), enabled: manager });
  const headcounts = useQuery({ ...localsQuery(show.id), enabled: manager }).data?.headcounts ?? [];
  const [headcount, setHeadcount] = useState<Headcount>();
  const items = useMemo(() => sortedByTime(schedule?.items ?? []), [schedule]);
  const [sheet, setSheet] = useState<Assignment | 'assign' | 'pass'>();
  const editable = manager && online;
  const inParty = show.tourId ? crew.filter(({ party }) => party).length : 0;
  const close = (): void => setSheet(undefined);

  function renderRow(assignment: Assignment): ReactElement {
    const theirs = ({ memberId }: { memberId: string }): boolean => memberId === assignment.memberId;
    return (
      <View style={styles.cell}>
        <CrewRow
          day={show}
          assignment={assignment}
          followed={items.find(({ id }) => id === assignment.follows?.itemId)}
          arrival={arrivals.find(theirs)}
          warnings={warnings.filter(theirs)}
          mine={assignment.memberId === member.id}
          local={inParty > 0 && !assignment.party && !assignment.removed}
          onEdit={editable && !assignment.removed ? () => setSheet(assignment) : undefined}
        />
      </View>
    );
  }

  const warned = new Set(warnings.map(({ memberId }) => memberId)).size;
  const assigned = crew.filter(({ removed }) => !removed).length;
  const who = inParty > 0 ? `${inParty} party · ${assigned - inParty} local` : `${assigned} assigned`;
  const heading = crew.length > 0 && (
    <Label variant="caps" color="strong" style={styles.cell}>
      {`Calls · ${who}${warned > 0 ? ` · ${warned} with a warning` : ''}`}
    </Label>
  );

  return (
    <View style={styles.tab}>
      {manager && !online && <Banner tone="info" message="Changing the crew needs a connection" />}
      <View style={styles.list}>
        <ScreenfulList
          items={crew}
          renderItem={renderRow}
          rowHeight={ROW_HEIGHT}
          header={
            <>
              {headcounts.map((each) => (
                <View key={each.id} style={styles.cell}>
                  <HeadcountCard
                    day={show}
                    headcount={each}
                    items={items}
                    onEdit={editable ? () => setHeadcount(each) : undefined}
                  />
                </View>
              ))}
              {heading}
            </>
          }
          empty={
            <EmptyState
              icon="users"
              title="No crew assigned"
              hint="Assign people from the roster or invite new ones, and give them a call."
            />
          }
        />
      </View>
      {manager && (
        <Row wrap>
          <Button grow label="Day pass" icon="grid" variant="secondary" onPress={() => setSheet('pass')} />
          <Button
            grow
            label="Assign crew"
            icon="user-plus"
            disabled={!online}
            onPress={() => setSheet('assign')}
          />
        </Row>
      )}
      {!scheduleLoading && sheet === 'pass' && (
        <Extra onClose={close}>
          {({ LocalsSheet }) => <LocalsSheet show={show} items={items} onClose={close} />}
        </Extra>
      )}
      {headcount && (
        <Extra onClose={() => setHeadcount(undefined)}>
          {({ HeadcountSheet }) => (
            <HeadcountSheet
              show={show}
              items={items}
              saved={headcount}
              onClose={() => setHeadcount(undefined)}
            />
          )}
        </Extra>
      )}
      {!scheduleLoading && sheet === 'assign' && (
        <Extra onClose={close}>
          {({ AssignSheet }) => <AssignSheet show={show} items={items} crew={crew} onClose={close} />}
        </Extra>
      )}
      {!scheduleLoading && typeof sheet === 'object' && (
        <Extra onClose={close}>
          {({ EditCallSheet }) => (
            <EditCallSheet show={show} items={items} assignment={sheet} onClose={close} />
          )}
        </Extra>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, gap: space.md },
  // The cells' side padding leaves room for the cards' shadows.
  list: { flex: 1, marginHorizontal: -space.gutter / 2 },
  cell: { paddingHorizontal: space.gutter / 2, paddingBottom: space.md },
});
