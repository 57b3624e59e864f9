import { refuseOverwriting } from '@crew/core/edits';
import { itemWithId } from '@crew/core/schedule/items';
import { scheduleItemSchema, type ScheduleItem, type StampPatch } from '@crew/core/schedule/schemas';
import { checkStamps, STAMP_NAMES, withStamps } from '@crew/core/schedule/stamps';
import { publishToOrganisation, publishToShow } from '../../realtime/publish';
import { isRepeat } from '../../store/once';
import type { OpenSchedule } from './change';

/** The plan is untouched, so there is no new version, revision, post or notification. */
export async function stampItem(open: OpenSchedule, id: string, patch: StampPatch): Promise<ScheduleItem> {
  const { tx, actor, show } = open;
  const item = scheduleItemSchema.parse(itemWithId(open.items, id));
  if (await isRepeat(tx, actor, 'itemStamp', patch)) return item;
  refuseOverwriting(STAMP_NAMES, item, patch);
  const stamped = withStamps(item, patch);
  checkStamps(stamped, tx.now);

  const { happenedAt, endedAt } = stamped;
  const isFirst = !item.happenedAt && !item.endedAt;
  await tx.db
    .updateTable('scheduleItems')
    .set({ happenedAt, endedAt, ...(isFirst && { stampedVenueId: show.venueId }) })
    .where('id', '=', id)
    .execute();
  await publishToShow(tx, show, ['schedule']);
  if (item.endedAt || endedAt) publishToOrganisation(tx, actor, ['venue-timings']);
  return stamped;
}
