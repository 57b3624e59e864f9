import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function TourPage(): ReactElement {
  return <Screen title="Tour" back />;
}
