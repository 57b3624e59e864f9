import { startDayOf } from '@crew/core/schedule/journeys';
import { pendingEdit } from '@crew/core/schedule/pending';
import type { Show } from '@crew/core/shows/schemas';
import { clockTimeOf } from '@crew/core/time/clock';
import { DAY_MINUTES } from '@crew/core/time/dates';
import {
  describeInstant,
  onOtherDay,
  readField,
  typedTimeOf,
  type TypedTime,
} from '@crew/core/typed-time/field';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { DaySwitch } from '@/components/TimeField/DaySwitch';
import { TimeChoices } from '@/components/TimeField/TimeChoices';
import { useHourCycle } from '@/lib/device/preferences';
import { newId } from '@/lib/helpers/ids';
import { showFailure } from '@/lib/helpers/overlays';
import { describeEdit, describeNewItem } from '@/lib/subjects/schedule/edit-wording';
import { queueEdit, queueNewItem } from '@/lib/subjects/schedule/queue';
import type { DayTime } from '../day-times';
import { CellEditor, type EditorProps } from './CellEditor';

interface Props extends EditorProps {
  show: Show;
  /** As it was when the edit began, so that someone else's change meanwhile is a conflict. */
  time: DayTime;
}

/** A time typed over its cell. It says how it read the text, and saves through the schedule's queue. */
export function TimeEditor({ show, time, ...editor }: Props): ReactElement {
  const cycle = useHourCycle();
  const { item, label, usual } = time;
  const day = startDayOf(item ?? {}, show);
  const [value, setValue] = useState<TypedTime>(
    editor.typed ? { text: editor.typed } : typedTimeOf(item?.startsAt ?? null, day, cycle),
  );
  const box = useRef<TextInput>(null);
  const context = { day, cycle, near: item ? clockTimeOf(item.startsAt, day) : usual };
  const reading = readField(value, context);

  function save(startsAt: string): void {
    const edit = { startsAt };
    const saving = item
      ? queueEdit(pendingEdit(item, edit, newId()), describeEdit(item, edit, { day: show, cycle }))
      : queueNewItem(show.id, { label, ...edit }, describeNewItem({ label, ...edit }, context));
    saving.catch(showFailure);
  }

  function choose(chosen: TypedTime): void {
    setValue(chosen);
    box.current?.focus();
  }

  return (
    <CellEditor
      {...editor}
      box={box}
      label={`${label} time`}
      text={value.text}
      onChange={(text) => setValue({ text })}
      isChanged={reading.kind === 'set' ? reading.instant !== item?.startsAt : reading.kind !== 'empty'}
      onSave={reading.kind === 'set' ? () => save(reading.instant) : undefined}
      reading={reading.kind === 'set' ? describeInstant(reading.instant, day, cycle) : reading.message}
      about={[item?.label ?? `Adds ${label}`, item?.stage, item?.locked && 'locked', item?.tbc && 'TBC']
        .filter(Boolean)
        .join(' · ')}
      button={
        reading.kind === 'set' && (
          <DaySwitch on={reading.clock >= DAY_MINUTES} onPress={() => choose(onOtherDay(value, context))} />
        )
      }
    >
      {reading.kind === 'open' && (
        <TimeChoices choices={reading.choices} onChoose={(choice) => choose(choice.value)} />
      )}
    </CellEditor>
  );
}
