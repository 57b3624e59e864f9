import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for the component's life that calls the latest handler, so that memoised parts stay as they are. */
export function useSteadyCallback<Args extends unknown[]>(
  handler: ((...args: Args) => void) | undefined,
): (...args: Args) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current?.(...args), []);
}
