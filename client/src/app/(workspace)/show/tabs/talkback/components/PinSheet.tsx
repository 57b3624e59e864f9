import { excerpt } from '@crew/core/talkback/rules';
import type { Message } from '@crew/core/talkback/schemas';
import type { ReactElement } from 'react';
import { Label } from '@/components/Label';
import { Sheet } from '@/components/Sheet';
import { Byline } from './Byline';
import { MessageBody } from './MessageBody';

/** A pin in full, from the device's copy. Its place in the thread may be too far back to reach offline. */
export function PinSheet({ message, onClose }: { message: Message; onClose: () => void }): ReactElement {
  return (
    <Sheet title="Pinned message" onClose={onClose}>
      <Byline message={message} named={message.senderName !== null} />
      {message.body === '' ? <Label>{excerpt(message)}</Label> : <MessageBody message={message} />}
    </Sheet>
  );
}
