import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Box } from '@/components/Box';
import { Touchable } from '@/components/Touchable';
import { PlainTouchable } from '@/components/Touchable/PlainTouchable';
import { statusColors, type Status } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/constants/theme';

interface Props {
  children: ReactNode;
  stripe?: Status;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  onLongPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  stripe,
  onPress,
  onLongPress,
  accessibilityLabel,
  style,
  ...rest
}: Props): ReactElement {
  const look = [useStyles().card, stripe && stripes[stripe], style];
  if (onPress && !onLongPress)
    return <PlainTouchable {...rest} onPress={onPress} aria-label={accessibilityLabel} style={look} />;
  if (onPress) {
    return (
      <Touchable
        {...rest}
        onPress={() => onPress()}
        onLongPress={onLongPress}
        aria-label={accessibilityLabel}
        style={look}
      />
    );
  }
  return (
    <Box
      {...rest}
      role={accessibilityLabel ? 'group' : undefined}
      aria-label={accessibilityLabel}
      style={look}
    />
  );
}

const useStyles = themedStyles(({ card, shadow }) => ({
  card: {
    borderRadius: radius.card,
    padding: space.lg,
    backgroundColor: card,
    boxShadow: `0 2px 6px ${shadow}`,
  },
}));

const stripes = StyleSheet.create(
  Object.fromEntries(
    Object.entries(statusColors).map(([status, color]) => [
      status,
      { borderLeftWidth: 5, borderLeftColor: color },
    ]),
  ),
);
