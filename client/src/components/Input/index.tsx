import { useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, type TextStyle } from 'react-native';
import { radius, space, target } from '@/constants/layout';
import { filled, inked, outlined } from '@/constants/paints';
import { useColors } from '@/constants/theme';
import { reclaimFocus } from './reclaim-focus';

export interface InputProps extends TextInputProps {
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** The bare text box. Give it an `aria-label`. */
export function Input({ invalid, style, ref, ...input }: InputProps): ReactElement {
  const box = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => box.current, []);
  useEffect(() => {
    if (input.autoFocus) reclaimFocus(box);
  }, [input.autoFocus]);
  const colors = useColors();
  const paint = [
    inked(colors.strong),
    filled(input.readOnly ? colors.inset : colors.surface),
    outlined(invalid ? colors.danger : colors.inputBorder),
  ];
  return (
    <TextInput
      ref={box}
      placeholderTextColor={colors.muted}
      aria-invalid={invalid}
      {...input}
      style={[styles.box, styles.text, paint, input.multiline && styles.multiline, style]}
    />
  );
}

/** Shared with the fields that look like an input and open a picker. */
export const inputBox = {
  minHeight: target.normal,
  paddingLeft: space.gutter,
  paddingRight: space.gutter,
  paddingVertical: space.sm,
  borderRadius: radius.input,
  borderWidth: 1,
} satisfies TextStyle;

const styles = StyleSheet.create({
  box: { ...inputBox },
  // Safari zooms the page when a field's text is under 16 px.
  text: { fontSize: 16, minWidth: 0 },
  multiline: { minHeight: 88, paddingVertical: space.gutter, textAlignVertical: 'top' },
});
