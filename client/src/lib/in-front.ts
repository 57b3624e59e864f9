import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener: () => void): (() => void) => focusManager.subscribe(listener);

/** Whether this screen is the top one, with the app in front. */
export function useInFront(): boolean {
  const appInFront = useSyncExternalStore(subscribe, () => focusManager.isFocused());
  return useIsFocused() && appInFront;
}
