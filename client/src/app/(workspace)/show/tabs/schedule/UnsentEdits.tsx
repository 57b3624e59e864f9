import { counted } from '@crew/core/counted';
import type { OutboxEntry } from '@crew/core/outbox/entry';
import { pendingEdit } from '@crew/core/schedule/pending';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { newId } from '@/lib/helpers/ids';
import { askToDiscardUnsent, showFailure } from '@/lib/helpers/overlays';
import { scheduleQueue, type QueuedEdit } from '@/lib/subjects/schedule/queue';

/** Most edits are saved sooner, and are never mentioned. */
const SLOW_MS = 2_000;

interface Props {
  showId: string;
  items: ScheduleItem[];
}

/** Says which of my edits were refused, and when others are slow to be saved. */
export function UnsentEdits({ showId, items }: Props): ReactElement {
  const entries = scheduleQueue.useEntries((edit) => edit.showId === showId);
  const waiting = entries.filter(({ refusal }) => !refusal);
  const [slowId] = useDebounce(waiting[0]?.id, SLOW_MS);
  return (
    <>
      {entries.map((entry) => entry.refusal && <RefusedEdit key={entry.id} entry={entry} items={items} />)}
      {waiting.some(({ id }) => id === slowId) && (
        <Banner
          icon="clock"
          message={`${counted(waiting.length, 'change')} waiting to be saved. The crew may still see the old schedule.`}
        />
      )}
    </>
  );
}

function RefusedEdit({
  entry,
  items,
}: { entry: OutboxEntry<QueuedEdit> } & Pick<Props, 'items'>): ReactElement {
  const { id, payload, refusal } = entry;
  const { text } = payload;
  const theirs = refusal?.status === 409 && items.find((item) => item.id === payload.itemId);
  const keepMine =
    theirs &&
    payload.kind === 'edit' &&
    (() => scheduleQueue.replace(id, { ...pendingEdit(theirs, payload.body, newId()), text }));

  async function discard(): Promise<void> {
    if (await askToDiscardUnsent()) await scheduleQueue.discard(id);
  }

  return (
    <Row>
      <View style={styles.reason}>
        <Banner
          tone="danger"
          message={`“${text}” was not ${payload.kind === 'add' ? 'added' : 'saved'}. ${refusal?.message}`}
          action={{
            label: keepMine ? 'Keep mine' : 'Retry',
            onPress: () => (keepMine ? keepMine() : scheduleQueue.retry(id)).catch(showFailure),
          }}
        />
      </View>
      <IconButton
        icon="x"
        label={`Discard ${text}`}
        variant="secondary"
        onPress={() => discard().catch(showFailure)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ reason: { flex: 1 } });
