import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/Label';
import { statusColors, type Status } from '@/constants/colors';
import { radius, space } from '@/constants/layout';

export interface BadgeProps {
  label: string;
  status?: Status;
}

export function Badge({ label, status = 'grey' }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: statusColors[status] }]}>
      <Label variant="small" color="onAction" bold>
        {label}
      </Label>
    </View>
  );
}

/** A red number; nothing at zero. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count <= 0) return null;
  return (
    <View style={styles.count}>
      <Label variant="small" color="onAction" bold maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.pill, paddingHorizontal: space.md, paddingVertical: 3 },
  count: {
    minWidth: 20,
    alignItems: 'center',
    borderRadius: radius.pill,
    paddingHorizontal: 6,
    paddingVertical: 2,
    backgroundColor: statusColors.red,
  },
});
