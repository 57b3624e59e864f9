import { notFound } from '@crew/core/refusal';
import type { ScheduleChange } from '@crew/core/schedule/plan';
import type { LockedShow } from '../../access/show-locks';

/** Someone who has left still counts, so that an item or a template that names them stays usable. */
export async function requireNamedMembers(
  { tx, show }: LockedShow,
  { add = [], edit = [] }: ScheduleChange,
): Promise<void> {
  const named = new Set([...add, ...edit].flatMap(({ memberIds }) => memberIds ?? []));
  if (named.size === 0) return;
  const members = await tx.db.selectFrom('members').select('id').where('orgId', '=', show.orgId).execute();
  if (members.filter(({ id }) => named.has(id)).length < named.size) throw notFound('member');
}
