import { describeFollows } from '@crew/core/crew/calls';
import { differingFields, fieldsOf, pick } from '@crew/core/edits';
import {
  HEADCOUNT_FIELDS,
  headcountInput,
  type Headcount,
  type HeadcountPatch,
} from '@crew/core/passes/schemas';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { Show } from '@crew/core/shows/schemas';
import { clockTimeOf } from '@crew/core/time/clock';
import {
  describeInstant,
  NO_TIME,
  readField,
  typedTimeOf,
  type FieldContext,
  type TypedTime,
} from '@crew/core/typed-time/field';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { disputesOf, type Comparison } from '@/components/ConflictSheet/disputes';
import { useConflictChoice } from '@/components/ConflictSheet/use-conflict-choice';
import { FormSheet } from '@/components/FormSheet';
import { NumberField } from '@/components/NumberField';
import { PickField } from '@/components/PickField';
import { LeadFields, leadValuesOf, minutesBeforeOf } from '@/components/schedule/LeadFields';
import { TextField } from '@/components/TextField';
import { TimeField } from '@/components/TimeField';
import { useHourCycle } from '@/lib/device/preferences';
import { useSubmit } from '@/lib/helpers/forms';
import { askToDelete, showFailure } from '@/lib/helpers/overlays';
import { addHeadcount, deleteHeadcount, editHeadcount } from '@/lib/subjects/passes';
import { itemOption } from '../../../components/item-option';

const { role, wanted, itemId, minutesBefore } = headcountInput.shape;
const fields = z.object({
  role,
  wanted,
  itemId,
  minutes: minutesBefore.nullable(),
  side: z.enum(['before', 'after']),
  time: z.custom<TypedTime>(),
});
type Values = z.input<typeof fields>;
type Parsed = Pick<Headcount, keyof typeof HEADCOUNT_FIELDS>;

/** Without an item, a blank time is a call that has none yet. */
function headcountForm(context: FieldContext): z.ZodType<Parsed, Values> {
  return fields.transform(({ minutes, side, time, ...call }, parsing) => {
    const reading = call.itemId ? undefined : readField(time, context);
    if (reading && reading.kind !== 'set' && reading.kind !== 'empty')
      parsing.addIssue({ code: 'custom', path: ['time'], message: reading.message });
    const callTime = reading?.kind === 'set' ? reading.instant : null;
    return { ...call, callTime, minutesBefore: minutesBeforeOf({ minutes, side }) };
  });
}

interface Props {
  show: Show;
  items: ScheduleItem[];
  /** The call being edited. */
  saved?: Headcount;
  /** A new call starts with this one's time. */
  previous?: Headcount;
  onClose: () => void;
}

export function HeadcountSheet({ show, items, saved, previous, onClose }: Props): ReactElement {
  const cycle = useHourCycle();
  const model = saved ?? previous;
  const context = { day: show, cycle, near: model?.callTime ? clockTimeOf(model.callTime, show) : undefined };
  const form = useForm<Values, unknown, Parsed>({
    resolver: zodResolver(headcountForm(context)),
    defaultValues: {
      role: saved?.role ?? (previous ? '' : 'Hand'),
      wanted: saved?.wanted,
      itemId: model ? model.itemId : (items[0]?.id ?? null),
      ...leadValuesOf(model),
      time: model?.callTime ? typedTimeOf(model.callTime, show, cycle) : NO_TIME,
    },
  });
  const { control } = form;
  const time = useController({ control, name: 'time' });
  const follows = Boolean(form.watch('itemId'));
  const { withChoice, conflictSheet } = useConflictChoice('Someone else changed this call');
  const labelOf = (call: Headcount): string => items.find(({ id }) => id === call.itemId)?.label ?? '';
  const comparison: Comparison<Headcount, keyof typeof HEADCOUNT_FIELDS> = {
    names: HEADCOUNT_FIELDS,
    describe: {
      itemId: labelOf,
      callTime: ({ callTime }) => (callTime ? describeInstant(callTime, show, cycle) : ''),
      minutesBefore: (call) => describeFollows(labelOf(call), call.minutesBefore),
    },
  };

  const submit = useSubmit(form, async (call, repeatable) => {
    if (saved) {
      const edit: HeadcountPatch = pick(call, differingFields(fieldsOf(HEADCOUNT_FIELDS), saved, call));
      await withChoice({
        edit,
        base: saved,
        send: (patch, basedOn) => editHeadcount(saved, { ...patch, basedOn }),
        compare: (mine, base, theirs) => disputesOf(comparison, mine, base, theirs),
      });
    } else {
      await addHeadcount(show.id, repeatable(call));
    }
    onClose();
  });

  async function remove(call: Headcount): Promise<void> {
    if (
      await askToDelete(
        `the call for ${call.wanted} × ${call.role}`,
        'Those who have joined keep their calls.',
      )
    )
      await deleteHeadcount(call).then(onClose, showFailure);
  }

  return (
    <FormSheet
      title={saved ? 'Headcount call' : 'New headcount call'}
      control={control}
      aside={saved && <Button label="Delete" variant="danger" onPress={() => remove(saved)} />}
      onSubmit={submit}
      onClose={onClose}
    >
      <NumberField
        control={control}
        name="wanted"
        label="How many"
        autoFocus={!saved}
        onSubmitEditing={submit}
      />
      <TextField
        control={control}
        name="role"
        label="Role"
        hint="Such as Hand, Rigger or Loader"
        onSubmitEditing={submit}
      />
      <PickField
        control={control}
        name="itemId"
        label="Item"
        hint={follows ? 'The call moves with it' : undefined}
        options={[
          ...items.map((item) => itemOption(item, show, cycle)),
          { value: null, label: 'None: a fixed time' },
        ]}
      />
      {follows ? (
        <LeadFields control={control} onSubmit={submit} />
      ) : (
        <TimeField
          label="Call time"
          value={time.field.value}
          onChange={time.field.onChange}
          context={context}
          error={time.fieldState.error?.message}
          onSubmit={submit}
        />
      )}
      {conflictSheet}
    </FormSheet>
  );
}
