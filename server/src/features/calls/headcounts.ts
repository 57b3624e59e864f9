// A headcount call keeps its time by the rules of the calls of those who joined for it.
import { followingCallTime, isFixed, type Call } from '@crew/core/crew/calls';
import type { Anchor } from '@crew/core/crew/retied';
import type { Db } from '../../store/store';

export type HeadcountCall = Call & { id: string; displayName: string };

export async function listHeadcountCalls(
  db: Db,
  showId: string,
  items: readonly Anchor[],
): Promise<HeadcountCall[]> {
  const rows = await db.selectFrom('headcounts').selectAll().where('showId', '=', showId).execute();
  return rows.map(({ id, role, itemId, minutesBefore, callTime }) => {
    const item = items.find((each) => each.id === itemId);
    return {
      id,
      displayName: role,
      callTime: item ? followingCallTime(item, minutesBefore) : callTime,
      follows: item ? { itemId: item.id, minutesBefore } : null,
    };
  });
}

export async function placeHeadcount(db: Db, id: string, { callTime, follows }: Call): Promise<void> {
  await db
    .updateTable('headcounts')
    .set({
      callTime: follows ? null : callTime,
      itemId: follows?.itemId ?? null,
      minutesBefore: follows?.minutesBefore ?? 0,
    })
    .where('id', '=', id)
    .execute();
}

/** Call it before these items are removed. Those that followed them stay where they are. */
export async function untieHeadcounts(db: Db, showId: string, removed: readonly Anchor[]): Promise<void> {
  for (const { id, callTime, follows } of await listHeadcountCalls(db, showId, removed)) {
    if (follows) await placeHeadcount(db, id, { callTime, follows: null });
  }
}

export async function carryFixedHeadcounts(
  db: Db,
  showId: string,
  carry: (call: HeadcountCall & { callTime: string }) => string,
): Promise<void> {
  for (const call of (await listHeadcountCalls(db, showId, [])).filter(isFixed)) {
    await placeHeadcount(db, call.id, { callTime: carry(call), follows: null });
  }
}
