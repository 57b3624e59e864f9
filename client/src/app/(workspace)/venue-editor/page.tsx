import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function VenueEditorPage(): ReactElement {
  return <Screen title="Venue" back />;
}
