import { isMentioned } from '@crew/core/talkback/mentions';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { statusColors } from '@/constants/colors';
import { radius, space, target } from '@/constants/layout';
import { filled } from '@/constants/paints';
import { useColors } from '@/constants/theme';
import { useMe } from '@/lib/session';
import type { ListedMessage } from '@/lib/subjects/talkback/outgoing';
import { Attachment } from './Attachment';
import { Byline } from './Byline';
import { MessageBody } from './MessageBody';
import { QuotedMessage } from './QuotedMessage';

interface Props {
  message: ListedMessage;
  mine: boolean;
  /** It follows one from the same sender, whose name and time stand for both. */
  grouped: boolean;
}

export function Bubble({ message, mine, grouped }: Props): ReactElement {
  const { kind, body, queued } = message;
  const colors = useColors();
  const { id: memberId, department } = useMe().member;
  const ink = mine ? 'onAction' : 'strong';
  const faint = mine ? 'onAction' : 'muted';
  const forMe = !mine && isMentioned(message.mentions, { memberId, department });

  const caption = (
    <Row style={styles.caption}>
      {message.pinned && <Icon name="bookmark" size={13} color={faint} />}
      {queued && <Icon name={queued.refusal ? 'alert-circle' : 'clock'} size={13} color={faint} />}
      <Byline message={message} named={!mine || kind === 'quick'} onAction={mine} />
    </Row>
  );

  return (
    <Box style={[styles.bubble, filled(mine ? colors.action : colors.card), forMe && styles.forMe]}>
      {!mine && !grouped && caption}
      {message.replyToId && <QuotedMessage quote={message.quote} />}
      {kind === 'file' && <Attachment message={message} onAction={mine} />}
      {kind === 'quick' ? (
        <Row style={styles.caption}>
          {body === 'Copy' && <Icon name="check" size={16} color={ink} />}
          <Label variant="strong" color={ink} style={body === '👍' && styles.thumb}>
            {body}
          </Label>
        </Row>
      ) : (
        body !== '' && <MessageBody message={message} onAction={mine} />
      )}
      {mine && caption}
    </Box>
  );
}

const styles = StyleSheet.create({
  bubble: {
    minHeight: target.normal,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  forMe: { borderLeftWidth: 5, borderLeftColor: statusColors.blue },
  caption: { gap: space.xs },
  thumb: { fontSize: 28, lineHeight: 34 },
});
