import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function ToursPage(): ReactElement {
  return <Screen title="Tours" />;
}
