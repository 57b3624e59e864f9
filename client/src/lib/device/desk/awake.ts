import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { newId } from '@/lib/helpers/ids';

/**
 * Keeps the screen on while `wanted`, and answers false if the device refuses. A browser lets go whenever the
 * page is hidden, so `wanted` must follow the app coming to the front.
 */
export function useAwake(wanted: boolean): boolean {
  const [isAllowed, setAllowed] = useState(true);
  useEffect(() => {
    if (!wanted) return;
    const tag = newId();
    const held = activateKeepAwakeAsync(tag);
    held.then(
      () => setAllowed(true),
      () => setAllowed(false),
    );
    return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  }, [wanted]);
  return isAllowed;
}
