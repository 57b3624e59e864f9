import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { radius, space } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { askToDiscardUnsent, showFailure } from '@/lib/helpers/overlays';
import type { Queue } from '@/lib/sync/outbox';

interface Props {
  label: string;
  reason: string;
  queue: Pick<Queue<unknown>, 'retry' | 'discard'>;
  id: string;
}

/** Why the server turned down something that was queued, and the two ways on. */
export function Refused({ label, reason, queue, id }: Props): ReactElement {
  async function discard(): Promise<void> {
    if (await askToDiscardUnsent()) await queue.discard(id);
  }

  return (
    <View style={[styles.box, { backgroundColor: useColors().dangerTint }]}>
      <Label role="alert" variant="meta" color="danger" bold>
        {label}: {reason}
      </Label>
      <Row justify="flex-end">
        <Button label="Discard" variant="danger" onPress={() => void discard().catch(showFailure)} />
        <Button label="Retry" variant="secondary" onPress={() => void queue.retry(id).catch(showFailure)} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.sm, marginTop: space.xs, padding: space.md, borderRadius: radius.button },
});
