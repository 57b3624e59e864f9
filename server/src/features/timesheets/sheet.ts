import { groupedBy } from '@crew/core/grouped-by';
import { isManager } from '@crew/core/members/roles';
import { daysBetween } from '@crew/core/time/dates';
import { weekOf } from '@crew/core/timesheets/overtime';
import { addTotals, lineOf } from '@crew/core/timesheets/sheet';
import {
  DETAIL_LIMIT_DAYS,
  type ApprovalQuery,
  type DateRange,
  type SheetPerson,
  type TimeSheet,
} from '@crew/core/timesheets/sheet-schemas';
import type { Actor } from '../../access/actor';
import { inTurns } from '../../in-turns';
import type { Db } from '../../store/store';
import { listLogged } from './queries';
import { readRules } from './rules';
import { isDayIn, listSeatedDays, type Schedules } from './seats';

/** People times days. */
const CELLS_A_TURN = 70;

type Person = Omit<SheetPerson, 'totals' | 'days' | 'entries'>;

/** Those with a day or an entry in the range: by name, and then the local hands. Crew get only themselves. */
async function listPeople(db: Db, actor: Actor, query: ApprovalQuery): Promise<Person[]> {
  const only = isManager(actor.role) ? query.memberId : actor.memberId;
  const inRange = isDayIn(db, actor.orgId, query);
  const rows = await db
    .selectFrom('members')
    .select(['id as memberId', 'displayName as memberName', 'department', 'role'])
    .where((eb) => eb.and({ orgId: actor.orgId, ...(only && { id: only }) }))
    .where((eb) =>
      eb.or([
        eb('id', 'in', eb.selectFrom('assignments').select('memberId').where(inRange)),
        eb('id', 'in', eb.selectFrom('pastCalls').select('memberId').where(inRange)),
        eb.exists(
          eb
            .selectFrom('timeEntries')
            .select('showDate')
            .whereRef('memberId', '=', 'members.id')
            .where('showDate', '>=', query.from)
            .where('showDate', '<=', query.to),
        ),
      ]),
    )
    .orderBy('sortName')
    .orderBy('id')
    .execute();
  return rows
    .map(({ role, ...person }) => ({ ...person, local: role === 'local' }))
    .sort((one, other) => Number(one.local) - Number(other.local));
}

/** Everyone's days, entries and totals, read a few people at a time. */
export async function readLines(
  db: Db,
  actor: Actor,
  query: ApprovalQuery,
  now: Date,
): Promise<SheetPerson[]> {
  const rules = await readRules(db, actor.orgId);
  const period = { from: query.from, rules, now: now.toISOString() };
  const withWeek = { from: weekOf(query.from, rules).from, to: query.to };
  const peopleATurn = Math.ceil(CELLS_A_TURN / (daysBetween(withWeek.from, query.to) + 1));
  const schedules: Schedules = new Map();
  const lines: SheetPerson[] = [];
  for await (const people of inTurns(await listPeople(db, actor, query), peopleATurn)) {
    const ids = people.map(({ memberId }) => memberId);
    const seated = await listSeatedDays(db, actor.orgId, ids, query, schedules);
    const days = groupedBy(seated, ({ seat }) => seat.memberId);
    const logged = await listLogged(db, ids, withWeek);
    for (const person of people) {
      const line = lineOf(days.get(person.memberId) ?? [], logged.get(person.memberId) ?? [], period);
      if (line.days.length + line.entries.length > 0) lines.push({ ...person, ...line });
    }
  }
  return lines;
}

export async function readSheet(db: Db, actor: Actor, range: DateRange, now: Date): Promise<TimeSheet> {
  const lines = await readLines(db, actor, range, now);
  const isLong = daysBetween(range.from, range.to) >= DETAIL_LIMIT_DAYS;
  const people = isLong ? lines.map((line) => ({ ...line, days: [], entries: [] })) : lines;
  return { people, totals: addTotals(lines) };
}
