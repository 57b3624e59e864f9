import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function ShowEditorPage(): ReactElement {
  return <Screen title="Show" back />;
}
