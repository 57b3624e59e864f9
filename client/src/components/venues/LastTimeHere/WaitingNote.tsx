import type { OutboxEntry } from '@crew/core/outbox/entry';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { space } from '@/constants/layout';
import { askToDiscardUnsent, showFailure } from '@/lib/helpers/overlays';
import { venueNoteQueue, type QueuedNote } from '@/lib/subjects/venue-notes';

/** A note of mine that the server does not have. */
export function WaitingNote({
  entry: { id, payload, refusal },
}: {
  entry: OutboxEntry<QueuedNote>;
}): ReactElement {
  const status = refusal ? 'red' : 'amber';
  async function discard(): Promise<void> {
    if (await askToDiscardUnsent('this note')) await venueNoteQueue.discard(id);
  }
  return (
    <Card stripe={status} accessibilityLabel="Unsent note" style={styles.note}>
      <Row justify="space-between">
        <Label variant="strong">Your note</Label>
        <Badge label={refusal ? 'Not sent' : 'Waiting'} status={status} />
      </Row>
      <Label color="strong" selectable>
        {payload.input.body}
      </Label>
      <Label variant="meta" color={refusal ? 'danger' : 'muted'}>
        {refusal?.message ?? 'Others can read it once it is sent.'}
      </Label>
      {refusal && (
        <Row wrap justify="flex-end">
          <Button label="Discard" variant="danger" onPress={() => discard().catch(showFailure)} />
          <Button label="Retry" onPress={() => venueNoteQueue.retry(id).catch(showFailure)} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ note: { gap: space.sm } });
