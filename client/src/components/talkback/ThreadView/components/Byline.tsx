import { wasDeliveredLate } from '@crew/core/talkback/rules';
import { formatDayAndTime } from '@crew/core/time/format';
import { dateIn } from '@crew/core/time/zones';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/Label';
import { space } from '@/constants/layout';
import { useHourCycle } from '@/lib/device/preferences';
import type { ListedMessage } from '@/lib/subjects/talkback/outgoing';
import { useThreadClock, useThreadTools } from '../context';

/** "4:33 PM", "sending", or both times of a message that waited for a signal. */
function useStamp(message: ListedMessage): string {
  const { queued, writtenAt, createdAt } = message;
  const { timezone } = useThreadTools().description;
  const clock = useThreadClock();
  const cycle = useHourCycle();
  if (queued) return queued.refusal ? `written ${clock(writtenAt)}` : 'sending';
  if (!wasDeliveredLate(message)) return clock(createdAt);
  const sameDay = dateIn(writtenAt, timezone) === dateIn(createdAt, timezone);
  const written = sameDay ? clock(writtenAt) : formatDayAndTime(writtenAt, timezone, cycle);
  return `written ${written}, delivered ${clock(createdAt)}`;
}

interface Props {
  message: ListedMessage;
  named?: boolean;
  onAction?: boolean;
}

/** Who wrote a message, and when. A long name keeps to one line, with the time under it. */
export function Byline({ message, named = true, onAction }: Props): ReactElement {
  const stamp = useStamp(message);
  return (
    <View style={styles.byline}>
      {named && (
        <Label
          variant="small"
          color={onAction ? 'onAction' : 'strong'}
          bold
          numberOfLines={1}
          style={styles.text}
        >
          {message.senderName}
        </Label>
      )}
      <Label variant="small" color={onAction ? 'onAction' : 'muted'} style={styles.text}>
        {stamp}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  byline: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  text: { flexShrink: 1, fontSize: 13 },
});
