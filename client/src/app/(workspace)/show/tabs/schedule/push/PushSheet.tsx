import { counted } from '@crew/core/counted';
import { callsMovedBy } from '@crew/core/crew/calls';
import type { Assignment } from '@crew/core/crew/schemas';
import { isTemporary } from '@crew/core/refusal';
import { planPush, type Push } from '@crew/core/schedule/push';
import type { ScheduleItem, Shift } from '@crew/core/schedule/schemas';
import type { Show } from '@crew/core/shows/schemas';
import { formatMinutes } from '@crew/core/time/format';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ChipRow, type Choice } from '@/components/Chip';
import { PickerBox } from '@/components/Field/PickerBox';
import { Label } from '@/components/Label';
import { PickSheet } from '@/components/PickSheet';
import { Sheet } from '@/components/Sheet';
import { space } from '@/constants/layout';
import { useHourCycle } from '@/lib/device/preferences';
import { newId } from '@/lib/helpers/ids';
import { pushItems } from '@/lib/subjects/schedule/edits';
import { itemOption } from '../../../components/item-option';
import { PushAmount } from './PushAmount';
import { PushPreview } from './PushPreview';

const CLASHES_SHOWN = 2;
const UNANSWERED = 'This push may have gone through. Send it again: nothing moves twice.';

type Extent = 'later' | 'everywhere' | 'alone';

interface Props {
  show: Show;
  items: ScheduleItem[];
  revision: number;
  crew: Assignment[];
  fromId: string;
  onPushed: (shift: Shift, summary: string) => void;
  onClose: () => void;
}

function extentsFrom({ stage }: ScheduleItem): Choice<Extent>[] {
  return [
    { value: 'later', label: stage ? `Rest of ${stage}` : 'This and later' },
    ...(stage ? [{ value: 'everywhere' as const, label: 'All stages' }] : []),
    { value: 'alone', label: 'Only this' },
  ];
}

export function PushSheet(props: Props): ReactElement {
  const { show, items: liveItems, revision, crew, fromId, onPushed, onClose } = props;
  const cycle = useHourCycle();
  // One id for one choice, so that sending it again after a lost answer moves nothing twice.
  const [choice, setChoice] = useState(() => ({
    fromId,
    minutes: 0,
    extent: 'later' as Extent,
    clientId: newId(),
  }));
  const [picking, setPicking] = useState(false);
  const [seen, setSeen] = useState({ items: liveItems, revision });
  const { minutes, extent, clientId } = choice;
  const push: Push = {
    fromItemId: choice.fromId,
    minutes,
    onlyThisItem: extent === 'alone',
    allStages: extent === 'everywhere',
  };
  const amount = `${formatMinutes(Math.abs(minutes))}${minutes < 0 ? ' earlier' : ''}`;

  const pushing = useMutation({
    mutationFn: (previewed: number) => pushItems(show.id, { ...push, clientId, revision: previewed }),
    onSuccess(shift) {
      onPushed(shift, `Pushed ${counted(shift.items.length, 'item')} ${amount}`);
      onClose();
    },
  });
  const { mutate } = pushing;
  const sent = pushing.isPending || pushing.isSuccess;
  const unanswered = pushing.isError && isTemporary(pushing.error);
  // My own push arrives as a change too, and must not be previewed on top of itself.
  const previewed = sent || unanswered ? seen : { items: liveItems, revision };
  const { items } = previewed;

  // A change after a lost answer may be that push. Sending it again finds out, and on a past revision moves nothing.
  const askedAt = useRef<number>(undefined);
  useEffect(() => {
    if (!unanswered || revision === seen.revision || askedAt.current === revision) return;
    askedAt.current = revision;
    mutate(seen.revision);
  }, [unanswered, revision, seen.revision, mutate]);

  function send(): void {
    setSeen(previewed);
    mutate(previewed.revision);
  }

  function choose(change: Partial<typeof choice>): void {
    if (sent || Object.entries(change).every(([key, value]) => choice[key as keyof typeof choice] === value))
      return;
    setChoice({ ...choice, ...change, clientId: newId() });
    pushing.reset();
  }

  const from = items.find(({ id }) => id === choice.fromId);
  const { rows, moves, clashes } = from ? planPush(items, push) : { rows: [], moves: [], clashes: [] };
  const calls = callsMovedBy(
    crew,
    moves.map(({ after }) => after),
  ).length;
  const moved = counted(moves.length, 'item') + (calls > 0 ? ` and ${counted(calls, 'call time')}` : '');
  const stuck = minutes === 0 ? 'Choose how far to push.' : 'Locked items hold, so nothing would move.';
  const outcome = moves.length > 0 ? `Moves ${moved}. One post goes to talkback.` : stuck;
  const warnings = clashes.slice(0, CLASHES_SHOWN).map(({ message }) => message);
  if (clashes.length > CLASHES_SHOWN) warnings.push(`And ${clashes.length - CLASHES_SHOWN} more`);

  const footer = (
    <>
      <View style={styles.outcome}>
        {warnings.length > 0 && <Banner icon="alert-triangle" message={warnings.join('\n')} />}
        {pushing.error && <Banner tone="danger" message={pushing.error.message} />}
        {from && <Label variant="meta">{unanswered ? UNANSWERED : outcome}</Label>}
      </View>
      <Button label="Cancel" variant="secondary" onPress={onClose} />
      <Button
        label={minutes === 0 ? 'Push' : `Push ${amount}`}
        disabled={moves.length === 0}
        loading={sent}
        onPress={send}
      />
    </>
  );

  return (
    <Sheet title={from ? `Push from ${from.label}` : 'Push'} footer={footer} onClose={onClose}>
      {items !== seen.items && (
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
