import { followingCallTime } from '@crew/core/crew/calls';
import { describeInstant } from '@crew/core/typed-time/field';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { ChoiceField } from '@/components/ChoiceField';
import { NumberField } from '@/components/NumberField';
import { PickField } from '@/components/PickField';
import { TextField } from '@/components/TextField';
import { TimeField } from '@/components/TimeField';
import { space } from '@/constants/layout';
import { itemOption } from '../../components/item-option';
import { callContext, callForm, type CallSetting, type CallValues, type ParsedCall } from './call-form';

const KINDS = [
  { value: 'follows', label: 'Follows an item' },
  { value: 'fixed', label: 'Fixed time' },
];
const SIDES = [
  { value: 'before', label: 'Before' },
  { value: 'after', label: 'After' },
];

interface Props {
  form: UseFormReturn<CallValues, unknown, ParsedCall>;
  setting: CallSetting;
  roleHint?: string;
  onSubmit: () => void;
}

export function CallFields({ form, setting, roleHint, onSubmit }: Props): ReactElement {
  const { control } = form;
  const { day, cycle, items } = setting;
  const time = useController({ control, name: 'time' });
  const values = form.watch();
  const follows = callForm(setting).safeParse(values).data?.call.follows;
  const item = items.find(({ id }) => id === follows?.itemId);
  const callTime = item && follows && followingCallTime(item, follows.minutesBefore);

  return (
    <>
      <TextField control={control} name="role" label="Role" hint={roleHint} onSubmitEditing={onSubmit} />
      {(items.length > 0 || values.kind === 'follows') && (
        <ChoiceField control={control} name="kind" label="Call" options={KINDS} />
      )}
      {values.kind === 'fixed' ? (
        <TimeField
          label="Call time"
          value={time.field.value}
          onChange={time.field.onChange}
          context={callContext(setting)}
          error={time.fieldState.error?.message}
          onSubmit={onSubmit}
        />
      ) : (
        <>
          <PickField
            control={control}
            name="itemId"
            label="Item"
            options={items.map((each) => itemOption(each, day, cycle))}
          />
          <View style={styles.lead}>
            <NumberField
              control={control}
              name="minutes"
              label="Minutes"
              onSubmitEditing={onSubmit}
              style={styles.minutes}
            />
            <ChoiceField control={control} name="side" label="Before or after" options={SIDES} />
          </View>
          {callTime && (
            <Banner
              tone="info"
              icon="link"
              message={`Call at ${describeInstant(callTime, day, cycle)}. It moves with ${item.label}.`}
            />
          )}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lead: { flexDirection: 'row', gap: space.gutter },
  minutes: { flex: 1 },
});
