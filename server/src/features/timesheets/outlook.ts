import { groupedBy } from '@crew/core/grouped-by';
import { hasOvertime, weekOf } from '@crew/core/timesheets/overtime';
import { isCounted } from '@crew/core/timesheets/sheet';
import type { OvertimeOutlook } from '@crew/core/timesheets/sheet-schemas';
import { plannedWork } from '@crew/core/timesheets/shifts';
import type { ShowRow } from '../../access/shows';
import { inTurns } from '../../in-turns';
import type { Db } from '../../store/store';
import { listAssignments } from '../calls/queries';
import { PEOPLE_A_TURN } from '../crew/warnings';
import { listLogged } from './queries';
import { readRules } from './rules';
import { listSeatedDays, type Schedules } from './seats';

export async function readOutlook(db: Db, show: ShowRow): Promise<OvertimeOutlook> {
  const rules = await readRules(db, show.orgId);
  const outlook: OvertimeOutlook = { rules, date: show.date, people: [] };
  if (!hasOvertime(rules)) return outlook;
  const week = weekOf(show.date, rules);
  const schedules: Schedules = new Map();
  for await (const crew of inTurns(await listAssignments(db, show.id), PEOPLE_A_TURN)) {
    const ids = crew.map(({ memberId }) => memberId);
    const seated = await listSeatedDays(db, show.orgId, ids, week, schedules);
    const days = groupedBy(seated, ({ seat }) => seat.memberId);
    const entries = await listLogged(db, ids, week);
    for (const { memberId, displayName } of crew) {
      const logged = (entries.get(memberId) ?? []).filter(isCounted);
      const open = (days.get(memberId) ?? []).filter(
        (day) => !logged.some(({ showId, showDate }) => showId === day.showId && showDate === day.date),
      );
      const pushed = open.find(({ showId }) => showId === show.id);
      const planned = open.flatMap((day) => (day === pushed ? [] : plannedWork(day.date, day.shift)));
      if (pushed)
        outlook.people.push({ name: displayName, seat: pushed.seat, otherWork: [...logged, ...planned] });
    }
  }
  return outlook;
}
