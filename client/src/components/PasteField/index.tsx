import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Field } from '@/components/Field';
import { Input } from '@/components/Input';
import { useTypedText } from '@/lib/helpers/leave-guard/interrupted';

interface Props {
  label: string;
  hint: string;
  example: string;
  error?: string;
  value: string;
  onChange: (text: string) => void;
}

/** A tall box for lines that are pasted or typed, and then read. */
export function PasteField({ example, value, onChange, ...field }: Props): ReactElement {
  useTypedText(field.label, value);
  return (
    <Field {...field}>
      <Input
        aria-label={field.label}
        multiline
        autoFocus
        value={value}
        onChangeText={onChange}
        placeholder={example}
        autoCorrect={false}
        style={styles.box}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ box: { height: 190 } });
