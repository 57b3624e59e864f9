import { hasEdits, noCorrections, type Corrections } from '@crew/core/schedule-files/corrections';
import { narrowingOf } from '@crew/core/schedule-files/near-day';
import { previewOfTabs } from '@crew/core/schedule-files/preview';
import { reviewOf, type ColumnMemory, type Review } from '@crew/core/schedule-files/review';
import type { Preview } from '@crew/core/schedule-files/schemas';
import type { Show } from '@crew/core/shows/schemas';
import type { Tab } from '@crew/core/tables/source';
import type { ShowDay } from '@crew/core/time/clock';
import { recallColumns } from '@/lib/device/remembered-columns';
import { fetchTabs, type ImportSource } from '.';

export interface OpenedFile {
  tabs: Tab[];
  /** What each tab holds, as read for the show that the file was opened on. */
  contents: Preview['tabs'];
  /** That show's day, from the likeliest tab. */
  review: Review;
}

const recallDayColumns: ColumnMemory = (key) => recallColumns('day-sheet', key);

export function reviewDay(tabs: Tab[], day: ShowDay, corrections: Corrections): Review {
  return reviewOf(tabs, day, corrections, recallDayColumns);
}

/** Like `reviewDay`, for many days of one file in turn. `opened` is the day that the file was opened on. */
export function reviewerOfDays(
  tabs: Tab[],
  opened: ShowDay,
): (day: ShowDay, corrections: Corrections) => Review {
  const narrowings = new Map<Tab, (date: string) => Tab>();
  return (day, corrections) => {
    const near = tabs.map((tab, index) => {
      // What a person chose can bring in a line of another date.
      if (index !== corrections.tab || hasEdits(corrections)) return tab;
      const narrow = narrowings.get(tab) ?? narrowingOf(tab, opened, recallDayColumns);
      narrowings.set(tab, narrow);
      return narrow(day.date);
    });
    return reviewDay(near, day, corrections);
  };
}

export async function openScheduleFile(show: Show, source: ImportSource): Promise<OpenedFile> {
  const tabs = await fetchTabs(show.id, source);
  if (!tabs.some(({ lines }) => lines.some((line) => line.trim()))) {
    throw new Error('That is empty. Each line needs a time and a name, such as “7pm Doors”.');
  }
  const { tab, tabs: contents } = previewOfTabs(tabs, show);
  return { tabs, contents, review: reviewDay(tabs, show, noCorrections(tab)) };
}
