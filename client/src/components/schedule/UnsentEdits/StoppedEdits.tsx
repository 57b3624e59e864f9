import { counted } from '@crew/core/counted';
import { firstLines } from '@crew/core/list-names';
import type { OutboxEntry } from '@crew/core/outbox/entry';
import { changedFields, pickFields } from '@crew/core/schedule/items';
import { pendingEdit, pendingPush, pendingRemoval, type PendingEdit } from '@crew/core/schedule/pending';
import { describeStartChange } from '@crew/core/schedule/posts';
import { planPush } from '@crew/core/schedule/push';
import { ITEM_FIELDS, type ItemPatch, type ScheduleItem, type ShiftInput } from '@crew/core/schedule/schemas';
import type { Show } from '@crew/core/shows/schemas';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { ConflictSheet } from '@/components/ConflictSheet';
import { editAfter, type Side } from '@/components/ConflictSheet/disputes';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { useHourCycle } from '@/lib/device/preferences';
import { newId } from '@/lib/helpers/ids';
import { askToConfirm, askToDiscardUnsent, showFailure } from '@/lib/helpers/overlays';
import { scheduleQueue, type QueuedEdit } from '@/lib/subjects/schedule/queue';
import { itemDisputes } from './item-disputes';

const LINES_SHOWN = 8;

type Entry = OutboxEntry<QueuedEdit>;

interface Action {
  label: string;
  run: () => Promise<unknown>;
}

const listed = (lines: string[]): string => firstLines(lines, LINES_SHOWN).join('\n');

function StoppedNotice(props: {
  entries: Entry[];
  what: string;
  message: string;
  action: Action;
}): ReactElement {
  const { entries, what, message, action } = props;
  async function discard(): Promise<void> {
    if (await askToDiscardUnsent(entries.length > 1 ? what : undefined))
      await Promise.all(entries.map(({ id }) => scheduleQueue.discard(id)));
  }
  return (
    <Row>
      <View style={styles.reason}>
        <Banner
          tone="danger"
          message={message}
          action={{ label: action.label, onPress: () => action.run().catch(showFailure) }}
        />
      </View>
      <IconButton
        icon="x"
        label={`Discard ${what}`}
        variant="secondary"
        onPress={() => discard().catch(showFailure)}
      />
    </Row>
  );
}

/** Edits that waited too long to go unasked. They are sent together, so that they still make one post. */
export function HeldEdits({ entries }: { entries: Entry[] }): ReactElement {
  const what = counted(entries.length, 'change');
  async function review(): Promise<void> {
    const message = listed(entries.map(({ payload }) => payload.text));
    const question = { title: `Send ${what} now?`, message, confirmLabel: 'Send', cancelLabel: 'Not now' };
    if (await askToConfirm(question)) await Promise.all(entries.map(({ id }) => scheduleQueue.retry(id)));
  }
  return (
    <StoppedNotice
      entries={entries}
      what={what}
      message={`${what} waited over an hour, and the crew still see the old times.`}
      action={{ label: 'Review', run: review }}
    />
  );
}

interface Props {
  entry: Entry;
  /** How many more have stopped. */
  others: number;
  show: Show;
  items: ScheduleItem[];
}

/** After a conflict the list shows the other person's change, and mine can be made again on top of it. */
export function RefusedEdit({ entry, others, show, items }: Props): ReactElement {
  const cycle = useHourCycle();
  const [comparing, setComparing] = useState(false);
  const { id, payload, refusal } = entry;
  const { text } = payload;
  const theirs = refusal?.status === 409 ? items.find((item) => item.id === payload.itemId) : undefined;
  const sendAs = (edit: PendingEdit): Promise<void> => scheduleQueue.replace(id, { ...edit, text });

  function compare(item: ScheduleItem, patch: ItemPatch): ReactElement {
    const mine = pickFields(
      patch,
      ITEM_FIELDS.filter((field) => patch[field] !== undefined),
    );
    const disputes = itemDisputes({ day: show, cycle }, mine, { ...item, ...patch.basedOn }, item);
    function choose(sides: Side[]): void {
      setComparing(false);
      sendAs(pendingEdit(item, editAfter(mine, disputes, sides), newId())).catch(showFailure);
    }
    return (
      <ConflictSheet
        title={`Someone else changed ${item.label}`}
        disputes={disputes}
        onChoose={choose}
        onClose={() => setComparing(false)}
      />
    );
  }

  async function pushAgain(push: ShiftInput): Promise<void> {
    const lines = planPush(items, push).moves.map(
      ({ before, after }) => `${after.label} ${describeStartChange(before.startsAt, after, show, cycle)}`,
    );
    const message = lines.length > 0 ? listed(lines) : 'Locked items hold, so nothing would move.';
    if (await askToConfirm({ title: 'Push the schedule as it is now?', message, confirmLabel: 'Push' }))
      await sendAs(pendingPush(show.id, items, push, push.clientId));
  }

  function action(): Action {
    if (theirs && payload.kind === 'edit' && changedFields(theirs, payload.body).length > 0)
      return { label: 'Compare', run: async () => setComparing(true) };
    if (theirs && payload.kind === 'push') return { label: 'Review', run: () => pushAgain(payload.body) };
    if (theirs && payload.kind === 'remove')
      return { label: 'Delete anyway', run: () => sendAs(pendingRemoval(theirs)) };
    return { label: 'Retry', run: () => scheduleQueue.retry(id) };
  }

  const more = others > 0 ? ` (1 of ${others + 1})` : '';
  return (
    <>
      <StoppedNotice
        entries={[entry]}
        what={text}
        message={`“${text}” was not ${payload.kind === 'add' ? 'added' : 'saved'}. ${refusal?.message}${more}`}
        action={action()}
      />
      {comparing && theirs && payload.kind === 'edit' && compare(theirs, payload.body)}
    </>
  );
}

const styles = StyleSheet.create({ reason: { flex: 1 } });
