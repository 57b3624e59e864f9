import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { radius, target } from '@/constants/layout';
import { useColors } from '@/constants/theme';

interface Props {
  label: string;
  onPress: () => void;
  /** Leave out for a chip that acts rather than toggles. */
  selected?: boolean;
  icon?: IconName;
  disabled?: boolean;
  role?: 'checkbox' | 'radio';
}

export function Chip({ label, onPress, selected, icon, disabled, role = 'checkbox' }: Props): ReactElement {
  const colors = useColors();
  const ink = selected ? 'onAction' : 'text';
  const box = selected
    ? { backgroundColor: colors.action, borderColor: colors.action }
    : { backgroundColor: colors.chip, borderColor: colors.controlLine };
  return (
    <Touchable
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.chip, box, disabled && styles.off]}
    >
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Label variant="meta" color={ink} bold numberOfLines={2} style={styles.label}>
        {label}
      </Label>
    </Touchable>
  );
}

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface RowProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** One choice out of a few. */
export function ChipRow<Value>({ label, options, value, onChange, disabled }: RowProps<Value>): ReactElement {
  return (
    <Row wrap role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: target.normal,
    minWidth: target.normal,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  row: { flexShrink: 1 },
  // Narrower than a phone, so that a chip in a sliding row can be seen whole.
  label: { flexShrink: 1, maxWidth: 250 },
  off: { opacity: 0.55 },
});
