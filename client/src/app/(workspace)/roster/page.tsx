import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function RosterPage(): ReactElement {
  return <Screen title="Roster" />;
}
