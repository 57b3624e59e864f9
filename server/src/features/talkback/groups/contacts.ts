import { isManager } from '@crew/core/members/roles';
import type { Page, PageQuery } from '@crew/core/paging';
import { notFound } from '@crew/core/refusal';
import type { Person } from '@crew/core/talkback/schemas';
import type { SelectQueryBuilder } from 'kysely';
import type { Viewer } from '../../../access/actor';
import { isAManager } from '../../../access/tour-threads';
import { paginate } from '../../../store/paginate';
import type { Db } from '../../../store/store';
import type { Tables } from '../../../store/tables';
import { personColumns } from '../thread/people';

/** A production manager may write to anyone. Crew may write to those, and to people who share a day with them. */
function selectContacts(db: Db, viewer: Viewer): SelectQueryBuilder<Tables, 'members', Person> {
  const others = db
    .selectFrom('members')
    .select(personColumns)
    .where('members.orgId', '=', viewer.orgId)
    .where('members.status', '=', 'active')
    .where('members.id', '!=', viewer.memberId);
  if (isManager(viewer.role))
    return others.where((eb) => eb.or([isAManager, eb('members.role', '=', 'crew')]));
  const myDays = db.selectFrom('assignments').select('showId').where('memberId', '=', viewer.memberId);
  const colleagues = db.selectFrom('assignments').select('memberId').where('showId', 'in', myDays);
  return others.where((eb) =>
    eb.or([isAManager, eb.and([eb('members.role', '=', 'crew'), eb('members.id', 'in', colleagues)])]),
  );
}

export function listContacts(db: Db, viewer: Viewer, query: PageQuery): Promise<Page<Person>> {
  return paginate(selectContacts(db, viewer), query, ['members.sortName', 'members.id']);
}

/** By name. The 404 does not say whether a stranger is in the organisation. */
export async function requireContacts(db: Db, viewer: Viewer, memberIds: string[]): Promise<Person[]> {
  const chosen = selectContacts(db, viewer).where('members.id', 'in', memberIds);
  const people = await chosen.orderBy('members.sortName').execute();
  if (people.length < memberIds.length) throw notFound('member');
  return people;
}
