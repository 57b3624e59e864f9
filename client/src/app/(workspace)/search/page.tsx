import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function SearchPage(): ReactElement {
  return <Screen title="Search" back />;
}
