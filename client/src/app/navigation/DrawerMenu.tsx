import {
  DrawerContentScrollView,
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { memo, useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Logo } from '@/components/Logo';
import { Touchable } from '@/components/Touchable';
import { radius, space, target, useBreakpoints } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { menuAction } from '@/lib/helpers/leave-guard';
import { useSteadyCallback } from '@/lib/helpers/steady-callback';
import { useHasPass } from '@/lib/session';
import { useUnreadCount } from '@/lib/subjects/talkback/unread';
import { isOutstanding, useUnsentCount } from '@/lib/sync/unsent';
import { ROUTES, useRouteNames, type RouteName } from '../routes';
import { OrganisationSwitcher } from './OrganisationSwitcher';

export function DrawerMenu({ state, navigation }: DrawerContentComponentProps): ReactElement {
  // It hands an action to the stack itself, which asks before leaving a form with unsaved changes.
  const root = useContext(NavigationContainerRefContext);
  const { desktop } = useBreakpoints();
  // A closed drawer is only moved aside, where the keyboard would still reach it.
  const reachable = useDrawerStatus() === 'open' || desktop;
  const stack = state.routes[0]?.state;
  const current = (stack?.routes.at(-1)?.name ?? 'Shows') as RouteName;

  const open = useSteadyCallback((name: RouteName) => {
    navigation.closeDrawer();
    // In one step with closing, the browser's history would replace the last screen instead of keeping it.
    setTimeout(() => root?.dispatch(menuAction(name, root.getRootState()?.routes[0]?.state?.routes ?? [])));
  });

  return <Entries section={ROUTES[current].under ?? current} reachable={reachable} open={open} />;
}

interface EntriesProps {
  section: RouteName;
  reachable: boolean;
  open: (name: RouteName) => void;
}

/** Memoised, since the drawer is given new state with every screen and tab. */
const Entries = memo(function Entries({ section, reachable, open }: EntriesProps): ReactElement {
  const colors = useColors();
  const hasPass = useHasPass();
  const counts: Partial<Record<RouteName, [count: number, of: string]>> = {
    Inbox: [useUnreadCount(), 'unread'],
    Unsent: [useUnsentCount(isOutstanding), 'waiting'],
  };
  return (
    <DrawerContentScrollView role="navigation" aria-hidden={!reachable} contentContainerStyle={styles.menu}>
      <View style={styles.logo}>
        <Logo />
      </View>
      {useRouteNames().map((name) => {
        const { icon, title } = ROUTES[name];
        if (!icon) return null;
        const active = name === section;
        const ink = active ? 'onAccent' : 'text';
        const [count = 0, of] = counts[name] ?? [];
        return (
          <Touchable
            key={name}
            role="link"
            aria-label={count > 0 ? `${title}, ${count} ${of}` : title}
            aria-current={active ? 'page' : undefined}
            tabIndex={reachable ? 0 : -1}
            onPress={() => open(name)}
            style={[styles.entry, active && { backgroundColor: colors.accent }]}
          >
            <Icon name={icon} color={ink} />
            <Label color={ink} bold={active} style={styles.fill}>
              {title}
            </Label>
            <CountBadge count={count} />
          </Touchable>
        );
      })}
      <View style={styles.spacer} />
      {!hasPass && (
        <OrganisationSwitcher
          reachable={reachable}
          onJoin={() => open('Organisations')}
          style={styles.entry}
        />
      )}
    </DrawerContentScrollView>
  );
});

const styles = StyleSheet.create({
  menu: { flexGrow: 1 },
  logo: { minHeight: 50, justifyContent: 'center', marginBottom: space.sm, paddingHorizontal: space.sm },
  entry: {
    minHeight: target.normal,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  fill: { flex: 1 },
  spacer: { flexGrow: 1, minHeight: space.lg },
});
