import type { ReactElement } from 'react';

export interface KeptTabProps {
  shown: boolean;
  children: ReactElement;
}
