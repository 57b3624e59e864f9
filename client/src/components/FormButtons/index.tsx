import type { ReactElement, ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { space } from '@/constants/layout';

interface Props<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  /** From `useSubmit`. */
  onSubmit: () => void;
  submitLabel?: string;
  onCancel?: () => void;
  disabled?: boolean;
  /** Submitting destroys something. */
  danger?: boolean;
  /** Other buttons, such as Delete, placed before Cancel. */
  children?: ReactNode;
}

/** A form's buttons, under the reason that the last save was refused. */
export function FormButtons<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>): ReactElement {
  const { control, onSubmit, submitLabel = 'Save', onCancel, disabled, danger, children } = props;
  const { errors, isSubmitting } = useFormState({ control });
  return (
    <View style={styles.foot}>
      {errors.root?.message && <Banner tone="danger" message={errors.root.message} />}
      <Row wrap justify="flex-end">
        {children}
        {onCancel && <Button label="Cancel" variant="secondary" onPress={onCancel} />}
        <Button
          variant={danger ? 'danger' : undefined}
          label={submitLabel}
          loading={isSubmitting}
          disabled={disabled}
          onPress={onSubmit}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ foot: { width: '100%', gap: space.md } });
