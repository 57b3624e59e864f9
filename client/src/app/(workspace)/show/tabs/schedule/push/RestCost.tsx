import { describeRestCost, restCosts } from '@crew/core/crew/push-cost';
import type { Assignment } from '@crew/core/crew/schemas';
import type { PushPlan } from '@crew/core/schedule/push';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Label } from '@/components/Label';
import { Sheet } from '@/components/Sheet';
import { dutiesQuery } from '@/lib/subjects/crew';
import { scheduleQueue } from '@/lib/subjects/schedule/queue';
import { useOnline } from '@/lib/sync/connection';

export const NAMES_SHOWN = 2;

export interface CostProps {
  showId: string;
  crew: Assignment[];
  items: ScheduleItem[];
  moves: PushPlan['moves'];
}

export function itemsAfter(items: ScheduleItem[], moves: PushPlan['moves']): ScheduleItem[] {
  const moved = new Map(moves.map(({ after }) => [after.id, after]));
  return items.map((item) => moved.get(item.id) ?? item);
}

/** Whose rest the push would cut short. Silence means nobody's, so it says when it cannot tell. */
export function RestCost({ showId, crew, items, moves }: CostProps): ReactElement | null {
  const { data: duties, isError } = useQuery(dutiesQuery(showId));
  const online = useOnline();
  const unsentElsewhere = scheduleQueue.useEntries((edit) => edit.showId !== showId).length > 0;
  const [listing, setListing] = useState(false);
  const costs = useMemo(
    () => duties && restCosts(duties, crew, items, itemsAfter(items, moves)),
    [duties, crew, items, moves],
  );

  if (moves.length === 0) return null;
  if (!costs) {
    const checking = online && !isError;
    return (
      <Label variant="meta">
        {checking ? 'Checking the crew’s rest…' : 'The crew’s rest could not be checked.'}
      </Label>
    );
  }
  const [worst, ...others] = costs;
  const caveat = unsentElsewhere ? (
    <Label variant="meta">The crew’s rest is checked without your unsent changes to other days.</Label>
  ) : null;
  if (!worst) return caveat;
  const isCut = others.length > 0 || worst.names.length > NAMES_SHOWN;
  return (
    <>
      <Banner
        icon="moon"
        message={describeRestCost(worst, NAMES_SHOWN) + (others.length > 0 ? '. Others are short too' : '')}
        action={isCut ? { label: 'Who', onPress: () => setListing(true) } : undefined}
      />
      {caveat}
      {listing && (
        <Sheet title="Rest under 8 hours" onClose={() => setListing(false)}>
          {costs.map((cost) => (
            <Label key={`${cost.minutes} ${cost.when}`}>{describeRestCost(cost)}.</Label>
          ))}
        </Sheet>
      )}
    </>
  );
}
