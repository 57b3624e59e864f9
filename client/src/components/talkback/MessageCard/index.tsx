import { datedCaption, nameOfDay } from '@crew/core/shows/names';
import type { Whereabouts } from '@crew/core/talkback/inbox';
import { THREAD_CAPTIONS } from '@crew/core/talkback/readers';
import { excerpt } from '@crew/core/talkback/rules';
import type { Message } from '@crew/core/talkback/schemas';
import { formatDayAndTime, zoneIfAway } from '@crew/core/time/format';
import { deviceZone } from '@crew/core/time/zones';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import type { Status } from '@/constants/colors';
import { space } from '@/constants/layout';
import { useHourCycle } from '@/lib/device/preferences';

interface Props {
  where: Whereabouts;
  message: Message | null;
  stripe: Status;
  /** Opens the thread at this message, and not at its foot. */
  jumps?: boolean;
  /** In place of the start of the message. */
  text?: ReactNode;
  /** Badges beside the thread's name. */
  children?: ReactNode;
}

/** A message seen from outside its thread: which thread, what was said, who said it and when. */
export function MessageCard({
  where: { show, thread },
  message,
  stripe,
  jumps,
  text,
  children,
}: Props): ReactElement {
  const cycle = useHourCycle();
  const navigation = useNavigation();
  const messageId = jumps ? message?.id : undefined;

  function open(): void {
    if (show) navigation.navigate('Show', { showId: show.id, tab: 'talkback', messageId });
    else if (thread) navigation.navigate('Thread', { threadId: thread.id, messageId });
  }

  return (
    <Card stripe={stripe} onPress={open} style={styles.card}>
      <Row>
        <View style={styles.show}>
          <Label variant="strong" numberOfLines={1}>
            {show ? nameOfDay(show) : thread?.title}
          </Label>
          <Label variant="meta" numberOfLines={1}>
            {show ? datedCaption(show) : thread && THREAD_CAPTIONS[thread.kind]}
            {show?.status === 'cancelled' && ' · Cancelled'}
          </Label>
        </View>
        {children}
      </Row>
      <Label color={message ? 'strong' : 'muted'} numberOfLines={text ? 4 : 2}>
        {text ?? (message ? excerpt(message) : 'No messages yet')}
      </Label>
      {message && (
        <Label variant="small">
          {message.senderName ?? 'Automatic post'} ·{' '}
          {formatDayAndTime(message.createdAt, show?.timezone ?? deviceZone(), cycle)}
          {show && zoneIfAway(message.createdAt, show.timezone)}
        </Label>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.gutter },
  show: { flex: 1 },
});
