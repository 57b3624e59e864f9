import { useDrawerStatus } from '@react-navigation/drawer';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useBreakpoints } from '@/constants/layout';
import { useOverlays } from '@/lib/helpers/overlays';

const subscribe = (listener: () => void): (() => void) => focusManager.subscribe(listener);

/** Whether this screen is the top one, with the app in front. */
export function useInFront(): boolean {
  const appInFront = useSyncExternalStore(subscribe, () => focusManager.isFocused());
  return useIsFocused() && appInFront;
}

/** Whether a sheet, a menu, a question or the drawer lies over the screen. */
export function useCovered(): boolean {
  const overlaid = useOverlays(({ layers, question }) => layers.length > 0 || question !== null);
  const drawerOpen = useDrawerStatus() === 'open';
  const { desktop } = useBreakpoints();
  return overlaid || (drawerOpen && !desktop);
}
