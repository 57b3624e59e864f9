import { forbidden } from '@crew/core/refusal';
import type { Store, Tx } from '../store/store';
import { requireActor, type Actor } from './actor';

const ROLES_BY_RIGHTS = ['crew', 'pm', 'owner'] as const satisfies Actor['role'][];

/**
 * A member's transaction. It checks their rights again as it begins, because the check before a request's body
 * is as old as the caller cares to make it.
 */
export function checkedWrite<Result>(
  store: Store,
  actor: Actor,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  return store.write(async (tx) => {
    const { role } = await requireActor(tx.db, actor.claims, new Date(tx.now));
    if (ROLES_BY_RIGHTS.indexOf(role) < ROLES_BY_RIGHTS.indexOf(actor.role)) {
      throw forbidden('Your role changed before that was saved');
    }
    return work(tx);
  });
}
