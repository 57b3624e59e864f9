import type { LineChoice, SourceLine } from '@crew/core/schedule-files/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Touchable } from '@/components/Touchable';
import { radius, target } from '@/constants/layout';
import { filled, outlined } from '@/constants/paints';
import { useColors } from '@/constants/theme';

const ROLES: { role: LineChoice['role']; label: string; icon: IconName }[] = [
  { role: 'item', label: 'Item', icon: 'clock' },
  { role: 'detail', label: 'Detail', icon: 'info' },
  { role: 'left-out', label: 'Skip', icon: 'slash' },
];

interface Props {
  /** Names the line for screen readers. */
  label: string;
  value: SourceLine['role'];
  onChange: (role: LineChoice['role']) => void;
}

/** What a line is to become. */
export function RoleButtons({ label, value, onChange }: Props): ReactElement {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, outlined(colors.line)]}>
      {ROLES.map(({ role, label: name, icon }) => {
        const chosen = role === value;
        const ink = chosen ? 'actionText' : 'muted';
        return (
          <Touchable
            key={role}
            role="radio"
            aria-checked={chosen}
            onPress={() => !chosen && onChange(role)}
            style={[styles.button, chosen && filled(colors.actionTint), chosen && outlined(colors.action)]}
          >
            <Icon name={icon} size={16} color={ink} />
            <Label variant="small" color={ink} bold={chosen} maxFontSizeMultiplier={1.3}>
              {name}
            </Label>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.button, borderWidth: 1 },
  button: {
    minWidth: target.normal,
    minHeight: target.normal,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button - 1,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
