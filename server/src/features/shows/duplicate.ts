import { movedCallTime, movedItemTimes } from '@crew/core/shows/move';
import type { DuplicateInput, Show } from '@crew/core/shows/schemas';
import { TimeSettler } from '@crew/core/time/settle';
import type { LockedShow } from '../../access/show-locks';
import { assignCrew } from '../crew/assignments';
import { listAssignments } from '../crew/queries';
import { changeSchedule, openSchedule } from '../schedule/change';
import { readShow } from './queries';
import { createShow } from './service';

/** A new show with this one's schedule, and its crew if asked, at the same clock times. */
export async function duplicateShow(source: LockedShow, input: DuplicateInput): Promise<Show> {
  const { tx, actor } = source;
  const { items } = await openSchedule(source);
  const crew = input.withCrew ? await listAssignments(tx.db, source.show.id) : [];
  const blank = await createShow(source, input);
  if (blank.isRepeat) return readShow(tx.db, actor, blank.show.id);

  const move = { from: source.show, to: blank.show, settler: new TimeSettler(input.settled) };
  const add = items.map((item) => ({ ...item, clientId: undefined, ...movedItemTimes(item, move) }));
  const fixedCalls = new Map(
    crew.filter(({ follows }) => !follows).map((call) => [call, movedCallTime(call, move)]),
  );
  move.settler.refuseUnsettled();

  const copy = await changeSchedule(
    { ...blank, items: [] },
    { cause: 'duplicate', add, arrange: (all) => all },
  );
  const copyOf = new Map(items.map((item, index) => [item.id, copy.added[index]]));
  const calls = crew.map((call) => {
    const followed = call.follows && copyOf.get(call.follows.itemId);
    const follows = followed && call.follows && { ...call.follows, itemId: followed.id };
    return { memberId: call.memberId, role: call.role, callTime: fixedCalls.get(call), follows };
  });
  await assignCrew(copy, calls);
  return readShow(tx.db, actor, copy.show.id);
}
