import type { ReactElement } from 'react';

export interface KeptTabProps {
  shown: boolean;
  /** How long it waits under the other tabs, with its place and its filters. */
  keptMs?: number;
  children: ReactElement;
}
