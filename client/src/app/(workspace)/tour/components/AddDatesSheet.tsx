import type { Tour } from '@crew/core/tours/schemas';
import type { ReactElement } from 'react';
import { ListImport } from '@/components/ListImport';
import { previewRouting } from '@/lib/subjects/lists';
import { RoutingPreview } from './RoutingPreview';

const FIELD = {
  label: 'Dates',
  hint: 'Paste a routing, with a line for each date, or choose a spreadsheet, PDF or calendar file. You check it before anything is saved.',
  example:
    'Mar 12 Chicago, IL - Harbour Hall\nMar 13-14 The Foundry, Detroit\nMar 15 Travel to Toronto\nMar 16 Day off',
};

export function AddDatesSheet({ tour, onClose }: { tour: Tour; onClose: () => void }): ReactElement {
  return (
    <ListImport
      title="Add dates"
      kind="routing"
      field={FIELD}
      read={(source, choices) => previewRouting(tour.id, source, choices)}
      onClose={onClose}
    >
      {(reading) => <RoutingPreview tour={tour} reading={reading} />}
    </ListImport>
  );
}
