import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function ShowsPage(): ReactElement {
  return <Screen title="Shows" />;
}
