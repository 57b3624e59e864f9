import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Label } from '@/components/Label';
import { maxWidth, radius, space, target } from '@/constants/layout';
import { hideToast, type Toast } from '@/lib/helpers/overlays';

// Clears the rows at the foot of a thread, so that a thumb aimed at a quick reply never lands on Undo.
const LIFT = 156;

// A toast is mounted again whenever a sheet opens or closes, so it has no entrance and keeps its own time.
const AT_ONCE = { animation: { scale: 0 } };

interface Props extends Toast {
  /** It would cover something at the foot of the screen, such as a sheet's buttons. */
  atHead: boolean;
}

export function ToastBar({ message, action, until, atHead }: Props): ReactElement {
  const insets = useSafeAreaInsets();

  useEffect(() => {
    // Elsewhere the snackbar is a live region.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(hideToast, until - Date.now());
    return () => clearTimeout(timer);
  }, [message, until]);

  function act(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <Snackbar
      visible
      role="status"
      theme={AT_ONCE}
      duration={Infinity}
      // Paper calls this after the action, and would hide a toast that the action has just shown.
      onDismiss={() => undefined}
      action={
        action && {
          label: action.label,
          onPress: act,
          style: styles.action,
          contentStyle: styles.actionTarget,
          labelStyle: styles.actionLabel,
        }
      }
      elevation={0}
      pointerEvents={action ? 'auto' : 'none'}
      wrapperStyle={[
        styles.place,
        atHead ? { top: insets.top + space.gutter, bottom: 'auto' } : { bottom: LIFT },
      ]}
      style={styles.toast}
    >
      <Label variant="meta" color="surface" bold>
        {message}
      </Label>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  place: {
    alignSelf: 'center',
    maxWidth: maxWidth.dialog + 2 * space.gutter,
    paddingHorizontal: space.gutter,
  },
  toast: { margin: 0, borderRadius: radius.button },
  action: { marginRight: 0, borderRadius: radius.button },
  actionTarget: { minHeight: target.normal },
  actionLabel: {
    marginHorizontal: space.lg,
    fontSize: 15,
    fontWeight: '700',
    textDecorationLine: 'underline',
  },
});
