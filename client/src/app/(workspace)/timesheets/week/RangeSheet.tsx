import { dateRange, type DateRange } from '@crew/core/timesheets/sheet-schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { DateField } from '@/components/DateField';
import { FormSheet } from '@/components/FormSheet';
import { useSubmit } from '@/lib/helpers/forms';

interface Props {
  range: DateRange;
  /** Undefined for this week. */
  onChoose: (range: DateRange | undefined) => void;
  onClose: () => void;
}

export function RangeSheet({ range, onChoose, onClose }: Props): ReactElement {
  const form = useForm({ resolver: zodResolver(dateRange), defaultValues: range });
  function choose(chosen: DateRange | undefined): void {
    onChoose(chosen);
    onClose();
  }
  return (
    <FormSheet
      title="Choose the days"
      control={form.control}
      dirty={false}
      submitLabel="Show"
      aside={<Button label="This week" variant="secondary" onPress={() => choose(undefined)} />}
      onSubmit={useSubmit(form, choose)}
      onClose={onClose}
    >
      <DateField control={form.control} name="from" label="First day" />
      <DateField control={form.control} name="to" label="Last day" />
    </FormSheet>
  );
}
