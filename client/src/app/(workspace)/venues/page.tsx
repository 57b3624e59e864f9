import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function VenuesPage(): ReactElement {
  return <Screen title="Venues" />;
}
