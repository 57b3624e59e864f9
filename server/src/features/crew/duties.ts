import type { DutyInContext } from '@crew/core/crew/schemas';
import { groupedBy } from '@crew/core/grouped-by';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { ShowRow } from '../../access/shows';
import { inTurns } from '../../in-turns';
import type { Db } from '../../store/store';
import { listAssignments } from '../calls/queries';
import { listDuties, PEOPLE_A_TURN } from './warnings';

/** On each side. The second is for someone whose nearest duty is on the same date. */
const OTHERS_SENT = 2;

/** What a device needs to work out the rest that a push would leave, with no further call. */
export async function listDutiesInContext(db: Db, show: ShowRow): Promise<DutyInContext[]> {
  const memberIds = (await listAssignments(db, show.id)).map(({ memberId }) => memberId);
  const schedules = new Map<string, ScheduleItem[]>();
  const found: DutyInContext[] = [];
  for await (const people of inTurns(memberIds, PEOPLE_A_TURN)) {
    const duties = await listDuties(db, show.orgId, people, show.date, show.date, schedules);
    for (const own of groupedBy(duties, ({ memberId }) => memberId).values()) {
      const index = own.findIndex(({ showId }) => showId === show.id);
      const duty = own[index];
      const near = own.slice(Math.max(0, index - OTHERS_SENT), index + OTHERS_SENT + 1);
      if (duty && near.length > 1)
        found.push({ duty, seat: duty.seat, others: near.filter((each) => each !== duty) });
    }
  }
  return found;
}
