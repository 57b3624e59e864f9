import { useDrawerStatus } from '@react-navigation/drawer';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { createContext, useContext, useSyncExternalStore } from 'react';
import { useBreakpoints } from '@/constants/layout';
import { useOverlays } from '@/lib/helpers/overlays';

const subscribe = (listener: () => void): (() => void) => focusManager.subscribe(listener);

/** False inside a tab that is under another, or has yet to be drawn. */
export const TabInFront = createContext(true);

/** Whether this screen and its tab are the top ones, with the app in front. */
export function useInFront(): boolean {
  const appInFront = useSyncExternalStore(subscribe, () => focusManager.isFocused());
  const tabInFront = useContext(TabInFront);
  return useIsFocused() && tabInFront && appInFront;
}

/** Whether a sheet, a menu, a question or the drawer lies over the screen. */
export function useCovered(): boolean {
  const overlaid = useOverlays(({ layers, question }) => layers.length > 0 || question !== null);
  const drawerOpen = useDrawerStatus() === 'open';
  const { desktop } = useBreakpoints();
  return overlaid || (drawerOpen && !desktop);
}
