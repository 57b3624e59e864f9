import { randomUUID } from 'node:crypto';
import { isFixed } from '@crew/core/crew/calls';
import { invalid } from '@crew/core/refusal';
import { movedCallTime, movedItemTimes } from '@crew/core/shows/move';
import type { DuplicateInput, Show } from '@crew/core/shows/schemas';
import { TimeSettler } from '@crew/core/time/settle';
import { lockShow, type LockedShow } from '../../access/show-locks';
import { createOnce } from '../../store/once';
import { listAssignments } from '../calls/queries';
import { assignCrew } from '../crew/assignments';
import { seatParty } from '../crew/party-days';
import { addBlankDetails, readDetailLabels } from '../details/service';
import { changeSchedule, openSchedule } from '../schedule/change';
import { readShow } from './queries';
import { changeShow, insertBlankShow } from './service';

async function copyShow(source: LockedShow, id: string, input: DuplicateInput): Promise<Show> {
  const { tx, actor } = source;
  const { items } = await openSchedule(source);
  const onDay = input.withCrew ? await listAssignments(tx.db, source.show.id) : [];
  const crew = onDay.filter(({ pass }) => !pass);
  const blank = await insertBlankShow(source, id, { ...input, kind: input.kind ?? source.show.kind });

  const move = { from: source.show, to: blank.show, settler: new TimeSettler(input.settled) };
  const add = items.map((item) => ({ ...item, id: randomUUID(), ...movedItemTimes(item, move) }));
  const fixedCalls = new Map(crew.filter(isFixed).map((call) => [call.id, movedCallTime(call, move)]));
  move.settler.refuseUnsettled();

  const copy = await changeSchedule(
    { ...blank, items: [] },
    { cause: 'duplicate', add, arrange: (all) => all },
  );
  await addBlankDetails(copy, await readDetailLabels(source));
  const copyOf = new Map(items.map((item, index) => [item.id, copy.added[index]]));
  const calls = crew.map((call) => {
    const followed = call.follows && copyOf.get(call.follows.itemId);
    const follows = followed && call.follows && { ...call.follows, itemId: followed.id };
    return {
      memberId: call.memberId,
      role: call.role,
      callTime: fixedCalls.get(call.id),
      follows,
      tourCall: call.tourCall,
    };
  });
  await assignCrew(copy, calls);
  await seatParty(copy);
  return readShow(tx.db, actor, copy.show.id);
}

/** A new show with this one's schedule, and its crew if asked, at the same clock times. Its tour's party comes regardless. */
export function duplicateShow(source: LockedShow, input: DuplicateInput): Promise<Show> {
  const { tx, actor } = source;
  const hasCrew = async (id: string): Promise<boolean> =>
    (await listAssignments(tx.db, id)).some(({ party, pass }) => !party && !pass);
  return createOnce(tx, actor, 'shows', input, {
    create: (id) => copyShow(source, id, input),
    read: (id) => readShow(tx.db, actor, id),
    async correct(id, { withCrew, ...patch }) {
      const copy = await lockShow(source, id);
      if (withCrew !== undefined && (await hasCrew(source.show.id)) && withCrew !== (await hasCrew(id))) {
        const saved = withCrew ? 'without' : 'with';
        throw invalid(`The copy is already saved ${saved} the crew. Change that on its Crew tab`);
      }
      await changeShow(copy, { ...patch, settled: input.settled });
    },
  });
}
