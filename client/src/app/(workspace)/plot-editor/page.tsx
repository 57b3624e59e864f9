import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function PlotEditorPage(): ReactElement {
  return <Screen title="Plot" back />;
}
