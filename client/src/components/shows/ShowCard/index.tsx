import type { Show } from '@crew/core/shows/schemas';
import { formatUnread } from '@crew/core/talkback/unread';
import { formatTimeAway, type HourCycle } from '@crew/core/time/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Badge } from '@/components/Badge';
import { DatedCard } from '@/components/DatedCard';
import { Label } from '@/components/Label';
import { useHourCycle } from '@/lib/device/preferences';
import { SHOW_STATUSES } from '@/lib/subjects/shows';
import { useUnreadCount } from '@/lib/subjects/talkback/unread';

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
    <DatedCard
      date={show.date}
      today={today}
      stripe={badge.status}
      warning={warning}
      onPress={() => navigation.navigate('Show', { showId: show.id })}
      aside={
        <>
          <Badge {...badge} />
          {news && <Badge label={news} status="red" />}
        </>
      }
    >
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
    </DatedCard>
  );
}
