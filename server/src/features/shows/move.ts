import { isFixed } from '@crew/core/crew/calls';
import { movedCallTime, movedItemTimes, type DayMove } from '@crew/core/shows/move';
import type { LockedShow } from '../../access/show-locks';
import { publishToShow } from '../../realtime/publish';
import { carryFixedHeadcounts } from '../calls/headcounts';
import { listAssignments } from '../calls/queries';
import { retimeCalls } from '../calls/retime';
import { changeSchedule, openSchedule } from '../schedule/change';

/** Keeps the clock times of a show that has just been given a new date or zone. */
export async function carryScheduleAndCalls(locked: LockedShow, move: DayMove): Promise<void> {
  const { tx, show } = locked;
  const schedule = await openSchedule(locked);
  const edit = schedule.items.map((item) => ({ id: item.id, ...movedItemTimes(item, move) }));
  await changeSchedule(schedule, { cause: 'move', movedFrom: move.from, edit, arrange: (items) => items });

  const calls = await listAssignments(tx.db, show.id);
  await retimeCalls(
    locked,
    calls
      .filter(isFixed)
      .map((call) => ({ call, callTime: movedCallTime(call, move) }))
      .filter(({ call, callTime }) => callTime !== call.callTime),
  );
  await carryFixedHeadcounts(tx.db, show.id, (call) => movedCallTime(call, move));
  // It is the day that has moved, and no call on it.
  await tx.db.updateTable('assignments').set({ movedAt: null }).where('showId', '=', show.id).execute();
  await publishToShow(tx, show, ['crew']);
}
