import type { Message } from '@crew/core/talkback/schemas';
import { confirmationCount, otherAnswers } from '@crew/core/talkback/tally';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { space, target } from '@/constants/layout';
import { nonBreaking } from '@/lib/helpers/non-breaking';
import { showFailure } from '@/lib/helpers/overlays';
import { useIsManager } from '@/lib/session';
import { confirmAnnouncement, confirmationQueue, type ListedMessage } from '@/lib/subjects/talkback/outgoing';
import { useThreadClock, useThreadTools } from '../context';
import { useAsksMe } from '../use-owed';
import { useAddresseeNames } from '../use-people';
import { AnswerButtons } from './AnswerButtons';
import { Attachment } from './Attachment';
import { Byline } from './Byline';
import { MessageBody } from './MessageBody';
import { QuotedMessage } from './QuotedMessage';
import { Refused } from './Refused';

export function Announcement({
  message,
  more,
}: {
  message: ListedMessage;
  more: ReactElement;
}): ReactElement {
  return (
    <Card stripe={message.confirmedAt ? 'green' : 'amber'} style={styles.card}>
      <Row style={styles.heading}>
        <Icon name={message.answers ? 'check-square' : 'volume-2'} size={16} color="warning" />
        <Box style={styles.byline}>
          <Label variant="caps" color="warning">
            {message.answers ? 'Check' : 'Announcement'}
          </Label>
          <Byline message={message} />
        </Box>
        {message.pinned && <Icon name="bookmark" size={16} color="muted" />}
        {more}
      </Row>
      {message.to && <AddressedTo to={message.to} />}
      {message.replyToId && <QuotedMessage quote={message.quote} />}
      {(message.fileId !== null || message.body === '') && <Attachment message={message} onAction={false} />}
      {message.body !== '' && <MessageBody message={message} />}
      {!message.queued && <Answers message={message} />}
    </Card>
  );
}

function AddressedTo({ to }: Pick<Message, 'to'>): ReactElement {
  return (
    <Label variant="meta" bold>
      For {useAddresseeNames(to)}
    </Label>
  );
}

function Answers({ message }: { message: Message }): ReactElement {
  const { readOnly, openConfirmations, nudge } = useThreadTools();
  const { assignedCount = 0, confirmedCount = 0, confirmedAt, answers } = message;
  const manager = useIsManager();
  const clock = useThreadClock();
  const entries = confirmationQueue.useEntries(({ messageId }) => messageId === message.id);
  const refused = entries.find(({ refusal }) => refusal);
  const sending = entries.filter(({ refusal }) => !refusal).at(-1);
  const asksMe = useAsksMe()(message);
  const owed = asksMe && !confirmedAt;
  const othersOwing = assignedCount - confirmedCount - (owed ? 1 : 0);
  const count = confirmationCount(message);
  const tracks = manager && assignedCount > 0;
  const rest = otherAnswers(message);
  const confirm = (answer?: string): void => void confirmAnnouncement(message, answer).catch(showFailure);

  function savedState(): string | undefined {
    const { answer, answeredAt } = message;
    if (answer && answeredAt) return `You answered ${answer} at ${nonBreaking(clock(answeredAt))}`;
    return confirmedAt ? `You confirmed at ${nonBreaking(clock(confirmedAt))}` : undefined;
  }

  function ownState(): ReactElement | null {
    const saved = sending && answers ? undefined : savedState();
    if (saved || sending) {
      const ink = saved ? 'success' : 'muted';
      return (
        <Row style={[styles.fill, styles.done]}>
          <Icon name={saved ? 'check-circle' : 'clock'} color={ink} />
          <Label variant="button" color={ink} style={styles.fill}>
            {saved ?? (answers ? 'Answer sending' : 'Confirmation sending')}
          </Label>
        </Row>
      );
    }
    if (!owed || readOnly || refused || answers) return null;
    return <Button large grow icon="check" label="Confirm" onPress={confirm} />;
  }

  const own = ownState();
  return (
    <Box style={styles.answers}>
      {answers && asksMe && !readOnly && (
        <AnswerButtons
          answers={answers}
          given={sending?.payload.answer ?? message.answer}
          onAnswer={confirm}
        />
      )}
      {(own || !tracks) && (
        <Row style={styles.own}>
          {own}
          {!tracks && <Label variant="meta">{count}</Label>}
        </Row>
      )}
      {refused?.refusal && (
        <Refused
          label={answers ? 'Not answered' : 'Not confirmed'}
          reason={refused.refusal.message}
          queue={confirmationQueue}
          id={refused.id}
        />
      )}
      {tracks && (
        <Row>
          <Button
            grow
            variant="secondary"
            icon="users"
            label={count}
            onPress={() => openConfirmations(message)}
          />
          {othersOwing > 0 && !readOnly && (
            <Button
              variant="secondary"
              icon="bell"
              label={`Nudge ${othersOwing}`}
              onPress={() => nudge(message)}
            />
          )}
        </Row>
      )}
      {tracks && rest !== '' && <Label variant="meta">{rest}</Label>}
    </Box>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 2, paddingBottom: space.gutter, paddingHorizontal: 14 },
  heading: { marginRight: -space.gutter },
  byline: { flex: 1, paddingVertical: space.sm },
  fill: { flex: 1 },
  answers: { gap: space.sm, marginTop: space.md },
  own: { gap: space.gutter },
  done: { minHeight: target.normal - space.lg },
});
