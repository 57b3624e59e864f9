import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function InboxPage(): ReactElement {
  return <Screen title="Talkback" />;
}
