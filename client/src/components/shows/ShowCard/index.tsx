import { captionOfDay, nameOfDay } from '@crew/core/shows/names';
import type { DayKind, Show } from '@crew/core/shows/schemas';
import { formatUnread } from '@crew/core/talkback/unread';
import { formatTimeAway, type HourCycle } from '@crew/core/time/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Badge } from '@/components/Badge';
import { DatedCard } from '@/components/DatedCard';
import { Icon, type IconName } from '@/components/Icon';
import { Label } from '@/components/Label';
import { useHourCycle } from '@/lib/device/preferences';
import { colorOfDay, SHOW_STATUSES } from '@/lib/subjects/shows';
import { useUnreadCount } from '@/lib/subjects/talkback/unread';

interface Props {
  show: Show;
  today: string;
  warning?: string;
  /** More lines, under the rest. */
  children?: ReactNode;
}

const KIND_ICONS: Record<Exclude<DayKind, 'show'>, IconName> = {
  travel: 'truck',
  off: 'coffee',
  work: 'tool',
};

function callOf(show: Show, cycle: HourCycle): string | null {
  return show.myCallTime && show.status !== 'cancelled' ? formatTimeAway(show.myCallTime, show, cycle) : null;
}

/** A day of any kind, in a list by date. */
export function ShowCard({ show, today, warning, children }: Props): ReactElement {
  const navigation = useNavigation();
  const unread = useUnreadCount(show.id);
  const call = callOf(show, useHourCycle());
  const caption = captionOfDay(show);
  const news = unread > 0 && `${formatUnread(unread)} new`;

  return (
    <DatedCard
      date={show.date}
      today={today}
      stripe={colorOfDay(show)}
      warning={warning}
      onPress={() => navigation.navigate('Show', { showId: show.id })}
      aside={
        <>
          {show.status === 'confirmed' ? (
            show.kind !== 'show' && <Icon name={KIND_ICONS[show.kind]} color="muted" />
          ) : (
            <Badge {...SHOW_STATUSES[show.status]} />
          )}
          {news && <Badge label={news} status="red" />}
        </>
      }
    >
      <Label variant="card" numberOfLines={2}>
        {nameOfDay(show)}
      </Label>
      {caption !== '' && (
        <Label variant="meta" numberOfLines={1}>
          {caption}
        </Label>
      )}
      {call && (
        <Label variant="meta">
          Your call{' '}
          <Label variant="meta" color="strong" bold>
            {call}
          </Label>
        </Label>
      )}
      {children}
    </DatedCard>
  );
}
