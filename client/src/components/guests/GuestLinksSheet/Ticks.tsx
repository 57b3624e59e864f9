import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CheckRow } from '@/components/CheckRow';
import type { Choice } from '@/components/Chip';
import { Field } from '@/components/Field';

interface Props<Value> {
  label: string;
  options: Choice<Value>[];
  values: Value[];
  onChange: (values: Value[]) => void;
}

/** A group of check boxes, or nothing when there is none to offer. */
export function Ticks<Value extends string>(props: Props<Value>): ReactElement | null {
  const { label, options, values, onChange } = props;
  if (options.length === 0) return null;
  return (
    <Field label={label}>
      <View role="group" aria-label={label}>
        {options.map(({ value, label: name }) => (
          <CheckRow
            key={value}
            label={name}
            value={values.includes(value)}
            onChange={(on) => onChange(on ? [...values, value] : values.filter((each) => each !== value))}
          />
        ))}
      </View>
    </Field>
  );
}
