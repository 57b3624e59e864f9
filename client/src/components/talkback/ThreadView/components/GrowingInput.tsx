import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Input, type InputProps } from '@/components/Input';
import { Label } from '@/components/Label';
import { space, target } from '@/constants/layout';

const TALLEST_LINES = 6;
/** More than those lines can hold. */
const MEASURED_CHARACTERS = 1_000;

/** A text box as tall as its text. A hidden copy sets the height, as a browser's own box does not shrink. */
export function GrowingInput(input: InputProps): ReactElement {
  return (
    <View style={styles.box}>
      <Label aria-hidden numberOfLines={TALLEST_LINES} style={[styles.text, styles.copy]}>
        {input.value?.slice(0, MEASURED_CHARACTERS) || input.placeholder}
        {'\u200b'}
      </Label>
      <Input multiline {...input} style={[StyleSheet.absoluteFill, styles.text]} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1 },
  text: { minHeight: target.normal, paddingVertical: space.gutter, lineHeight: 22, borderWidth: 1 },
  copy: { opacity: 0, paddingHorizontal: space.gutter },
});
