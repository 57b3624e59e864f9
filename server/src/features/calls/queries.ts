import type { Assignment } from '@crew/core/crew/schemas';
import type { Member } from '@crew/core/members/schemas';
import { notFound } from '@crew/core/refusal';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { phoneColumn } from '../../access/members';
import type { Db } from '../../store/store';
import type { Tables } from '../../store/tables';

type CrewRow = Selectable<Tables['assignments']> &
  Pick<Member, 'displayName' | 'department' | 'status' | 'phone'>;

/** A show's crew by call time, then name. */
export function selectCrew(
  db: Db,
  showId: string,
): SelectQueryBuilder<Tables, 'assignments' | 'members', CrewRow> {
  return db
    .selectFrom('assignments')
    .innerJoin('members', 'members.id', 'assignments.memberId')
    .selectAll('assignments')
    .select(['members.displayName', 'members.department', 'members.status', phoneColumn])
    .where('assignments.showId', '=', showId)
    .where('members.status', '!=', 'removed')
    .orderBy('assignments.callTime')
    .orderBy('members.sortName');
}

function toAssignment({ followsItemId: itemId, minutesBefore, status, ...row }: CrewRow): Assignment {
  return { ...row, follows: itemId ? { itemId, minutesBefore } : null, invited: status === 'invited' };
}

export async function listAssignments(db: Db, showId: string): Promise<Assignment[]> {
  return (await selectCrew(db, showId).execute()).map(toAssignment);
}

/** A show that has since moved to another date is not the one that was worked. */
export function selectPastCalls(
  db: Db,
): SelectQueryBuilder<Tables, 'pastCalls' | 'shows', Omit<Tables['pastCalls'], 'showDate'>> {
  return db
    .selectFrom('pastCalls')
    .innerJoin('shows', 'shows.id', 'pastCalls.showId')
    .select(['pastCalls.id', 'showId', 'memberId', 'pastCalls.role', 'callTime'])
    .whereRef('shows.date', '=', 'pastCalls.showDate');
}

/** The list that people read: the crew, and among them those who worked the show and have since been removed. */
export async function listCrew(db: Db, showId: string): Promise<Assignment[]> {
  const past = await selectPastCalls(db)
    .innerJoin('members', 'members.id', 'pastCalls.memberId')
    .select(['displayName', 'department'])
    .where('showId', '=', showId)
    .orderBy('sortName')
    .execute();
  const removed = past.map((call): Assignment => ({
    ...call,
    follows: null,
    phone: null,
    invited: false,
    removed: true,
  }));
  return [...(await listAssignments(db, showId)), ...removed].sort(
    (one, other) => Date.parse(one.callTime) - Date.parse(other.callTime),
  );
}

export async function readAssignment(db: Db, showId: string, id: string): Promise<Assignment> {
  const row = await selectCrew(db, showId).where('assignments.id', '=', id).executeTakeFirst();
  if (!row) throw notFound('assignment');
  return toAssignment(row);
}
