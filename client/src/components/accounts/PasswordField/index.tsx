import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Field, type FieldProps } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { Input } from '@/components/Input';
import { target } from '@/constants/layout';

interface Props<Values extends FieldValues, Parsed> extends FieldProps<Values, Parsed> {
  /** Tells a password manager whether to fill one in or to suggest one. */
  autoComplete: 'current-password' | 'new-password';
  onSubmit: () => void;
}

export function PasswordField<Values extends FieldValues, Parsed>(
  props: Props<Values, Parsed>,
): ReactElement {
  const { control, name, label, autoComplete, onSubmit } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [shown, setShown] = useState(false);
  const hint = autoComplete === 'new-password' ? 'At least 8 characters' : undefined;
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <View style={styles.box}>
        <Input
          ref={ref}
          aria-label={label}
          value={value ?? ''}
          onChangeText={onChange}
          onBlur={onBlur}
          onSubmitEditing={onSubmit}
          invalid={fieldState.invalid}
          secureTextEntry={!shown}
          autoComplete={autoComplete}
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.input}
        />
        <IconButton
          icon={shown ? 'eye-off' : 'eye'}
          label={shown ? 'Hide what I type' : 'Show what I type'}
          onPress={() => setShown(!shown)}
          style={styles.toggle}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: { paddingRight: target.normal },
  toggle: { position: 'absolute', right: 0 },
});
