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
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { View, type TextInput } from 'react-native';
import { Input } from '@/components/Input';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { DaySwitch } from '@/components/TimeField/DaySwitch';
import { TimeChoices } from '@/components/TimeField/TimeChoices';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/constants/theme';
import { hasMouse } from '@/lib/device/pointer';
import { useHourCycle } from '@/lib/device/preferences';
import { newId } from '@/lib/helpers/ids';
import { useUnsavedChanges } from '@/lib/helpers/leave-guard';
import { showFailure } from '@/lib/helpers/overlays';
import { queueEdit, queueNewItem } from '@/lib/subjects/schedule/queue';
import { IconButton } from '@/components/IconButton';
import { describeEdit, describeNewItem } from '@/lib/subjects/schedule/edit-wording';
import type { DayTime } from '../day-times';
import { ROW_HEIGHT } from './Cell';
import { editorProps, reveal } from './grid-keys';

export interface OpenEditor {
  /** Closes it, unless it holds a typed time: then it takes the focus back, and answers false. */
  giveWay: () => boolean;
}

interface Props {
  show: Show;
  /** As it was when the edit began, so that someone else's change meanwhile is a conflict. */
  time: DayTime;
  /** The key that began the edit. */
  typed?: string;
  onClose: () => void;
  ref: Ref<OpenEditor>;
}

/** A time typed over its cell. It says how it read the text, and saves through the schedule's queue. */
export function TimeEditor({ show, time, typed, onClose, ref }: Props): ReactElement {
  const styles = useStyles();
  const cycle = useHourCycle();
  const { item, label, usual } = time;
  const day = startDayOf(item ?? {}, show);
  const [value, setValue] = useState<TypedTime>(
    typed ? { text: typed } : typedTimeOf(item?.startsAt ?? null, day, cycle),
  );
  const [box, note] = [useRef<TextInput>(null), useRef<View>(null)];
  const context = { day, cycle, near: item ? clockTimeOf(item.startsAt, day) : usual };
  const reading = readField(value, context);
  const isChanged = reading.kind === 'set' ? reading.instant !== item?.startsAt : reading.kind !== 'empty';

  useUnsavedChanges(isChanged, { title: label });
  useEffect(() => reveal(note.current), [note, reading.kind]);
  useImperativeHandle(ref, () => ({
    giveWay() {
      if (isChanged) box.current?.focus();
      else onClose();
      return !isChanged;
    },
  }));

  function save(): boolean {
    if (isChanged) {
      if (reading.kind !== 'set') return false;
      const edit = { startsAt: reading.instant };
      const saving = item
        ? queueEdit(pendingEdit(item, edit, newId()), describeEdit(item, edit, { day: show, cycle }))
        : queueNewItem(show.id, { label, ...edit }, describeNewItem({ label, ...edit }, context));
      saving.catch(showFailure);
    }
    onClose();
    return true;
  }

  function choose(chosen: TypedTime): void {
    setValue(chosen);
    box.current?.focus();
  }

  return (
    <>
      <Input
        ref={box}
        aria-label={`${label} time`}
        value={value.text}
        onChangeText={(text) => setValue({ text })}
        onSubmitEditing={hasMouse() ? undefined : save}
        {...editorProps({ save, cancel: onClose })}
        autoFocus
        selectTextOnFocus={!typed}
        submitBehavior="submit"
        blurOnSubmit={false}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        style={[styles.input, hasMouse() && styles.dense]}
      />
      <View ref={note} style={styles.note}>
        <Row>
          <View role="status" style={styles.said}>
            <Label variant="meta" color="strong" bold>
              {reading.kind === 'set' ? describeInstant(reading.instant, day, cycle) : reading.message}
            </Label>
            <Label variant="small">
              {[
                item?.label ?? `Adds ${label}`,
                item?.stage ?? [],
                item?.locked ? 'locked' : [],
                item?.tbc ? 'TBC' : [],
              ]
                .flat()
                .join(' · ')}
              {hasMouse() && '. Enter saves, Escape cancels.'}
            </Label>
          </View>
          {reading.kind === 'set' && (
            <DaySwitch on={reading.clock >= DAY_MINUTES} onPress={() => choose(onOtherDay(value, context))} />
          )}
          {reading.kind === 'set' && (
            <IconButton icon="check" label="Save" variant="secondary" onPress={save} />
          )}
          <IconButton icon="x" label="Cancel" variant="secondary" onPress={onClose} />
        </Row>
        {reading.kind === 'open' && (
          <TimeChoices choices={reading.choices} onChoose={(choice) => choose(choice.value)} />
        )}
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    position: 'absolute',
    inset: 0,
    minHeight: ROW_HEIGHT,
    paddingLeft: 5,
    paddingRight: 0,
    paddingVertical: 0,
    borderRadius: 4,
  },
  dense: { fontSize: 13 },
  note: {
    position: 'absolute',
    top: ROW_HEIGHT + 2,
    left: -120,
    width: 440,
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 16px ${colors.pressed}`,
  },
  said: { flex: 1 },
}));
