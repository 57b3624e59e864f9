import { isFixed } from '@crew/core/crew/calls';
import { movedCallTime, movedItemTimes, type DayMove } from '@crew/core/shows/move';
import type { LockedShow } from '../../access/show-locks';
import { listAssignments } from '../calls/queries';
import { retimeCalls } from '../calls/retime';
import { changeSchedule, openSchedule } from '../schedule/change';

/** Keeps the clock times of a show that has just been given a new date or zone. */
export async function carryScheduleAndCalls(locked: LockedShow, move: DayMove): Promise<void> {
  const schedule = await openSchedule(locked);
  const edit = schedule.items.map((item) => ({ id: item.id, ...movedItemTimes(item, move) }));
  await changeSchedule(schedule, { cause: 'move', movedFrom: move.from, edit, arrange: (items) => items });

  const calls = await listAssignments(locked.tx.db, locked.show.id);
  await retimeCalls(
    locked,
    calls
      .filter(isFixed)
      .map((call) => ({ call, callTime: movedCallTime(call, move) }))
      .filter(({ call, callTime }) => callTime !== call.callTime),
  );
}
