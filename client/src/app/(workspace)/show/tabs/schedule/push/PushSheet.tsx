import { counted } from '@crew/core/counted';
import { callsMovedBy } from '@crew/core/crew/calls';
import type { Assignment } from '@crew/core/crew/schemas';
import { firstLines } from '@crew/core/list-names';
import { itemWithId } from '@crew/core/schedule/items';
import { pendingPush, type PendingPush } from '@crew/core/schedule/pending';
import { planPush, type Push } from '@crew/core/schedule/push';
import { formatPushAmount } from '@crew/core/schedule/push-reason';
import { PUSH_REASON_LIMIT, type ScheduleItem } from '@crew/core/schedule/schemas';
import type { Show } from '@crew/core/shows/schemas';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ChipRow, type Choice } from '@/components/Chip';
import { Field } from '@/components/Field';
import { PickerBox } from '@/components/Field/PickerBox';
import { Input } from '@/components/Input';
import { Label } from '@/components/Label';
import { PickSheet } from '@/components/PickSheet';
import { Sheet } from '@/components/Sheet';
import { space } from '@/constants/layout';
import { useHourCycle } from '@/lib/device/preferences';
import { newId } from '@/lib/helpers/ids';
import { useTypedText } from '@/lib/helpers/leave-guard/interrupted';
import { queueEdit } from '@/lib/subjects/schedule/queue';
import { itemOption } from '../../../components/item-option';
import { PushAmount } from './PushAmount';
import { PushPreview } from './PushPreview';
import { OvertimeCost } from './OvertimeCost';
import { RestCost } from './RestCost';

const CLASHES_SHOWN = 2;

type Extent = 'later' | 'everywhere' | 'alone';

interface Props {
  show: Show;
  items: ScheduleItem[];
  crew: Assignment[];
  fromId: string;
  /** The amount to start from, such as how late an item ran. */
  offered?: number;
  onPushed: (push: PendingPush, summary: string) => void;
  onClose: () => void;
}

function extentsFrom({ stage }: ScheduleItem): Choice<Extent>[] {
  return [
    { value: 'later', label: stage ? `Rest of ${stage}` : 'This and later' },
    ...(stage ? [{ value: 'everywhere' as const, label: 'All stages' }] : []),
    { value: 'alone', label: 'Only this' },
  ];
}

const timesOf = (items: ScheduleItem[]): string =>
  items.map(({ id, startsAt, endsAt, locked }) => [id, startsAt, endsAt, locked]).join();

export function PushSheet(props: Props): ReactElement {
  const { show, items: liveItems, crew, fromId, offered = 0, onPushed, onClose } = props;
  const cycle = useHourCycle();
  const [choice, setChoice] = useState({ fromId, minutes: offered, extent: 'later' as Extent });
  const [typed, setTyped] = useState('');
  useTypedText('Reason', typed);
  const reason = typed.trim() || undefined;
  const [picking, setPicking] = useState(false);
  const [opened] = useState(liveItems);
  const { minutes, extent } = choice;
  const push: Push = {
    fromItemId: choice.fromId,
    minutes,
    onlyThisItem: extent === 'alone',
    allStages: extent === 'everywhere',
    reason,
  };
  const amount = formatPushAmount(minutes);

  const pushing = useMutation({
    async mutationFn(previewed: ScheduleItem[]) {
      const edit = pendingPush(show.id, previewed, push, newId());
      const text = `Push ${itemWithId(previewed, choice.fromId).label} ${amount}`;
      await queueEdit(edit, reason ? `${text}: ${reason}` : text);
      onPushed(edit, `${counted(planPush(previewed, push).moves.length, 'item')} ${amount}`);
    },
    onSuccess: onClose,
  });
  const sent = pushing.isPending || pushing.isSuccess;
  // The list shows my push as soon as it is queued, and it must not be previewed on top of itself.
  const items = sent ? pushing.variables : liveItems;

  function choose(change: Partial<typeof choice>): void {
    if (!sent) setChoice({ ...choice, ...change });
  }

  const from = items.find(({ id }) => id === choice.fromId);
  const { rows, moves, clashes } = from ? planPush(items, push) : { rows: [], moves: [], clashes: [] };
  const calls = callsMovedBy(
    crew,
    moves.map(({ after }) => after),
  ).length;
  const moved = counted(moves.length, 'item') + (calls > 0 ? ` and ${counted(calls, 'call time')}` : '');
  const stuck = minutes === 0 ? 'Choose how far to push.' : 'Locked items hold, so nothing would move.';
  const told = reason ? 'The crew are asked to confirm it.' : 'One post goes to talkback.';
  const outcome = moves.length > 0 ? `Moves ${moved}. ${told}` : stuck;
  const warnings = firstLines(
    clashes.map(({ message }) => message),
    CLASHES_SHOWN,
  );

  const footer = (dismiss: () => void): ReactElement => (
    <>
      <View style={styles.outcome}>
        {warnings.length > 0 && <Banner icon="alert-triangle" message={warnings.join('\n')} />}
        {!sent && <RestCost showId={show.id} crew={crew} items={items} moves={moves} />}
        {!sent && <OvertimeCost showId={show.id} crew={crew} items={items} moves={moves} />}
        {pushing.error && <Banner tone="danger" message={pushing.error.message} />}
        {from && <Label variant="meta">{outcome}</Label>}
      </View>
      <Button label="Cancel" variant="secondary" onPress={dismiss} />
      <Button
        label={minutes === 0 ? 'Push' : `Push ${amount}`}
        disabled={moves.length === 0}
        loading={sent}
        onPress={() => pushing.mutate(items)}
      />
    </>
  );

  return (
    <Sheet
      title={from ? `Push from ${from.label}` : 'Push'}
      footer={footer}
      dirty={reason !== undefined && !sent}
      onClose={onClose}
    >
      {timesOf(items) !== timesOf(opened) && (
        <Banner
          message={
            from
              ? 'The schedule has just changed. Check the times below.'
              : 'That item has just been deleted. Choose another.'
          }
        />
      )}
      <PickerBox
        label="Push from"
        chosen={from && `${from.label} · ${itemOption(from, show, cycle).detail}`}
        placeholder="Choose an item"
        icon="chevron-down"
        onPress={() => setPicking(true)}
      />
      <PushAmount minutes={minutes} onChange={(chosen) => choose({ minutes: chosen })} />
      {from && (
        <ChipRow
          label="What moves"
          options={extentsFrom(from)}
          value={extent}
          onChange={(chosen) => choose({ extent: chosen })}
        />
      )}
      <Field label="Reason" hint="Optional. Announced with a Confirm button">
        <Input
          aria-label="Reason"
          placeholder="Weather hold"
          maxLength={PUSH_REASON_LIMIT}
          value={typed}
          readOnly={sent}
          onChangeText={(text) => setTyped(text.replace(/[\r\n]+/g, ' '))}
        />
      </Field>
      {from && <PushPreview rows={rows} day={show} />}
      {picking && (
        <PickSheet
          title="Push from"
          options={items.map((item) => itemOption(item, show, cycle))}
          value={choice.fromId}
          onPick={(id) => id && choose({ fromId: id, extent: 'later' })}
          onClose={() => setPicking(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ outcome: { width: '100%', gap: space.sm } });
