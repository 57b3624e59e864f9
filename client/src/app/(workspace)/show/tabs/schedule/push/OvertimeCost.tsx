import { describeOvertimeCost, overtimeCosts } from '@crew/core/timesheets/push-overtime';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Label } from '@/components/Label';
import { Sheet } from '@/components/Sheet';
import { overtimeOutlookQuery } from '@/lib/subjects/timesheets/queries';
import { useOnline } from '@/lib/sync/connection';
import { itemsAfter, NAMES_SHOWN, type CostProps } from './RestCost';

/** Whom the push would take into overtime. Silence means nobody, so it says when it cannot tell. */
export function OvertimeCost({ showId, crew, items, moves }: CostProps): ReactElement | null {
  const { data: outlook, isError } = useQuery(overtimeOutlookQuery(showId));
  const online = useOnline();
  const [listing, setListing] = useState(false);
  const costs = useMemo(
    () => outlook && overtimeCosts(outlook, crew, items, itemsAfter(items, moves)),
    [outlook, crew, items, moves],
  );

  if (moves.length === 0) return null;
  if (!costs) {
    return (
      <Label variant="meta">
        {online && !isError ? 'Checking overtime…' : 'Overtime could not be checked.'}
      </Label>
    );
  }
  const [first, ...others] = costs;
  if (!first) return null;
  return (
    <>
      <Banner
        icon="clock"
        message={
          describeOvertimeCost(first, NAMES_SHOWN) + (others.length > 0 ? '. Others gain some too' : '')
        }
        action={{ label: 'Details', onPress: () => setListing(true) }}
      />
      {listing && (
        <Sheet title="Overtime" onClose={() => setListing(false)}>
          {costs.map((cost) => (
            <Label key={`${cost.hours} ${cost.further}`}>{describeOvertimeCost(cost)}.</Label>
          ))}
          <Label variant="meta">
            This counts the hours logged this week. Any other day counts from the call to its end, with no
            break.
          </Label>
        </Sheet>
      )}
    </>
  );
}
