import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/constants/theme';

/** The gradient, with its content clear of the system bars and the keyboard. */
export function Backdrop({ children }: { children?: ReactNode }): ReactElement {
  const colors = useColors();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const edges = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return (
    <LinearGradient colors={[colors.gradientTop, colors.gradientBottom]} style={[styles.fill, edges]}>
      <KeyboardAvoidingView behavior="padding" role="main" style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
