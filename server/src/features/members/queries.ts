import type { Member, Organisation } from '@crew/core/members/schemas';
import type { Page, PageQuery } from '@crew/core/paging';
import { notFound } from '@crew/core/refusal';
import type { SelectQueryBuilder } from 'kysely';
import { announce } from '../../realtime/announce';
import { rooms } from '../../realtime/signals';
import { lockedIn } from '../../store/dialect';
import { paginate } from '../../store/paginate';
import { sortKeyOf } from '../../store/sort-key';
import type { Db, Tx } from '../../store/store';
import type { Tables } from '../../store/tables';

function selectRoster(db: Db, orgId: string): SelectQueryBuilder<Tables, 'members', Member> {
  return db
    .selectFrom('members')
    .selectAll()
    .select((eb) =>
      eb.selectFrom('users').select('phone').whereRef('users.id', '=', 'members.userId').as('phone'),
    )
    .where('orgId', '=', orgId)
    .where('status', '!=', 'removed');
}

/** An active or invited member of the organisation, or a 404. */
export async function readMember(db: Db, orgId: string, id: string): Promise<Member> {
  const member = await selectRoster(db, orgId).where('id', '=', id).executeTakeFirst();
  if (!member) throw notFound('member');
  return member;
}

export function listMembers(db: Db, orgId: string, page: PageQuery): Promise<Page<Member>> {
  return paginate(selectRoster(db, orgId), page, ['sortName', 'id']);
}

export function readOrganisation(db: Db, id: string): Promise<Organisation> {
  return db.selectFrom('organisations').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

/** Makes changes to one roster take turns, so that it never has two owners or none. */
export async function lockRoster(tx: Tx, orgId: string): Promise<void> {
  await tx.db.selectFrom('organisations').select('id').where('id', '=', orgId).$call(lockedIn(tx)).execute();
}

/** A member's name columns. The address stands in until the person has given a name. */
export function named(person: { displayName?: string; email: string }): {
  displayName: string;
  sortName: string;
  email: string;
} {
  const displayName = person.displayName || person.email;
  return { displayName, sortName: sortKeyOf(displayName), email: person.email };
}

/** Names and departments also show on every show's crew list. */
export function announceRoster(tx: Tx, orgId: string): void {
  announce(tx, [rooms.managers(orgId)], { subject: 'members' });
  announce(tx, [rooms.organisation(orgId)], { subject: 'crew' });
}
