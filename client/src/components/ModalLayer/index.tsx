import { useEffect, useEffectEvent, useId, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { OverlayHost } from '@/components/OverlayHost';
import { WindowModal } from '@/components/WindowModal';
import { useColors } from '@/constants/theme';
import { addLayer, type Dismiss } from '@/lib/helpers/overlays';
import { useBrowserBack } from './browser-back';
import { useCoveredProps } from './covered';
import { rememberFocus } from './return-focus';

interface Props {
  label: string;
  /** Called for Escape, Back and a tap outside. */
  onDismiss: Dismiss;
  children: ReactNode;
}

/** What sheets and menus stand on: a scrim that holds the focus and ends above the keyboard. */
export function ModalLayer({ label, onDismiss, children }: Props): ReactElement {
  const colors = useColors();
  const layer = useId();
  const [returnFocus] = useState(rememberFocus);
  useEffect(() => returnFocus, [returnFocus]);
  useBrowserBack(layer, onDismiss);

  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => addLayer(layer, () => dismiss()), [layer]);

  return (
    <WindowModal {...useCoveredProps(layer)} aria-label={label} onRequestClose={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <View style={styles.fill}>
          <Pressable accessible={false} tabIndex={-1} onPress={onDismiss} style={styles.outside} />
          {children}
          <OverlayHost layer={layer} />
        </View>
      </KeyboardAvoidingView>
    </WindowModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // It takes the focus when a layer opens, and a browser's own style of ring ignores the width.
  outside: { position: 'absolute', inset: 0, cursor: 'auto', outlineStyle: 'solid', outlineWidth: 0 },
});
