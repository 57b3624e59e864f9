import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function SharePage(): ReactElement {
  return <Screen title="Share" back />;
}
