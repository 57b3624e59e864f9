import { confirmationCount } from '@crew/core/talkback/rules';
import type { Message } from '@crew/core/talkback/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
        <Icon name="volume-2" size={16} color="warning" />
        <View style={styles.byline}>
          <Label variant="caps" color="warning">
            Announcement
          </Label>
          <Byline message={message} />
        </View>
        {message.pinned && <Icon name="bookmark" size={16} color="muted" />}
        {more}
      </Row>
      {message.replyToId && <QuotedMessage quote={message.quote} />}
      {(message.fileId !== null || message.body === '') && <Attachment message={message} onAction={false} />}
      {message.body !== '' && <MessageBody message={message} />}
      {!message.queued && <Answers message={message} />}
    </Card>
  );
}

function Answers({ message }: { message: Message }): ReactElement {
  const { description, readOnly, openConfirmations, nudge } = useThreadTools();
  const { assignedCount = 0, confirmedCount = 0, confirmedAt } = message;
  const manager = useIsManager();
  const clock = useThreadClock();
  const [queued] = confirmationQueue.useEntries(({ messageId }) => messageId === message.id);
  const owed = description.asksMeToConfirm && !confirmedAt;
  const othersOwing = assignedCount - confirmedCount - (owed ? 1 : 0);
  const count = confirmationCount(message);
  const tracks = manager && assignedCount > 0;

  function ownState(): ReactElement | null {
    if (confirmedAt || (queued && !queued.refusal)) {
      const ink = confirmedAt ? 'success' : 'muted';
      return (
        <Row style={[styles.fill, styles.done]}>
          <Icon name={confirmedAt ? 'check-circle' : 'clock'} color={ink} />
          <Label variant="button" color={ink} style={styles.fill}>
            {confirmedAt ? `You confirmed at ${nonBreaking(clock(confirmedAt))}` : 'Confirmation sending'}
          </Label>
        </Row>
      );
    }
    if (!owed || readOnly || queued) return null;
    const confirm = (): void => void confirmAnnouncement(message).catch(showFailure);
    return <Button large grow icon="check" label="Confirm" onPress={confirm} />;
  }

  const own = ownState();
  return (
    <View style={styles.answers}>
      {(own || !tracks) && (
        <Row style={styles.own}>
          {own}
          {!tracks && <Label variant="meta">{count}</Label>}
        </Row>
      )}
      {queued?.refusal && (
        <Refused
          label="Not confirmed"
          reason={queued.refusal.message}
          queue={confirmationQueue}
          id={queued.id}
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
    </View>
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
