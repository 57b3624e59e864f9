import { TOUR_WARNINGS_A_SHOW } from '@crew/core/crew/warnings';
import { blankDetails, tonightsHotel } from '@crew/core/details/day';
import type { Detail } from '@crew/core/details/schemas';
import { groupedBy } from '@crew/core/grouped-by';
import { withPendingEdits } from '@crew/core/schedule/pending';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { Show } from '@crew/core/shows/schemas';
import { keyTimesOf, type KeyTime } from '@crew/core/tours/key-times';
import type { TourWarning } from '@crew/core/tours/schemas';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Loadable } from '@/components/QueryState';
import { useUnchangedParts } from '@/lib/helpers/unchanged-parts';
import { tourDetailsQuery } from '@/lib/subjects/details';
import { heldItemsSince } from '@/lib/subjects/schedule/held';
import { scheduleQueue } from '@/lib/subjects/schedule/queue';
import { tourOverviewQuery, tourWarningsQuery } from '@/lib/subjects/tours';
import { useOnline } from '@/lib/sync/connection';

/** The least width of window that has room for a fifth time. */
const FIVE_TIMES_WIDTH = 1400;

/** A day with what a manager plans by. What has not loaded is undefined, and so is never called blank. */
export interface PlannedDay {
  id: string;
  show: Show;
  /** With my queued edits. */
  items: ScheduleItem[];
  /** The items whose edits the crew do not have yet. */
  unsentIds: string[];
  crewCount?: number;
  details?: Detail[];
  /** The first line of tonight's hotel. */
  hotel?: string;
  /** The labels of the details that are still to fill in. */
  blanks: string[];
  /** False until the warnings have loaded. The device keeps none. */
  isChecked: boolean;
  warning?: string;
  /** Its kind alone, for a narrow column. */
  warningKind?: TourWarning['kind'];
}

function wordWarnings([first, ...others]: TourWarning[]): string | undefined {
  const more = others.length + 1 < TOUR_WARNINGS_A_SHOW ? others.length : `at least ${others.length}`;
  return first && others.length > 0 ? `${first.message}, and ${more} more` : first?.message;
}

export function useTourDays(
  tourId: string,
  shows: Show[] | undefined,
  isManager: boolean,
): { days: PlannedDay[]; keyTimes: KeyTime[]; schedules: Loadable<unknown> } {
  const schedules = useQuery({
    ...tourOverviewQuery(tourId),
    enabled: isManager,
    notifyOnChangeProps: ['data', 'error', 'dataUpdatedAt'],
  });
  // eslint-disable-next-line no-restricted-properties -- It is asked for above.
  const { data: overview, dataUpdatedAt: fetchedAt } = schedules;
  const online = useOnline();
  const details = useQuery({ ...tourDetailsQuery(tourId), enabled: isManager }).data;
  const warnings = useQuery({ ...tourWarningsQuery(tourId), enabled: isManager }).data;
  const queued = scheduleQueue.useEntries(() => isManager);
  const count = useWindowDimensions().width >= FIVE_TIMES_WIDTH ? 5 : 4;

  const days = useMemo(() => {
    const byDay = <Row extends { showId: string }>(rows: Row[] = []): Map<string, Row[]> =>
      groupedBy(isManager ? rows : [], ({ showId }) => showId);
    const [overviewOf, detailsOf, warningsOf] = [byDay(overview), byDay(details), byDay(warnings)];
    const editsOf = byDay(queued.flatMap(({ refusal, payload }) => (refusal ? [] : payload)));
    return (shows ?? []).map((show): PlannedDay => {
      const saved = overviewOf.get(show.id)?.[0];
      // The coming days are kept current on the device, also while their tour is not open.
      const newer = isManager && !online ? heldItemsSince(show.id, fetchedAt) : undefined;
      const own = detailsOf.get(show.id)?.[0]?.details;
      const edits = editsOf.get(show.id) ?? [];
      return {
        id: show.id,
        show,
        items: withPendingEdits(newer ?? saved?.items ?? [], edits),
        unsentIds: edits.map(({ itemId }) => itemId),
        crewCount: saved?.crewCount,
        details: own,
        hotel: tonightsHotel(own ?? [])?.text.split('\n')[0],
        blanks: show.status === 'cancelled' ? [] : blankDetails(own ?? []).map(({ label }) => label),
        isChecked: warnings !== undefined,
        warningKind: warningsOf.get(show.id)?.[0]?.kind,
        warning: wordWarnings(warningsOf.get(show.id) ?? []),
      };
    });
  }, [shows, overview, fetchedAt, online, details, warnings, queued, isManager]);

  const keyTimes = useMemo(
    () =>
      keyTimesOf(
        days.flatMap(({ show, items }) => (show.kind === 'show' ? { day: show, items } : [])),
        count,
      ),
    [days, count],
  );
  return { days: useUnchangedParts(days), keyTimes: useUnchangedParts(keyTimes), schedules };
}
