import { randomUUID } from 'node:crypto';
import {
  continuesBurst,
  sameMinute,
  timeChangePost,
  type Burst,
  type Origins,
} from '@crew/core/schedule/posts';
import type { ScheduleChange } from '@crew/core/schedule/plan';
import type { ItemChange, ScheduleItem } from '@crew/core/schedule/schemas';
import type { LockedShow } from '../../access/show-locks';
import { writeSystemPost } from '../talkback/sending/system-posts';
import { withdrawReasons } from './push-reasons';

async function burstUnderWay({ tx, show }: LockedShow): Promise<(Burst & { postId: string | null }) | null> {
  const row = await tx.db
    .selectFrom('scheduleBursts')
    .selectAll()
    .where('showId', '=', show.id)
    .executeTakeFirst();
  const burst = row && { ...row, origins: JSON.parse(row.origins) as Origins };
  return burst && continuesBurst(burst, tx.now) ? burst : null;
}

/** Posts the start times that changed, merged with the show's last post if that is only seconds old. */
export async function postTimeChanges(
  locked: LockedShow,
  items: ScheduleItem[],
  changes: ItemChange[],
  reason: ScheduleChange['announcement'],
): Promise<void> {
  const { tx, channels, actor, show } = locked;
  const starts = changes.flatMap(({ itemId, startsAt, before }) =>
    before.startsAt && !sameMinute(before.startsAt, startsAt) ? [[itemId, before.startsAt] as const] : [],
  );
  if (starts.length === 0) return;

  const earlier = await burstUnderWay(locked);
  const origins = { ...Object.fromEntries(starts), ...earlier?.origins };
  const correction = await withdrawReasons(locked, items);
  const announcement = reason ?? (correction ? { id: randomUUID(), body: correction } : undefined);
  const postId = await writeSystemPost(tx, channels, show, {
    ...timeChangePost(origins, items, show),
    kind: 'time-change',
    replacesId: earlier?.postId,
    byMemberId: actor.memberId,
    announcement: announcement && { ...announcement, sender: actor },
    affects: [
      ...Object.values(origins),
      ...items.filter(({ id }) => origins[id]).map((item) => item.startsAt),
    ],
  });
  const burst = { postId, lastChangeAt: tx.now, origins: JSON.stringify(origins) };
  await tx.db
    .insertInto('scheduleBursts')
    .values({ showId: show.id, ...burst })
    .onConflict((conflict) => conflict.column('showId').doUpdateSet(burst))
    .execute();
}

/** After a show moves, the times that a merge would start from are on the wrong day. */
export async function endBurst({ tx, show }: LockedShow): Promise<void> {
  await tx.db.deleteFrom('scheduleBursts').where('showId', '=', show.id).execute();
}
