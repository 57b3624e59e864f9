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
import { keepIfInterrupted } from './interrupted';
import { warnBeforeUnload } from './unload';

interface UnsavedForm {
  title?: string;
  /** For one that fills a screen. */
  routeKey?: string;
  discarded?: boolean;
}

const unsaved = new Set<UnsavedForm>();

/** Has closing the tab, signing out and switching organisation ask first, while `dirty`. */
export function useUnsavedChanges(dirty: boolean, { title, routeKey }: UnsavedForm): void {
  useEffect(() => {
    if (!dirty) return;
    const form = { title, routeKey };
    const stops = [warnBeforeUnload(), keepIfInterrupted(form)];
    unsaved.add(form);
    return () => {
      unsaved.delete(form);
      stops.forEach((stop) => stop());
    };
  }, [dirty, title, routeKey]);
}

/** Call it before anything that closes every screen. It asks only if something is unsaved. */
export async function mayLeave(): Promise<boolean> {
  if (unsaved.size > 0 && !(await askToDiscard())) return false;
  for (const form of unsaved) form.discarded = true;
  return true;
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
  useUnsavedChanges(dirty, { routeKey: useRoute().key });

  return () => {
    allowed.current = true;
  };
}
