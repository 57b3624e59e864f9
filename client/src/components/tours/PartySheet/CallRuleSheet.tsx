import { minutesBefore } from '@crew/core/crew/schemas';
import { optionalLine } from '@crew/core/fields';
import { audienceKey } from '@crew/core/party/rules';
import type { CallRule } from '@crew/core/party/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { ChoiceField } from '@/components/ChoiceField';
import { FormSheet } from '@/components/FormSheet';
import { LeadFields, leadValuesOf, minutesBeforeOf } from '@/components/schedule/LeadFields';
import { PickField } from '@/components/PickField';
import { TextField } from '@/components/TextField';
import { useSubmit } from '@/lib/helpers/forms';
import { showFailure } from '@/lib/helpers/overlays';
import { setTourCalls } from '@/lib/subjects/party';
import { audienceName, type TourParty } from './tour-party';

const LABELS_OFFERED = 6;

const ruleForm = z.object({
  audience: z.string().min(1, 'Choose a department or a person'),
  label: optionalLine('Item'),
  minutes: minutesBefore.nullable(),
  side: z.enum(['before', 'after']),
});

interface Props extends TourParty {
  /** The call being edited. */
  rule?: CallRule;
  onClose: () => void;
}

export function CallRuleSheet({ tourId, party, calls, rule, onClose }: Props): ReactElement {
  const { rules, labels } = calls;
  const form = useForm({
    resolver: zodResolver(ruleForm),
    defaultValues: {
      audience: rule ? audienceKey(rule) : '',
      label: rule?.label ?? '',
      ...leadValuesOf(rule),
    },
  });
  const { control } = form;

  const audiences = new Map(
    [
      { memberId: null, department: null },
      ...party.flatMap(({ department }) => (department ? { memberId: null, department } : [])),
      ...party.map(({ memberId }) => ({ memberId, department: null })),
    ].map((audience) => [audienceKey(audience), audience]),
  );
  const taken = new Set(rules.map(audienceKey));
  const options = [...audiences]
    .filter(([key]) => !taken.has(key))
    .map(([value, audience]) => ({
      value,
      label: audienceName(audience, party),
      detail: audience.department ? 'Department' : undefined,
    }));

  function save(key: string, replacements: CallRule[]): Promise<void> {
    const wanted = taken.has(key)
      ? rules.flatMap((each) => (audienceKey(each) === key ? replacements : each))
      : [...rules, ...replacements];
    return setTourCalls(tourId, { rules: wanted, basedOn: rules });
  }

  const submit = useSubmit(form, async (values) => {
    const audience = rule ?? audiences.get(values.audience);
    if (!audience) throw new Error('They are no longer in the party');
    await save(values.audience, [
      { ...audience, label: values.label ?? null, minutesBefore: minutesBeforeOf(values) },
    ]);
    onClose();
  });
  const removal = useMutation({
    mutationFn: (key: string) => save(key, []),
    onSuccess: onClose,
    onError: showFailure,
  });

  return (
    <FormSheet
      title={rule ? `Call for ${audienceName(rule, party)}` : 'Add a call'}
      control={control}
      aside={
        rule &&
        taken.has(audienceKey(rule)) && (
          <Button
            label="Remove"
            variant="danger"
            loading={removal.isPending}
            onPress={() => removal.mutate(audienceKey(rule))}
          />
        )
      }
      onSubmit={submit}
      onClose={onClose}
    >
      {!rule && <PickField control={control} name="audience" label="For" options={options} />}
      <LeadFields control={control} onSubmit={submit} />
      <TextField
        control={control}
        name="label"
        label="Item"
        placeholder="The day’s first item"
        hint="On a day with no item of this name, the call follows the first item."
        onSubmitEditing={submit}
      />
      {labels.length > 0 && (
        <ChoiceField
          control={control}
          name="label"
          label="On this tour"
          options={labels.slice(0, LABELS_OFFERED).map((label) => ({ value: label, label }))}
        />
      )}
    </FormSheet>
  );
}
