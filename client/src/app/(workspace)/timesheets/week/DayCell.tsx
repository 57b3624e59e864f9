import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Label } from '@/components/Label';
import type { ColorName } from '@/constants/colors';
import { useColors } from '@/constants/theme';
import type { Cell } from './cells';
import { GridCell } from './GridCell';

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
  if (!cell) return <GridCell stacked={stacked} frame={styles.frame} />;
  const { ink, tint, icon } = LOOKS[cell.state];
  const isWord = cell.state === 'lacking' || cell.state === 'quiet';
  return (
    <GridCell
      stacked={stacked}
      frame={styles.frame}
      label={`${name}: ${cell.said}`}
      onPress={onPress}
      style={[styles.cell, !stacked && styles.inline, tint && { backgroundColor: colors[tint] }]}
    >
      <Label variant={isWord ? 'small' : 'meta'} color={ink} bold={!isWord} maxFontSizeMultiplier={1.2}>
        {cell.text}
      </Label>
      {icon && <Icon name={icon} size={12} color={ink} />}
    </GridCell>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  cell: { alignItems: 'center' },
  inline: { flexDirection: 'row', gap: 3 },
});
