import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { askToDiscard } from '../overlays';
import { warnBeforeUnload } from './unload';

/** Asks before a screen with unsaved changes is left. Call the result just before leaving after a save. */
export function useLeaveGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const allowed = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (allowed.current || (await askToDiscard())) navigation.dispatch(data.action);
  });
  useEffect(() => (dirty ? warnBeforeUnload() : undefined), [dirty]);

  return () => {
    allowed.current = true;
  };
}
