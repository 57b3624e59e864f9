import { excerpt } from '@crew/core/talkback/rules';
import type { Message } from '@crew/core/talkback/schemas';
import { formatDayAndTime } from '@crew/core/time/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Label } from '@/components/Label';
import { Sheet } from '@/components/Sheet';
import { useHourCycle } from '@/lib/device/preferences';
import { useThreadTools } from '../context';
import { MessageBody } from './MessageBody';

/** A pin in full, from the device's copy. Its place in the thread may be too far back to reach offline. */
export function PinSheet({ message, onClose }: { message: Message; onClose: () => void }): ReactElement {
  const written = formatDayAndTime(message.writtenAt, useThreadTools().description.timezone, useHourCycle());
  return (
    <Sheet title="Pinned message" onClose={onClose}>
      <Label variant="meta">
        {message.senderName ?? 'Automatic post'} · {written}
      </Label>
      {/* It takes the focus, so that the arrow keys scroll it. */}
      <View tabIndex={0}>
        {message.body === '' ? <Label>{excerpt(message)}</Label> : <MessageBody message={message} />}
      </View>
    </Sheet>
  );
}
