import {
  getStateFromPath,
  type InitialState,
  type LinkingOptions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import { APP_LINK_PREFIX, useArrival } from '@/lib/device/links';
import type { WorkspaceParams } from '../params';
import { ROUTES, type RouteName } from '../routes';

const screens = Object.fromEntries(Object.entries(ROUTES).map(([name, { path }]) => [name, path]));

export const WORKSPACE_LINKING: LinkingOptions<{ Workspace: NavigatorScreenParams<WorkspaceParams> }> = {
  prefixes: [APP_LINK_PREFIX],
  // After a reload the browser's Back rebuilds the stack from the address alone, and our Back needs a screen beneath.
  config: { screens: { Workspace: { initialRouteName: 'Shows', screens } } },
  // The link that opened the app has been read by `stateAt` already.
  getStateFromPath: (path, config) =>
    useArrival.getState().path ? undefined : getStateFromPath(path, config),
};

// React Navigation prepares its patterns once for each such object.
const FLAT_CONFIG = { screens };

export function routeAt(path: string): { name: string; params?: object } | undefined {
  // The usual start, which need not wait for those patterns.
  if (path === '/') return undefined;
  try {
    return getStateFromPath(path, FLAT_CONFIG)?.routes[0];
  } catch {
    // A mangled link, such as one with half an escape in it.
    return undefined;
  }
}

/** The screen at a path, on top of those that Back should lead through. An unknown path opens Shows. */
export function stateAt(path: string): InitialState {
  const { name, params } = routeAt(path) ?? { name: 'Shows' };
  const beneath = new Set(['Shows', ROUTES[name as RouteName].under ?? 'Shows']);
  beneath.delete(name);
  const routes = [...[...beneath].map((under) => ({ name: under })), { name, params }];
  return { routes: [{ name: 'Workspace', state: { routes, index: routes.length - 1 } }] };
}
