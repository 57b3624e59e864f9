import type { Message } from '@crew/core/talkback/schemas';
import type { ReactElement } from 'react';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';

export function Attachment({ message, onAction }: { message: Message; onAction: boolean }): ReactElement {
  const ink = onAction ? 'onAction' : 'strong';
  return (
    <Row>
      <Icon name="file" size={26} color={ink} />
      <Label variant="strong" color={ink}>
        {message.file?.name ?? 'This file was deleted'}
      </Label>
    </Row>
  );
}
