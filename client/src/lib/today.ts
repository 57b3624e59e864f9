import { dateIn, deviceZone } from '@crew/core/time/zones';
import { useState } from 'react';
import { useNow } from '@/lib/now';

/** The date where this device is. */
export function useToday(): string {
  const [zone] = useState(deviceZone);
  return dateIn(useNow(), zone);
}
