import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { Icon, type IconName } from '@/components/Icon';
import { Label } from '@/components/Label';
import { ButtonTouchable } from '@/components/Touchable/ButtonTouchable';
import type { ColorName } from '@/constants/colors';
import { radius, space, target } from '@/constants/layout';
import { filled } from '@/constants/paints';
import { useColors } from '@/constants/theme';

const TONES = {
  warning: { ink: 'warning', tint: 'warningTint', icon: 'alert-circle' },
  danger: { ink: 'danger', tint: 'dangerTint', icon: 'alert-triangle' },
  info: { ink: 'actionText', tint: 'actionTint', icon: 'info' },
  success: { ink: 'success', tint: 'successTint', icon: 'check-circle' },
} satisfies Record<string, { ink: ColorName; tint: ColorName; icon: IconName }>;

interface Props {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, tone = 'warning', icon, action }: Props): ReactElement {
  const colors = useColors();
  const { ink, tint, icon: toneIcon } = TONES[tone];
  return (
    <Box role={tone === 'danger' ? 'alert' : 'status'} style={[styles.banner, filled(colors[tint])]}>
      <Icon name={icon ?? toneIcon} color={ink} />
      <Label variant="meta" color={ink} bold style={styles.message}>
        {message}
      </Label>
      {action && (
        <ButtonTouchable onPress={() => action.onPress()} style={styles.action}>
          <Label variant="meta" color={ink} bold style={styles.link}>
            {action.label}
          </Label>
        </ButtonTouchable>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    borderRadius: radius.button,
  },
  message: { flex: 1, paddingVertical: space.md },
  action: {
    minHeight: target.normal,
    justifyContent: 'center',
    marginRight: -space.gutter,
    paddingHorizontal: space.gutter,
    borderRadius: radius.button,
  },
  link: { textDecorationLine: 'underline' },
});
