import {
  CommonActions,
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { askToDiscard } from '../overlays';
import { warnBeforeUnload } from './unload';

/** Each form with unsaved changes. One that fills a screen names its route. */
const unsaved = new Set<{ routeKey?: string }>();

/** Has closing the tab, signing out and switching organisation ask first, while `dirty`. */
export function useUnsavedChanges(dirty: boolean, routeKey?: string): void {
  useEffect(() => {
    if (!dirty) return;
    const form = { routeKey };
    const stopWarning = warnBeforeUnload();
    unsaved.add(form);
    return () => {
      unsaved.delete(form);
      stopWarning();
    };
  }, [dirty, routeKey]);
}

/** Call it before anything that closes every screen. It asks only if something is unsaved. */
export async function mayLeave(): Promise<boolean> {
  return unsaved.size === 0 || askToDiscard();
}

/** How a menu opens a screen. One with unsaved changes is closed and so asks, where it would be left beneath. */
export function menuAction(name: string, stack: readonly { name: string; key?: string }[]): NavigationAction {
  const coversUnsaved =
    stack.every((route) => route.name !== name) &&
    [...unsaved].some(({ routeKey }) => routeKey && routeKey === stack.at(-1)?.key);
  return coversUnsaved ? StackActions.replace(name) : CommonActions.navigate(name, undefined, { pop: true });
}

/** Asks before a screen with unsaved changes is left. Call the result just before leaving after a save. */
export function useLeaveGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const allowed = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (allowed.current || (await askToDiscard())) navigation.dispatch(data.action);
  });
  useUnsavedChanges(dirty, useRoute().key);

  return () => {
    allowed.current = true;
  };
}
