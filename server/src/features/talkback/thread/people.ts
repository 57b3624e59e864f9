import type { Person } from '@crew/core/talkback/schemas';
import { selectThreadMembers } from '../../../access/threads';
import type { Db } from '../../../store/store';

export const personColumns = ['members.id as memberId', 'members.displayName', 'members.department'] as const;

/** The active members who are notified of a thread, and so can be mentioned in it, by name. */
export function listPeople(db: Db, threadId: string): Promise<Person[]> {
  const notified = selectThreadMembers(threadId, 'confirmers').union(
    selectThreadMembers(threadId, 'followers'),
  );
  return db
    .selectFrom('members')
    .select(personColumns)
    .where('members.id', 'in', notified)
    .where('members.status', '=', 'active')
    .orderBy('members.sortName')
    .execute();
}
