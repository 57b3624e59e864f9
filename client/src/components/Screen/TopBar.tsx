import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '@/components/Badge';
import { Box } from '@/components/Box';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { Logo } from '@/components/Logo';
import { radius, space, target, useBreakpoints } from '@/constants/layout';
import { filled, outlined } from '@/constants/paints';
import { useColors } from '@/constants/theme';
import { useMe } from '@/lib/session';
import { useUnreadCount } from '@/lib/subjects/talkback/unread';
import { AccountMenu } from './AccountMenu';

export interface TopBarProps {
  title: string;
  /** Back in place of the menu button, and the title folded into the bar. */
  back?: boolean;
  /** Under a folded title. */
  subtitle?: string;
  /** Gives the subtitle the bar's whole width, where buttons leave too little beside them. */
  subtitleBelow?: boolean;
  /** In place of the account menu. */
  menu?: ReactNode;
}

export function TopBar({ title, back, subtitle, subtitleBelow, menu }: TopBarProps): ReactElement {
  const colors = useColors();
  const navigation = useNavigation();
  const { cramped } = useBreakpoints();
  const second = subtitle && (
    <Label variant={cramped ? 'small' : 'meta'} numberOfLines={2} style={subtitleBelow && styles.below}>
      {subtitle}
    </Label>
  );
  return (
    <Box style={[styles.bar, filled(colors.surface), outlined(colors.line)]}>
      <Box style={styles.row}>
        {back ? (
          <>
            <IconButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />
            <Box style={styles.middle}>
              <Label variant="strong" role="heading" numberOfLines={2}>
                {title}
              </Label>
              {!subtitleBelow && second}
            </Box>
          </>
        ) : (
          <Brand onOpenMenu={() => navigation.dispatch(DrawerActions.openDrawer())} />
        )}
        {menu ?? <AccountMenu />}
      </Box>
      {subtitleBelow && second}
    </Box>
  );
}

function Brand({ onOpenMenu }: { onOpenMenu: () => void }): ReactElement {
  const { organisation } = useMe();
  const unread = useUnreadCount();
  // The open drawer has the logo.
  if (useBreakpoints().desktop) {
    return (
      <Label variant="strong" numberOfLines={1} style={[styles.middle, styles.organisation]}>
        {organisation.name}
      </Label>
    );
  }
  return (
    <>
      <View>
        <IconButton icon="menu" label="Menu" onPress={onOpenMenu} />
        <Box aria-hidden style={styles.unread}>
          <CountBadge count={unread} />
        </Box>
      </View>
      <Box style={styles.middle}>
        <Logo />
      </Box>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.bar, borderWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  below: { marginBottom: space.xs, marginLeft: target.normal + space.xs },
  middle: { flex: 1, paddingVertical: 2 },
  organisation: { paddingLeft: space.lg },
  unread: { position: 'absolute', top: 2, right: 0, pointerEvents: 'none' },
});
