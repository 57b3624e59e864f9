import { datedCaption, nameOfDay } from '@crew/core/shows/names';
import type { ShowLabel } from '@crew/core/talkback/inbox';
import { excerpt } from '@crew/core/talkback/rules';
import type { Message } from '@crew/core/talkback/schemas';
import { formatDayAndTime } from '@crew/core/time/format';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import type { Status } from '@/constants/colors';
import { space } from '@/constants/layout';
import { useHourCycle } from '@/lib/device/preferences';

interface Props {
  show: ShowLabel;
  message: Message | null;
  stripe: Status;
  onPress: () => void;
  /** In place of the start of the message. */
  text?: ReactNode;
  /** Badges beside the show's name. */
  children?: ReactNode;
}

/** A message seen from outside its thread: which show, what was said, who said it and when. */
export function MessageCard({ show, message, stripe, onPress, text, children }: Props): ReactElement {
  const cycle = useHourCycle();
  return (
    <Card stripe={stripe} onPress={onPress} style={styles.card}>
      <Row>
        <View style={styles.show}>
          <Label variant="strong" numberOfLines={1}>
            {nameOfDay(show)}
          </Label>
          <Label variant="meta" numberOfLines={1}>
            {datedCaption(show)}
            {show.status === 'cancelled' && ' · Cancelled'}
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
          {formatDayAndTime(message.createdAt, show.timezone, cycle)}
        </Label>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.gutter },
  show: { flex: 1 },
});
