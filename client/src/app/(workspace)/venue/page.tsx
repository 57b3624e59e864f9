import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function VenuePage(): ReactElement {
  return <Screen title="Venue" back />;
}
