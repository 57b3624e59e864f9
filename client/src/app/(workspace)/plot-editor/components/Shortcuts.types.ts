import type { DraftAction } from '@crew/core/plots/draft';
import type { ReactNode } from 'react';

export interface ShortcutsProps {
  dispatch: (action: DraftAction) => void;
  children: ReactNode;
}
