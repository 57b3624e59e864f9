import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Backdrop } from '@/components/Backdrop';
import { Label } from '@/components/Label';
import { Logo } from '@/components/Logo';
import { maxWidth, space } from '@/constants/layout';

/** The frame of the screens before the workspace: the logo over one narrow column. */
export function AuthFrame({ children }: { children?: ReactNode }): ReactElement {
  return (
    <Backdrop>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
        <View style={styles.brand}>
          <Logo large />
          <Label color="strong" style={styles.tagline}>
            Schedules and talkback for the whole crew.
          </Label>
        </View>
        {children}
      </ScrollView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: maxWidth.dialog + 2 * space.gutter,
    gap: space.gutter,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xl,
  },
  brand: { alignItems: 'center', gap: space.sm, marginBottom: space.gutter },
  tagline: { textAlign: 'center' },
});
