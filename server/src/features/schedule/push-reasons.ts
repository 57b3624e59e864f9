import { formatOwnStart } from '@crew/core/schedule/journeys';
import { undoAnnouncement } from '@crew/core/schedule/push-reason';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import { addMinutes } from '@crew/core/time/instants';
import type { LockedShow } from '../../access/show-locks';
import { withdrawAnnouncement } from '../talkback/changing/deletion';

/**
 * A push whose items are all back where they were, by Undo or by hand, loses the announcement of its reason. Crew
 * who confirmed that must learn that it no longer holds, so this answers with the announcement that says so.
 */
export async function withdrawReasons(
  { tx, show }: LockedShow,
  items: ScheduleItem[],
): Promise<string | undefined> {
  const pushes = await tx.db
    .selectFrom('scheduleShifts')
    .select(['id', 'minutes', 'details', 'announcementId'])
    .where('showId', '=', show.id)
    .where('announcementId', 'is not', null)
    .$narrowType<{ announcementId: string }>()
    .orderBy('revision')
    .execute();
  let correction: string | undefined;
  for (const { id, minutes, details, announcementId } of pushes) {
    const { starts } = JSON.parse(details) as { starts: Record<string, string> };
    const moved = items.filter((item) => starts[item.id]);
    const [first] = moved;
    if (!first || moved.some((item) => addMinutes(item.startsAt, minutes) !== starts[item.id])) continue;
    await withdrawAnnouncement(tx, show.threadId, announcementId);
    await tx.db.updateTable('scheduleShifts').set({ announcementId: null }).where('id', '=', id).execute();
    correction ??= undoAnnouncement(first.label, formatOwnStart(first, show, 12));
  }
  return correction;
}
