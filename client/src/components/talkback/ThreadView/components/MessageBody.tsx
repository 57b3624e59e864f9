import { readsAsAddress } from '@crew/core/talkback/links';
import { splitMentions } from '@crew/core/talkback/mentions';
import type { Message } from '@crew/core/talkback/schemas';
import { tokenize } from 'linkifyjs';
import type { ReactElement, ReactNode } from 'react';
import { Label } from '@/components/Label';
import { BodyLink } from './BodyLink';

const SAFE_ADDRESS = /^(https?|mailto):/i;

function withLinks(text: string, onAction: boolean): ReactNode[] {
  return tokenize(text).map((token, index) => {
    const address = token.isLink && readsAsAddress(token.v) ? token.toHref('https') : '';
    if (!SAFE_ADDRESS.test(address)) return token.v;
    return (
      <BodyLink key={index} address={address} text={token.v} color={onAction ? 'onAction' : 'actionText'} />
    );
  });
}

/** A message's text, with its links and mentions picked out. `onAction` is for my own blue bubbles. */
export function MessageBody({
  message,
  onAction = false,
}: {
  message: Message;
  onAction?: boolean;
}): ReactElement {
  return (
    <Label color={onAction ? 'onAction' : 'strong'}>
      {splitMentions(message.body, message.mentions ?? []).map(({ text, mentions }, index) =>
        mentions.length === 0 ? (
          withLinks(text, onAction)
        ) : (
          <Label key={index} color={onAction ? 'onAction' : 'actionText'} bold>
            {text}
          </Label>
        ),
      )}
    </Label>
  );
}
