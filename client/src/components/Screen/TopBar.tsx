import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { Logo } from '@/components/Logo';
import { radius, space, useBreakpoints } from '@/constants/layout';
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
  /** In place of the account menu. */
  menu?: ReactNode;
}

export function TopBar({ title, back, subtitle, menu }: TopBarProps): ReactElement {
  const colors = useColors();
  const navigation = useNavigation();
  const { cramped } = useBreakpoints();
  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.line }]}>
      {back ? (
        <>
          <IconButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />
          <View style={styles.middle}>
            <Label variant="strong" role="heading" numberOfLines={2}>
              {title}
            </Label>
            {subtitle && (
              <Label variant={cramped ? 'small' : 'meta'} numberOfLines={2}>
                {subtitle}
              </Label>
            )}
          </View>
        </>
      ) : (
        <Brand onOpenMenu={() => navigation.dispatch(DrawerActions.openDrawer())} />
      )}
      {menu ?? <AccountMenu />}
    </View>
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
        <View aria-hidden style={styles.unread}>
          <CountBadge count={unread} />
        </View>
      </View>
      <View style={styles.middle}>
        <Logo />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: radius.bar,
    borderWidth: 1,
  },
  middle: { flex: 1, paddingVertical: 2 },
  organisation: { paddingLeft: space.lg },
  unread: { position: 'absolute', top: 2, right: 0, pointerEvents: 'none' },
});
