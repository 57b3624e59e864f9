import { leadOn } from '@crew/core/crew/retied';
import type { Assignment } from '@crew/core/crew/schemas';
import type { Member } from '@crew/core/members/schemas';
import { notFound } from '@crew/core/refusal';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { phoneColumn } from '../../access/members';
import type { Db } from '../../store/store';
import type { Tables } from '../../store/tables';

type CrewRow = Selectable<Tables['assignments']> &
  Pick<Member, 'displayName' | 'department' | 'status' | 'phone'> & {
    followedLabel: string | null;
    memberRole: Member['role'];
  };

/** A show's crew by call time, then name. Empty calls come last. */
export function selectCrew(
  db: Db,
  showId: string,
): SelectQueryBuilder<Tables, 'assignments' | 'members', CrewRow> {
  return db
    .selectFrom('assignments')
    .innerJoin('members', 'members.id', 'assignments.memberId')
    .selectAll('assignments')
    .select([
      'members.displayName',
      'members.department',
      'members.status',
      'members.role as memberRole',
      phoneColumn,
    ])
    .select((eb) =>
      eb
        .selectFrom('scheduleItems')
        .select('label')
        .whereRef('scheduleItems.id', '=', 'assignments.followsItemId')
        .as('followedLabel'),
    )
    .where('assignments.showId', '=', showId)
    .where('members.status', '!=', 'removed')
    .orderBy('assignments.callTime', (order) => order.asc().nullsLast())
    .orderBy('members.sortName');
}

function toAssignment(row: CrewRow): Assignment {
  const {
    followsItemId: itemId,
    minutesBefore,
    tourCallLabel,
    partyRole,
    status,
    followedLabel,
    memberRole,
    ...call
  } = row;
  const tourCall = tourCallLabel === null ? undefined : { label: tourCallLabel || null, minutesBefore };
  const lead = tourCall && followedLabel ? leadOn(followedLabel, tourCall) : minutesBefore;
  return {
    ...call,
    follows: itemId ? { itemId, minutesBefore: lead } : null,
    invited: status === 'invited',
    ...(status === 'listed' && { listed: true }),
    ...(memberRole === 'local' && { pass: true }),
    ...(tourCall && { tourCall }),
    ...(partyRole !== null && { party: true }),
  };
}

/** Everyone's, unless `memberIds` names some. */
export async function listAssignments(db: Db, showId: string, memberIds?: string[]): Promise<Assignment[]> {
  const crew = selectCrew(db, showId);
  return (await (memberIds ? crew.where('memberId', 'in', memberIds) : crew).execute()).map(toAssignment);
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
  const timeOf = ({ callTime }: Assignment): number =>
    callTime ? Date.parse(callTime) : Number.MAX_SAFE_INTEGER;
  return [...(await listAssignments(db, showId)), ...removed].sort(
    (one, other) => timeOf(one) - timeOf(other),
  );
}

/** Anyone who walks past the door may hold a pass, so they get no numbers or addresses, and nothing of the party. */
export function asSeenOnPass(crew: Assignment[]): Assignment[] {
  return crew
    .filter(({ invited }) => !invited)
    .map((call) => ({ ...call, phone: null, party: undefined, tourCall: undefined }));
}

export async function readAssignment(db: Db, showId: string, id: string): Promise<Assignment> {
  const row = await selectCrew(db, showId).where('assignments.id', '=', id).executeTakeFirst();
  if (!row) throw notFound('assignment');
  return toAssignment(row);
}
