import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function AgendaPage(): ReactElement {
  return <Screen title="Agenda" />;
}
