import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function TimesheetsPage(): ReactElement {
  return <Screen title="Timesheets" />;
}
