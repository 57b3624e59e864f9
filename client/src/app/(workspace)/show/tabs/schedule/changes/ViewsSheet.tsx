import type { ScheduleView } from '@crew/core/schedule/schemas';
import type { Show } from '@crew/core/shows/schemas';
import { formatDayAndTime } from '@crew/core/time/format';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { EmptyState } from '@/components/EmptyState';
import { Label } from '@/components/Label';
import { PhoneButton } from '@/components/PhoneButton';
import { QueryState } from '@/components/QueryState';
import { RecyclingList } from '@/components/RecyclingList';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { space, target } from '@/constants/layout';
import { useHourCycle } from '@/lib/device/preferences';
import { nonBreaking } from '@/lib/helpers/non-breaking';
import { scheduleViewsQuery } from '@/lib/subjects/schedule/queries';

export function ViewsSheet({ show, onClose }: { show: Show; onClose: () => void }): ReactElement {
  const query = useQuery(scheduleViewsQuery(show.id));
  const cycle = useHourCycle();

  function renderView({ item: view }: { item: ScheduleView }): ReactElement {
    const { displayName, phone, seenAt, current } = view;
    return (
      <Row testID="schedule-view" style={styles.row}>
        <Avatar name={displayName} />
        <View style={styles.words}>
          <Row wrap style={styles.line}>
            <Label variant="strong">{displayName}</Label>
            <Badge label={current ? 'Seen' : 'Not seen'} status={current ? 'green' : 'amber'} />
          </Row>
          <Label variant="meta">
            {seenAt
              ? `Last looked ${nonBreaking(formatDayAndTime(seenAt, show.timezone, cycle))}`
              : 'Has never looked'}
          </Label>
        </View>
        {!current && phone && <PhoneButton name={displayName} phone={phone} />}
      </Row>
    );
  }

  return (
    <Sheet title="Who has seen this schedule" fill onClose={onClose}>
      <QueryState query={query}>
        {(views) => (
          <RecyclingList
            data={[...views.filter(({ current }) => !current), ...views.filter(({ current }) => current)]}
            tabIndex={0}
            keyExtractor={(view) => view.memberId}
            renderItem={renderView}
            ListEmptyComponent={
              <EmptyState icon="users" title="No crew assigned" hint="Assign people on the Crew tab." />
            }
          />
        )}
      </QueryState>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: target.glove, gap: space.gutter, paddingVertical: space.xs },
  line: { rowGap: 0 },
  words: { flex: 1 },
});
