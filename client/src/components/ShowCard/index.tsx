import type { Show } from '@crew/core/shows/schemas';
import { formatUnread } from '@crew/core/talkback/unread';
import { formatTimeAway, type HourCycle } from '@crew/core/time/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { DateBlock } from '@/components/DateBlock';
import { Label } from '@/components/Label';
import { space } from '@/constants/layout';
import { useHourCycle } from '@/lib/preferences';
import { SHOW_STATUSES } from '@/lib/shows';
import { useUnreadCount } from '@/lib/talkback/unread';

interface Props {
  show: Show;
  today: string;
  warning?: string;
}

function callOf(show: Show, cycle: HourCycle): string | null {
  return show.myCallTime && show.status !== 'cancelled' ? formatTimeAway(show.myCallTime, show, cycle) : null;
}

export function ShowCard({ show, today, warning }: Props): ReactElement {
  const navigation = useNavigation();
  const unread = useUnreadCount(show.id);
  const call = callOf(show, useHourCycle());
  const badge = SHOW_STATUSES[show.status];
  const news = unread > 0 && `${formatUnread(unread)} new`;

  return (
    <Card
      stripe={badge.status}
      onPress={() => navigation.navigate('Show', { showId: show.id })}
      style={styles.card}
    >
      <DateBlock date={show.date} today={today} />
      <View style={styles.text}>
        <Label variant="card" numberOfLines={2}>
          {show.venueName}
        </Label>
        <Label variant="meta" numberOfLines={1}>
          {show.city}
        </Label>
        {call && (
          <Label variant="meta">
            Your call{' '}
            <Label variant="meta" color="strong" bold>
              {call}
            </Label>
          </Label>
        )}
        {warning && (
          <Label variant="meta" color="warning" bold>
            {warning}
          </Label>
        )}
      </View>
      <View style={styles.badges}>
        <Badge {...badge} />
        {news && <Badge label={news} status="red" />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gutter,
    paddingVertical: space.gutter,
    paddingHorizontal: space.gutter,
  },
  text: { flex: 1, gap: 1 },
  badges: { alignItems: 'flex-end', gap: space.xs },
});
