import { followingCallTime } from '@crew/core/crew/calls';
import { describeTourCall } from '@crew/core/party/rules';
import { describeInstant } from '@crew/core/typed-time/field';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { ChoiceField } from '@/components/ChoiceField';
import { PickField } from '@/components/PickField';
import { LeadFields } from '@/components/schedule/LeadFields';
import { TextField } from '@/components/TextField';
import { TimeField } from '@/components/TimeField';
import { itemOption } from '../../components/item-option';
import { callContext, callForm, type CallSetting, type CallValues, type ParsedCall } from './call-form';

function kindsOf(
  { items, saved }: CallSetting,
  chosen: CallValues['kind'],
): { value: string; label: string }[] {
  return [
    ...(saved?.party || saved?.tourCall ? [{ value: 'tour', label: 'Tour’s call' }] : []),
    ...(items.length > 0 || chosen === 'follows' ? [{ value: 'follows', label: 'Follows an item' }] : []),
    { value: 'fixed', label: 'Fixed time' },
  ];
}

interface Props {
  form: UseFormReturn<CallValues, unknown, ParsedCall>;
  setting: CallSetting;
  roleHint?: string;
  onSubmit: () => void;
}

export function CallFields({ form, setting, roleHint, onSubmit }: Props): ReactElement {
  const { control } = form;
  const { day, cycle, items, saved } = setting;
  const time = useController({ control, name: 'time' });
  const values = form.watch();
  const kinds = kindsOf(setting, values.kind);
  const rule = saved?.tourCall ? `${describeTourCall(saved.tourCall)}. ` : '';
  const follows = callForm(setting).safeParse(values).data?.call.follows;
  const item = items.find(({ id }) => id === follows?.itemId);
  const callTime = item && follows && followingCallTime(item, follows.minutesBefore);

  return (
    <>
      <TextField control={control} name="role" label="Role" hint={roleHint} onSubmitEditing={onSubmit} />
      {kinds.length > 1 && <ChoiceField control={control} name="kind" label="Call" options={kinds} />}
      {values.kind === 'tour' && (
        <Banner tone="info" icon="link" message={`${rule}It is set for the whole tour, under Party.`} />
      )}
      {values.kind === 'fixed' && (
        <TimeField
          label="Call time"
          value={time.field.value}
          onChange={time.field.onChange}
          context={callContext(setting)}
          error={time.fieldState.error?.message}
          onSubmit={onSubmit}
        />
      )}
      {values.kind === 'follows' && (
        <>
          <PickField
            control={control}
            name="itemId"
            label="Item"
            options={items.map((each) => itemOption(each, day, cycle))}
          />
          <LeadFields control={control} onSubmit={onSubmit} />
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
