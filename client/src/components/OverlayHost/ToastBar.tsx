import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Label } from '@/components/Label';
import { Touchable } from '@/components/Touchable';
import { maxWidth, radius, space, target } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { hideToast, type Toast } from '@/lib/overlays';

// Clears the two rows at the foot of a screen, so that a thumb aimed at a quick reply never lands on Undo.
const LIFT = 136;

interface Props extends Toast {
  /** A sheet's fields and buttons are at the foot of the screen, so the toast goes to its head. */
  overSheet: boolean;
}

export function ToastBar({ message, action, until, overSheet }: Props): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(hideToast, until - Date.now());
    return () => clearTimeout(timer);
  }, [message, until]);

  function act(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <View
      style={[
        styles.place,
        overSheet ? { top: insets.top + space.gutter } : { bottom: insets.bottom + LIFT },
      ]}
    >
      <View
        role="status"
        style={[styles.toast, { backgroundColor: colors.strong }, !action && styles.untouchable]}
      >
        <Label variant="meta" color="surface" bold style={styles.message}>
          {message}
        </Label>
        {action && (
          <Touchable onPress={act} style={styles.action}>
            <Label variant="button" color="surface" style={styles.link}>
              {action.label}
            </Label>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: target.normal,
    width: '100%',
    maxWidth: maxWidth.dialog,
    borderRadius: radius.button,
  },
  untouchable: { pointerEvents: 'none' },
  message: { flex: 1, paddingHorizontal: space.lg, paddingVertical: space.md },
  action: {
    minHeight: target.normal,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.button,
  },
  link: { textDecorationLine: 'underline' },
});
