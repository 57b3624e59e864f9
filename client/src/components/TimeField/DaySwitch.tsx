import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Label } from '@/components/Label';
import { Touchable } from '@/components/Touchable';
import { radius, target } from '@/constants/layout';
import { useColors } from '@/constants/theme';

interface Props {
  on: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** Moves a time between the show's date and the day after. */
export function DaySwitch({ on, disabled, onPress }: Props): ReactElement {
  const colors = useColors();
  const paint = on
    ? { backgroundColor: colors.action, borderColor: colors.action }
    : { borderColor: colors.controlLine };
  return (
    <Touchable
      role="switch"
      aria-label="+1, the day after"
      aria-checked={on}
      disabled={disabled}
      onPress={onPress}
      style={[styles.daySwitch, paint, disabled && styles.off]}
    >
      <Label variant="button" color={on ? 'onAction' : 'muted'}>
        +1
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  daySwitch: {
    minWidth: target.normal,
    minHeight: target.normal,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    borderWidth: 1,
  },
  off: { opacity: 0.55 },
});
