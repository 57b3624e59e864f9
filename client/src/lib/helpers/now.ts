import { dateIn, deviceZone } from '@crew/core/time/zones';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** The time in epoch milliseconds, refreshed at an interval and on coming back to the front. */
export function useNow(everyMs: number = 30_000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => setNow(Date.now());
    const timer = setInterval(tick, everyMs);
    const unsubscribe = focusManager.subscribe(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [everyMs]);
  return now;
}

/** The date where this device is. */
export function useToday(): string {
  const [zone] = useState(deviceZone);
  return dateIn(useNow(), zone);
}
