import type { Assignment } from '@crew/core/crew/schemas';
import type { Member } from '@crew/core/members/schemas';
import { notFound } from '@crew/core/refusal';
import type { Selectable, SelectQueryBuilder } from 'kysely';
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
    .select((eb) => [
      'members.displayName',
      'members.department',
      'members.status',
      eb.selectFrom('users').select('phone').whereRef('users.id', '=', 'members.userId').as('phone'),
    ])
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

export async function readAssignment(db: Db, showId: string, id: string): Promise<Assignment> {
  const row = await selectCrew(db, showId).where('assignments.id', '=', id).executeTakeFirst();
  if (!row) throw notFound('assignment');
  return toAssignment(row);
}
