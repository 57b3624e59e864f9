import type { Member, Organisation } from '@crew/core/members/schemas';
import type { Page, PageQuery } from '@crew/core/paging';
import { notFound } from '@crew/core/refusal';
import { sql, type SelectQueryBuilder } from 'kysely';
import { paginate } from '../store/paginate';
import type { Db } from '../store/store';
import type { Tables } from '../store/tables';

/** For a query that reads `members`. An organisation that the account's holder never chose does not get it. */
export const phoneColumn = sql<string | null>`coalesce(
  (select phone from users where users.id = members."userId" and members.inherited = 0), members."listedPhone")`.as(
  'phone',
);

export function selectRoster(db: Db, orgId: string): SelectQueryBuilder<Tables, 'members', Member> {
  return db
    .selectFrom('members')
    .selectAll()
    .select(phoneColumn)
    .where('orgId', '=', orgId)
    .where('status', '!=', 'removed');
}

/** An active or invited member of the organisation, or a 404. */
export async function readMember(db: Db, orgId: string, id: string): Promise<Member> {
  const member = await selectRoster(db, orgId).where('id', '=', id).executeTakeFirst();
  if (!member) throw notFound('member');
  return member;
}

/** Pass holders are listed on their day instead. */
export function listMembers(db: Db, orgId: string, page: PageQuery): Promise<Page<Member>> {
  return paginate(selectRoster(db, orgId).where('role', '!=', 'local'), page, ['sortName', 'id']);
}

export function readOrganisation(db: Db, id: string): Promise<Organisation> {
  return db.selectFrom('organisations').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}
