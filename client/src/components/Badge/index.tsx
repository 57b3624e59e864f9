import { formatUnread } from '@crew/core/talkback/unread';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge as PaperBadge } from 'react-native-paper';
import { Box } from '@/components/Box';
import { Label } from '@/components/Label';
import { statusColors, type Status } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { filled } from '@/constants/paints';
import { useColors } from '@/constants/theme';

export interface BadgeProps {
  label: string;
  status?: Status;
}

export function Badge({ label, status = 'grey' }: BadgeProps): ReactElement {
  return (
    <Box style={[styles.badge, filled(statusColors[status])]}>
      <Label variant="small" color="onAction" bold>
        {label}
      </Label>
    </Box>
  );
}

/** A red number; nothing at zero. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  const colors = useColors();
  if (count <= 0) return null;
  return (
    <PaperBadge maxFontSizeMultiplier={1.3} style={[styles.count, { color: colors.onAction }]}>
      {formatUnread(count)}
    </PaperBadge>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.pill, paddingHorizontal: space.md, paddingVertical: 3 },
  count: {
    alignSelf: 'auto',
    paddingHorizontal: 6,
    fontSize: 12,
    fontWeight: '700',
    backgroundColor: statusColors.red,
  },
});
