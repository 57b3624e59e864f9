import type { ReactElement } from 'react';
import type { Control, Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ChoiceField } from '@/components/ChoiceField';
import { NumberField } from '@/components/NumberField';
import { space } from '@/constants/layout';

const USUAL_LEAD_MINUTES = 30;
const SIDES = [
  { value: 'before', label: 'Before' },
  { value: 'after', label: 'After' },
];

export interface LeadValues {
  minutes: number | null;
  side: 'before' | 'after';
}

export function leadValuesOf(call: { minutesBefore: number } | null | undefined): LeadValues {
  const lead = call?.minutesBefore ?? USUAL_LEAD_MINUTES;
  return { minutes: Math.abs(lead), side: lead < 0 ? 'after' : 'before' };
}

export const minutesBeforeOf = ({ minutes, side }: LeadValues): number =>
  (minutes ?? 0) * (side === 'before' ? 1 : -1);

interface Props<Values extends LeadValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  onSubmit: () => void;
}

/** How long before or after its item a call is. */
export function LeadFields<Values extends LeadValues, Parsed>({
  control,
  onSubmit,
}: Props<Values, Parsed>): ReactElement {
  return (
    <View style={styles.lead}>
      <NumberField
        control={control}
        name={'minutes' as Path<Values>}
        label="Minutes"
        onSubmitEditing={onSubmit}
        style={styles.minutes}
      />
      <ChoiceField control={control} name={'side' as Path<Values>} label="Before or after" options={SIDES} />
    </View>
  );
}

const styles = StyleSheet.create({
  lead: { flexDirection: 'row', gap: space.gutter },
  minutes: { flex: 1 },
});
