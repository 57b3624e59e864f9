import { createDrawerNavigator } from '@react-navigation/drawer';
import { getFocusedRouteNameFromRoute, useIsFocused, type Route } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AfterPaint } from '@/components/AfterPaint';
import { useBreakpoints } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { useArrival } from '@/lib/device/links';
import { DeferredBackground } from '../deferred';
import type { WorkspaceParams } from '../params';
import { ROUTES, useRouteNames } from '../routes';
import { DrawerMenu } from './DrawerMenu';
import { stateAt, WORKSPACE_LINKING } from './linking';
import { Navigation } from './Navigation';

const Drawer = createDrawerNavigator<{ Workspace: undefined }>();
const Stack = createNativeStackNavigator<WorkspaceParams>();

// In a browser the code of a navigator's own header runs even while it is hidden.
const NO_HEADER = { headerShown: false, header: (): null => null };

/** A link puts screens under the one it opens. They are not drawn until Back reaches them. */
function OnceSeen({ children }: { children: ReactElement }): ReactElement | null {
  const focused = useIsFocused();
  const [seen, setSeen] = useState(focused);
  if (focused && !seen) setSeen(true);
  return seen ? children : null;
}

// One flat stack inside the drawer, so that any screen can open any other and Back retraces the way.
function Screens(): ReactElement {
  return (
    <Stack.Navigator
      screenLayout={({ children }) => <OnceSeen>{children}</OnceSeen>}
      screenOptions={NO_HEADER}
    >
      {useRouteNames().map((name) => (
        <Stack.Screen
          key={name}
          name={name}
          component={ROUTES[name].page as ComponentType}
          options={{ title: ROUTES[name].title, animation: ROUTES[name].icon ? 'none' : 'default' }}
        />
      ))}
    </Stack.Navigator>
  );
}

/** Desk mode takes the whole window, and has no menu. */
const isAtDesk = (route: Route<string>): boolean => getFocusedRouteNameFromRoute(route) === 'Desk';

export function Workspace(): ReactElement {
  const colors = useColors();
  const { desktop } = useBreakpoints();
  const [initialState] = useState(() => stateAt(useArrival.getState().path));
  return (
    <Navigation
      linking={WORKSPACE_LINKING}
      initialState={initialState}
      onReady={() => useArrival.setState({ path: '' })}
    >
      <Drawer.Navigator
        drawerContent={(drawer) =>
          drawer.state.routes.some(isAtDesk) ? null : desktop ? (
            <DrawerMenu {...drawer} />
          ) : (
            <AfterPaint>
              <DrawerMenu {...drawer} />
            </AfterPaint>
          )
        }
        screenOptions={({ route }) => ({
          ...NO_HEADER,
          drawerType: desktop && !isAtDesk(route) ? 'permanent' : 'front',
          drawerStyle: desktop ? styles.permanent : styles.sliding,
          overlayColor: colors.scrim,
          overlayAccessibilityLabel: 'Close menu',
          // A swipe from the edge means Back.
          swipeEnabled: false,
        })}
      >
        <Drawer.Screen name="Workspace" component={Screens} />
      </Drawer.Navigator>
      <AfterPaint>
        <DeferredBackground />
      </AfterPaint>
    </Navigation>
  );
}

const styles = StyleSheet.create({
  permanent: { width: 230 },
  sliding: { width: 280 },
});
