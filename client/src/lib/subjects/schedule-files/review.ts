import { noCorrections, type Corrections } from '@crew/core/schedule-files/corrections';
import { previewOfTabs } from '@crew/core/schedule-files/preview';
import { reviewOf, type Review } from '@crew/core/schedule-files/review';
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

export function reviewDay(tabs: Tab[], day: ShowDay, corrections: Corrections): Review {
  return reviewOf(tabs, day, corrections, (key) => recallColumns('day-sheet', key));
}

export async function openScheduleFile(show: Show, source: ImportSource): Promise<OpenedFile> {
  const tabs = await fetchTabs(show.id, source);
  if (!tabs.some(({ lines }) => lines.some((line) => line.trim()))) {
    throw new Error('That is empty. Each line needs a time and a name, such as “7pm Doors”.');
  }
  const { tab, tabs: contents } = previewOfTabs(tabs, show);
  return { tabs, contents, review: reviewDay(tabs, show, noCorrections(tab)) };
}
