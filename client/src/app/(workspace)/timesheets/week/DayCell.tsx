import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Touchable } from '@/components/Touchable';
import type { ColorName } from '@/constants/colors';
import { useColors } from '@/constants/theme';
import type { Cell } from './cells';

const LOOKS: Record<Cell['state'], { ink: ColorName; tint?: ColorName; icon?: IconName }> = {
  approved: { ink: 'success', tint: 'successTint', icon: 'check' },
  pending: { ink: 'strong' },
  remarked: { ink: 'warning', tint: 'warningTint', icon: 'alert-triangle' },
  lacking: { ink: 'danger', tint: 'dangerTint' },
  quiet: { ink: 'muted' },
};

interface Props {
  cell: Cell | null;
  /** Whose it is, and on what day. */
  name: string;
  stacked: boolean;
  onPress: () => void;
}

export function DayCell({ cell, name, stacked, onPress }: Props): ReactElement {
  const colors = useColors();
  if (!cell) return <View style={styles.cell} />;
  const { ink, tint, icon } = LOOKS[cell.state];
  const isWord = cell.state === 'lacking' || cell.state === 'quiet';
  return (
    <Touchable
      aria-label={`${name}: ${cell.said}`}
      onPress={onPress}
      style={[styles.cell, !stacked && styles.inline, tint && { backgroundColor: colors[tint] }]}
    >
      <Label variant={isWord ? 'small' : 'meta'} color={ink} bold={!isWord} maxFontSizeMultiplier={1.2}>
        {cell.text}
      </Label>
      {icon && <Icon name={icon} size={12} color={ink} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  inline: { flexDirection: 'row', gap: 3 },
});
