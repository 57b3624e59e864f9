import type { ReactNode } from 'react';
import { usePainted } from '@/lib/helpers/after-paint';

/** Keeps what is out of sight from delaying the first frame. */
export function AfterPaint({ children }: { children: ReactNode }): ReactNode {
  return usePainted() ? children : null;
}
