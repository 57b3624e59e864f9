import type { SheetChoice } from '@crew/core/details/day-sheet';
import type { Show } from '@crew/core/shows/schemas';
import type { HourCycle } from '@crew/core/time/format';
import type { UseQueryOptions } from '@tanstack/react-query';
import { crewQuery } from '@/lib/subjects/crew';
import { detailsQuery } from '@/lib/subjects/details';
import { scheduleQuery } from '@/lib/subjects/schedule/queries';
import { venueQuery } from '@/lib/subjects/venues';
import { NoAnswer } from '@/lib/sync/answer';
import { isOnline } from '@/lib/sync/connection';
import { queryClient } from '@/lib/sync/queries';
import { daySheetHtml } from './day-sheet';
import { printPage } from './print-page';

/** Paper cannot be corrected, so ask the server if it can be reached. Otherwise the device's copy will do. */
async function latest<Data>(query: UseQueryOptions<Data>): Promise<Data | undefined> {
  if (isOnline()) await queryClient.prefetchQuery({ ...query, staleTime: 0 });
  return queryClient.getQueryCache().build(queryClient, query).state.data;
}

export async function printDaySheet(show: Show, cycle: HourCycle, choice: SheetChoice): Promise<void> {
  const [schedule, venue, crew, details] = await Promise.all([
    latest(scheduleQuery(show.id)),
    show.venueId ? latest(venueQuery(show.venueId)) : undefined,
    latest(crewQuery(show.id)),
    latest(detailsQuery(show.id)),
  ]);
  if (!schedule) throw new NoAnswer();
  await printPage(
    daySheetHtml({ ...choice, show, schedule, venue, crew, details, cycle, printedAt: Date.now() }),
  );
}
