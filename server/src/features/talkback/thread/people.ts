import type { ThreadPerson } from '@crew/core/talkback/message-routes';
import { selectThreadMembers } from '../../../access/threads';
import type { Db } from '../../../store/store';

export const personColumns = ['members.id as memberId', 'members.displayName', 'members.department'] as const;

/** The active members who are notified of a thread, and so can be mentioned in it, by name. */
export async function listPeople(db: Db, threadId: string): Promise<ThreadPerson[]> {
  const notified = selectThreadMembers(threadId, 'confirmers').union(
    selectThreadMembers(threadId, 'followers'),
  );
  const rows = await db
    .selectFrom('members')
    .select(personColumns)
    .select((eb) => eb('members.id', 'in', selectThreadMembers(threadId, 'confirmers')).as('confirms'))
    .where('members.id', 'in', notified)
    .where('members.status', '=', 'active')
    .orderBy('members.sortName')
    .execute();
  return rows.map((row) => ({ ...row, confirms: Boolean(row.confirms) }));
}
