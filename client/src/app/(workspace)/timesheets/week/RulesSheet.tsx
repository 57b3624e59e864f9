import { differingFields, fieldsOf, pick } from '@crew/core/edits';
import { WEEKDAY_NAMES } from '@crew/core/timesheets/overtime';
import { RULE_FIELDS, timeRulesSchema, type TimeRules } from '@crew/core/timesheets/sheet-schemas';
import { readDecimal } from '@crew/core/typed-number';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { ChoiceField } from '@/components/ChoiceField';
import { FormSheet } from '@/components/FormSheet';
import { Label } from '@/components/Label';
import { TextField } from '@/components/TextField';
import { useSubmit } from '@/lib/helpers/forms';
import { saveTimeRules } from '@/lib/subjects/timesheets/sheet';

const WEEKDAYS = WEEKDAY_NAMES.map((label, value) => ({ value, label }));

const typedHours = z.string().transform((text) => (text.trim() ? readDecimal(text) : null));
const rulesForm = timeRulesSchema.extend({
  dailyHours: typedHours.pipe(timeRulesSchema.shape.dailyHours),
  weeklyHours: typedHours.pipe(timeRulesSchema.shape.weeklyHours),
});

export function RulesSheet({ rules, onClose }: { rules: TimeRules; onClose: () => void }): ReactElement {
  const [opened] = useState(rules);
  const form = useForm({
    resolver: zodResolver(rulesForm),
    defaultValues: {
      weekStartsOn: rules.weekStartsOn,
      dailyHours: String(rules.dailyHours ?? ''),
      weeklyHours: String(rules.weeklyHours ?? ''),
    },
  });
  const submit = useSubmit(form, async (values) => {
    const edited = differingFields(fieldsOf(RULE_FIELDS), opened, values);
    await saveTimeRules({ ...pick(values, edited), basedOn: pick(opened, edited) });
    onClose();
  });
  const hours = {
    control: form.control,
    inputMode: 'decimal',
    placeholder: 'None',
    onSubmitEditing: submit,
  } as const;
  return (
    <FormSheet title="Week and overtime" control={form.control} onSubmit={submit} onClose={onClose}>
      <ChoiceField control={form.control} name="weekStartsOn" label="The week starts on" options={WEEKDAYS} />
      <TextField
        {...hours}
        name="dailyHours"
        label="Overtime after, in a day"
        hint="Hours, such as 8 or 10"
      />
      <TextField
        {...hours}
        name="weeklyHours"
        label="Overtime after, in a week"
        hint="Hours, such as 40. Daily overtime does not count towards them"
      />
      <Label variant="meta">These apply to the whole organisation, and to past weeks too.</Label>
    </FormSheet>
  );
}
