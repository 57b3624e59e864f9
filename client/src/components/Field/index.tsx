import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Label } from '@/components/Label';
import { space } from '@/constants/layout';

/** What every react-hook-form field takes. */
export interface FieldProps<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface Props {
  label: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. It belongs on a card or sheet. */
export function Field({ label, hint, error, style, children }: Props): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <Label variant="meta" color="text" bold>
        {label}
      </Label>
      {children}
      {error ? (
        <Label variant="meta" color="danger" role="alert">
          {error}
        </Label>
      ) : (
        hint && <Label variant="meta">{hint}</Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
